import type { Readable } from 'node:stream';
import type { AppContext } from '../../../context';
import { createNotFoundError } from '../../../lib/api-error';
import { getPublicGarden } from '../garden-pages/garden-page.queries';
import { openPhotoFile } from '../../account/media/photo-files';
import { listPublicPosts } from '../posts/post.queries';
import { getUser } from '../../account/users/user.service';
import type { PublicGardenView } from './public-garden.pages';
import { getTownName } from '../../knowledge/towns/town-index';

const POST_LIMIT = 10;

export async function getPublicGardenView(
  context: AppContext,
  id: string,
): Promise<PublicGardenView> {
  const garden = await getPublicGarden(context, id);
  const { items: posts } = await listPublicPosts(context, id, { limit: POST_LIMIT });
  const { language, timeZone } = await getUser(context, garden.ownerId);
  const previewImageUrl = garden.cover
    ? `${garden.shareUrl}/cover`
    : `${context.settings.PUBLIC_URL}/assets/mascot.png`;
  const townName = getTownName(garden, language);
  return { garden: { ...garden, townName }, posts, language, timeZone, previewImageUrl };
}

/** A link preview outlives a signed link, so this address works for as long as the garden is public. */
export async function openPublicCover(context: AppContext, id: string): Promise<Readable> {
  const { cover } = await getPublicGarden(context, id);
  if (!cover) throw createNotFoundError('cover of garden', id);
  return openPhotoFile(context, cover.id, 'full');
}
