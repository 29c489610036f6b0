import type { TaskType } from '@plotling/contract';
import { iconImages } from './art';

export const TASK_TYPE_IMAGES: Record<TaskType, number> = {
  water: iconImages.drop,
  prune: iconImages.scissors,
  harvest: iconImages.basket,
  treat: iconImages.bottle,
  check: iconImages.eye,
  custom: iconImages.note,
};
