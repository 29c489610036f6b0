import { createPostSchema, postTextSchema, type Post, type PostKind } from '@plotling/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getPhotoKey, type DraftPhoto } from '../../utils/local-photo';

/** The text and photos of a new or saved post. Render the result in `PostFields`. */
export function usePostForm(kind: PostKind, savedPost?: Post) {
  const [editedPhotos, setPhotos] = useState<DraftPhoto[]>();
  const photos = editedPhotos ?? savedPost?.photos ?? [];
  const { control, formState, handleSubmit } = useSchemaForm(postTextSchema, {
    text: savedPost?.text ?? '',
  });
  const { isDirty, isSubmitted, errors } = formState;
  const text = useWatch({ control, name: 'text' });

  const photoIds = photos.map(getPhotoKey);
  const arePhotosChanged = photoIds.join() !== (savedPost?.photos ?? []).map(getPhotoKey).join();
  const guard = useDiscardGuard(isDirty || arePhotosChanged);
  const isComplete =
    kind === 'reel' || createPostSchema.safeParse({ kind, text, photoIds }).success;

  function createSubmitHandler(save: (content: { text: string; photos: DraftPhoto[] }) => unknown) {
    return handleSubmit((values) => isComplete && save({ ...values, photos }));
  }

  const hasContentError = isSubmitted && !isComplete && !errors.text;
  return { kind, control, photos, setPhotos, hasContentError, guard, createSubmitHandler };
}

export type PostForm = ReturnType<typeof usePostForm>;
