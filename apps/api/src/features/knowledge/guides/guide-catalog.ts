import type { Language, LocalizedGuide } from '@plotling/contract';
import { guides, loadGuideTexts, type Guide } from '@plotling/data';
import { memoizeByKey } from '../../../lib/memoize';
import { createSnapshot } from '../../../lib/snapshot';

export const getGuideSnapshot = memoizeByKey((language: Language) =>
  createSnapshot(guides.map((guide) => localizeGuide(guide, language))),
);

function localizeGuide({ id, category, related }: Guide, language: Language): LocalizedGuide {
  const { title, lead, steps, mistake } = loadGuideTexts(language)[id];
  return { id, category, title, lead, steps, mistake, relatedIds: related };
}
