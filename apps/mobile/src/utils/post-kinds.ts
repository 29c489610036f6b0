import type { Post, PostKind } from '@plotling/contract';
import type { IconName } from '../components';
import type { Tone } from '../constants/theme';

export const POST_KIND_TAGS: Record<PostKind, { icon: IconName; tone: Tone }> = {
  story: { icon: 'book-outline', tone: 'leaf' },
  bloom: { icon: 'flower-outline', tone: 'danger' },
  harvest: { icon: 'basket-outline', tone: 'care' },
  beforeAfter: { icon: 'swap-horizontal', tone: 'water' },
  reel: { icon: 'film-outline', tone: 'neutral' },
};

/** A list's `getItemType`: posts of one type have the same layout, so their rows recycle cheaply. */
export function getPostLayoutType({ kind, photos }: Post): string {
  return `${kind}:${Math.min(photos.length, 2)}`;
}
