import type { ReportedContent } from './moderation.entities';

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
