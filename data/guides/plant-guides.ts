import type { CareSheet, GuideTaskKind } from '@plotling/contract';
import { listTaxa } from '../taxa';
import { guides, type Guide, type GuideId } from './catalog';
import {
  GUIDE_ID_BY_FEED_TYPE,
  GUIDE_ID_BY_PRUNING_GROUP,
  GUIDE_ID_BY_RIPENESS_SIGN,
} from './fact-guides';

const DEFAULT_GUIDE_ID_BY_TASK_KIND: Record<GuideTaskKind, GuideId> = {
  water: 'water-beds',
  feed: 'feeding-basics',
  prune: 'pruning-basics',
  harvest: 'store-harvest',
  sow: 'sow-outdoors',
  hardenOff: 'harden-off',
  plantOut: 'plant-out',
  repot: 'repot',
  mulch: 'mulch',
  divide: 'divide-perennials',
  protect: 'protect-from-frost',
  lift: 'lift-and-store',
  bringIn: 'bring-indoors',
  putOut: 'put-outdoors',
  clear: 'clear-finished-plants',
  mow: 'mow-lawn',
  repairLawn: 'repair-lawn',
  remove: 'control-weeds',
  treat: 'sick-plant',
  check: 'sick-plant',
};

/** Guides that are alternatives to each other, of which a care sheet selects one. */
const SELECTABLE_GUIDE_IDS = new Set(
  [GUIDE_ID_BY_PRUNING_GROUP, GUIDE_ID_BY_RIPENESS_SIGN, GUIDE_ID_BY_FEED_TYPE].flatMap(
    (guideIdByValue) => Object.values<GuideId>(guideIdByValue),
  ),
);

const GIANT_HOGWEED = 'Heracleum mantegazzianum';

/**
 * The guide that `sheet` selects for a task, or else the task's general guide. Where the guide
 * depends on the plant's place, as for watering and sowing, see `GUIDE_ID_BY_FACT`.
 */
export function getTaskGuideId(taskKind: GuideTaskKind, sheet: CareSheet | undefined): GuideId {
  return (sheet && findSheetGuideId(taskKind, sheet)) ?? DEFAULT_GUIDE_ID_BY_TASK_KIND[taskKind];
}

/** The guides specifically about a plant, without those for other kinds of its genus. */
export function listPlantGuides(sheet: CareSheet): Guide[] {
  const taxa = listTaxa(sheet);
  const selectedIds = (['prune', 'harvest', 'feed', 'remove'] as const).map((taskKind) =>
    findSheetGuideId(taskKind, sheet),
  );
  return guides.filter(
    ({ id, plants }) =>
      selectedIds.includes(id) ||
      (!SELECTABLE_GUIDE_IDS.has(id) && plants.some((taxon) => taxa.includes(taxon))),
  );
}

function findSheetGuideId(taskKind: GuideTaskKind, sheet: CareSheet): GuideId | undefined {
  switch (taskKind) {
    case 'prune':
      return sheet.pruningGroup && GUIDE_ID_BY_PRUNING_GROUP[sheet.pruningGroup];
    case 'harvest':
      return sheet.ripeness && GUIDE_ID_BY_RIPENESS_SIGN[sheet.ripeness];
    case 'feed':
      return sheet.feeding && GUIDE_ID_BY_FEED_TYPE[sheet.feeding.feed];
    case 'remove':
      if (sheet.speciesName === GIANT_HOGWEED) return 'giant-hogweed';
      if (sheet.isInvasive) return 'invasive-plants';
      return sheet.contactHazard && 'irritant-sap';
    default:
      return undefined;
  }
}
