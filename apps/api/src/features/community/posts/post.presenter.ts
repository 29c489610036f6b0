import type { Post } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { IS_GARDEN_ON_MAP, SHARED_POSITION } from '../../access/access.conditions';
import { selectCommentCount } from '../../access/visible-counts';
import {
  selectPhoto,
  signSelectedPhoto,
  type SelectedPhoto,
} from '../../account/media/photo-selection';
import { toVideo } from '../../account/media/video.service';
import type { PostEntity } from './post.entities';

export interface PostRow extends PostEntity, Pick<Post, 'gardenName' | 'lat' | 'lng'> {
  ownerId: string;
  ownerName: string;
  photos: SelectedPhoto[];
  visibleCommentCount: number;
}

/** `$1` is the viewer's user id. The caller adds the access conditions. */
export const SELECT_POST_ROWS = `
  SELECT posts.*, gardens.name AS "gardenName", gardens."ownerId",
    (SELECT "displayName" FROM users WHERE users.id = gardens."ownerId") AS "ownerName",
    CASE WHEN ${IS_GARDEN_ON_MAP} THEN ${SHARED_POSITION.lat} END AS lat,
    CASE WHEN ${IS_GARDEN_ON_MAP} THEN ${SHARED_POSITION.lng} END AS lng,
    ${selectCommentCount('$1')} AS "visibleCommentCount",
    to_json(ARRAY(
      SELECT ${selectPhoto('"photoId"')} FROM post_photos WHERE "postId" = posts.id ORDER BY position
    )) AS photos
  FROM posts JOIN gardens ON gardens.id = posts."gardenId"`;

export function toPost(context: AppContext, row: PostRow): Post {
  const photos = row.photos.map((photo) => signSelectedPhoto(context, photo));
  const video = row.videoId ? toVideo(context, row.videoId) : null;
  return {
    author: { id: row.ownerId, displayName: row.ownerName, gardenId: row.gardenId },
    video,
    mediaUrls: video ? [video.url] : photos.map((photo) => photo.url),
    ...formatTimestamps(row),
    commentCount: row.visibleCommentCount,
    photos,
  };
}
