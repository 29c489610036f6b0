import type { Photo } from '@plotling/contract';
import { styles } from './styles/Content.styles';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** Full width at the photo's own proportions; only extreme shapes are cropped. */
export function getPhotoStyle({ width, height }: Photo) {
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return [styles.photo, { aspectRatio }];
}
