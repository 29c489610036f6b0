import type { Photo, Post } from '@plotling/contract';
import { useGardenPosts } from '../../hooks/queries/posts';

const MAX_STORY_COUNT = 20;

export interface Story {
  key: string;
  post: Post;
  photo: Photo;
}

/** One story for each photo of the garden's newest bloom posts. */
export function useStories(gardenId: string) {
  const { items, data, error } = useGardenPosts({ gardenId, kind: 'bloom' });
  const stories: Story[] = items
    .flatMap((post) => post.photos.map((photo) => ({ key: `${post.id}:${photo.id}`, post, photo })))
    .slice(0, MAX_STORY_COUNT);
  return { stories, isLoading: !data && !error };
}
