import { LIMITS } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../components';
import { PhotoField } from '../../components/community/PhotoField';
import type { PostForm } from './usePostForm';

const COMPARISON_PHOTO_COUNT = 2;

export function PostFields({ form }: { form: PostForm }) {
  const { t } = useTranslation(['community', 'plants']);
  const { kind, control, photos, setPhotos, hasContentError } = form;
  const isComparison = kind === 'beforeAfter';
  const comparisonRequirement =
    photos.length > COMPARISON_PHOTO_COUNT ? t('post.keepTwoPhotos') : t('post.needsTwoPhotos');
  const requirement = isComparison ? comparisonRequirement : t('post.needsContent');

  return (
    <>
      {kind !== 'reel' && (
        <PhotoField
          label={t('plants:photos.title')}
          hint={isComparison ? requirement : undefined}
          error={hasContentError ? requirement : undefined}
          photos={photos}
          maxCount={isComparison ? COMPARISON_PHOTO_COUNT : LIMITS.photosPerPost}
          onChange={setPhotos}
        />
      )}
      {isComparison && photos.length === COMPARISON_PHOTO_COUNT && (
        <Button
          variant="plain"
          icon="swap-horizontal"
          label={t('post.swapPhotos')}
          onPress={() => setPhotos([...photos].reverse())}
        />
      )}
      <TextField
        multiline
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('post.placeholder')}
      />
    </>
  );
}
