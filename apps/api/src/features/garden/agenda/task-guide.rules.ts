import { getTaskKind, type CareSheet, type Exposure, type TaskIdentity } from '@plotling/contract';
import {
  getTaskGuideId,
  GUIDE_ID_BY_FACT,
  GUIDE_ID_BY_OVERWINTERING_METHOD,
  type GuideId,
} from '@plotling/data';

type TaskPlace = TaskIdentity & { exposure: Exposure | null; isInGround: boolean | null };

/** The guide that says how to do a task. Null for the gardener's own tasks. */
export function findTaskGuideId(task: TaskPlace, sheet: CareSheet | undefined): GuideId | null {
  const kind = getTaskKind(task);
  switch (kind) {
    case 'custom':
      return null;
    case 'water':
      return getWateringGuideId(task, sheet);
    case 'frost':
      return GUIDE_ID_BY_FACT.frostAlert;
    case 'blossom':
      return GUIDE_ID_BY_FACT.springFrost;
    case 'wrap':
      return task.isInGround ? GUIDE_ID_BY_OVERWINTERING_METHOD.protect : 'pots-in-winter';
    case 'plantOut':
      return GUIDE_ID_BY_FACT.plantingStoredTubers;
    case 'kindQuestion':
      return getTaskGuideId('prune', undefined);
    case 'inspection':
      return 'inspect-for-pests';
    case 'recheck':
      return getTaskGuideId('check', sheet);
    default:
      return getTaskGuideId(kind, sheet);
  }
}

function getWateringGuideId({ exposure, isInGround }: TaskPlace, sheet: CareSheet | undefined) {
  if (sheet?.lawn) return GUIDE_ID_BY_FACT.wateringLawn;
  if (sheet?.feeding?.feed === 'cactus') return GUIDE_ID_BY_FACT.wateringSucculents;
  if (exposure === 'indoor') return GUIDE_ID_BY_FACT.wateringIndoors;
  return isInGround ? GUIDE_ID_BY_FACT.wateringInGround : GUIDE_ID_BY_FACT.wateringInPots;
}
