import { getTaskKind, type TaskIdentity, type TaskKind, type TaskType } from '@plotling/contract';
import type { ParseKeys } from 'i18next';
import { iconImages, spotImages, taskImages } from './art';

export const TASK_TYPE_IMAGES: Record<TaskType, number> = {
  ...taskImages,
  water: iconImages.drop,
  prune: iconImages.scissors,
  harvest: iconImages.basket,
  treat: iconImages.bottle,
  check: iconImages.eye,
  custom: iconImages.note,
};

/** A type from a newer server gets the note. */
export function getTaskImage(type: TaskType): number {
  return TASK_TYPE_IMAGES[type] ?? iconImages.note;
}

interface TaskAppearance {
  /** The picture and heading of a task without a plant. A title replaces the heading. */
  gardenSubject?: { image: number; key: `agenda:${ParseKeys<'agenda'>}` };
  canBeLate: boolean;
  /** Hides the checkbox. */
  isAnsweredElsewhere?: boolean;
  /** What a tap opens. The plant's page has a diagnosis's treatment steps and re-check button. */
  tapTarget: 'sheet' | 'plant';
}

const SEASONAL: TaskAppearance = { canBeLate: false, tapTarget: 'sheet' };

const TASK_APPEARANCES: Record<TaskKind, TaskAppearance> = {
  water: { canBeLate: true, tapTarget: 'sheet' },
  prune: SEASONAL,
  harvest: SEASONAL,
  feed: SEASONAL,
  repot: SEASONAL,
  mulch: SEASONAL,
  divide: SEASONAL,
  mow: SEASONAL,
  repairLawn: SEASONAL,
  wrap: SEASONAL,
  lift: SEASONAL,
  plantOut: SEASONAL,
  bringIn: SEASONAL,
  putOut: SEASONAL,
  clear: SEASONAL,
  remove: SEASONAL,
  kindQuestion: { canBeLate: false, tapTarget: 'plant', isAnsweredElsewhere: true },
  blossom: {
    gardenSubject: { image: iconImages.snowflake, key: 'agenda:protectBlossom' },
    canBeLate: false,
    tapTarget: 'sheet',
  },
  frost: {
    gardenSubject: { image: iconImages.snowflake, key: 'agenda:protectFromFrost' },
    canBeLate: false,
    tapTarget: 'sheet',
  },
  inspection: {
    gardenSubject: { image: spotImages.signpost, key: 'agenda:inspectGarden' },
    canBeLate: false,
    tapTarget: 'sheet',
  },
  treat: { canBeLate: true, tapTarget: 'plant' },
  recheck: { canBeLate: true, tapTarget: 'plant' },
  custom: {
    gardenSubject: { image: spotImages.calendar, key: 'agenda:taskTypes.custom' },
    canBeLate: true,
    tapTarget: 'sheet',
  },
};

export function getTaskAppearance(task: TaskIdentity): TaskAppearance {
  return TASK_APPEARANCES[getTaskKind(task)];
}
