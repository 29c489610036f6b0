import type { Author, ModerationItem } from '@plotling/contract';
import { NIL as NIL_UUID } from 'uuid';
import type { ReportedContent } from '../review/review.entities';

const ASSISTANT_AUTHOR: Author = {
  id: NIL_UUID,
  displayName: 'Plotling',
  gardenId: null,
};

/** An answer is stored under the user who asked. That user is its reporter, and stays anonymous. */
export function getDisplayedAuthor(item: Pick<ModerationItem, 'targetType' | 'author'>): Author {
  return item.targetType === 'answer' ? ASSISTANT_AUTHOR : item.author;
}

export function restrictToTitle({ title }: ReportedContent): ReportedContent {
  return { title, text: '', photoIds: [], videoId: null, isTitleOnly: true };
}

/** The reported title and text, or null if they have not been edited since. */
export function getOriginalText(
  reported: ReportedContent,
  current: ReportedContent,
): string | null {
  const reportedText = joinTitleAndText(reported);
  const currentText = joinTitleAndText(reported.isTitleOnly ? restrictToTitle(current) : current);
  return reportedText === currentText ? null : reportedText;
}

function joinTitleAndText({ title, text }: ReportedContent): string {
  return [title, text].filter(Boolean).join('\n');
}
