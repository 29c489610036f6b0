import type { Post } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { signSelectedPhoto, type SelectedPhoto } from '../../account/media/photo-selection';
import { toVideo } from '../../account/media/video.service';
import type { PostEntity } from './post.entities';

export interface PostRow extends PostEntity, Pick<Post, 'gardenName' | 'lat' | 'lng'> {
  ownerId: string;
  ownerName: string;
  photos: SelectedPhoto[];
  visibleCommentCount: number;
}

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
