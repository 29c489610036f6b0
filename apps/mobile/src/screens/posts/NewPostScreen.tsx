import {
  createPostSchema,
  LIMITS,
  updatePostSchema,
  type CreatePostInput,
  type Garden,
} from '@plotling/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, TextField, QueryPage } from '../../components';
import { useOwnGarden } from '../../hooks/queries/gardens';
import { useCreatePost, type Audience } from '../../hooks/queries/posts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getPhotoKey, type DraftPhoto } from '../../utils/local-photo';
import { FormPage } from '../../components/community/FormPage';
import { PhotoField } from '../../components/community/PhotoField';
import { RulesSheet } from '../../components/moderation/RulesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { AudienceField, shouldOfferAudience } from '../../components/posts/AudienceField';

const POST_KINDS = createPostSchema.shape.kind.options;
const COMPARISON_PHOTO_COUNT = 2;

export function NewPostScreen() {
  const { t } = useTranslation('community');
  const gardenQuery = useOwnGarden();

  return (
    <QueryPage title={t('post.new')} query={gardenQuery}>
      {(garden) => <PostEditor garden={garden} />}
    </QueryPage>
  );
}

function PostEditor({ garden }: { garden: Garden }) {
  const { t } = useTranslation(['community', 'plants']);
  const createPost = useCreatePost(garden.id);
  const rulesGate = useRulesGate();
  const [kind, setKind] = useState<CreatePostInput['kind']>('story');
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);
  const [audience, setAudience] = useState<Audience>();
  const { control, formState, handleSubmit } = useSchemaForm(updatePostSchema, { text: '' });
  const text = useWatch({ control, name: 'text' });
  const guard = useDiscardGuard(formState.isDirty || photos.length > 0);

  const isComparison = kind === 'beforeAfter';
  const isComplete = createPostSchema.safeParse({
    kind,
    text,
    photoIds: photos.map(getPhotoKey),
  }).success;
  const comparisonRequirement =
    photos.length > COMPARISON_PHOTO_COUNT ? t('post.keepTwoPhotos') : t('post.needsTwoPhotos');
  const requirement = isComparison ? comparisonRequirement : t('post.needsContent');

  const submitForm = handleSubmit(async (values) => {
    if (!isComplete || !(await rulesGate.confirmRules())) return;
    createPost.mutate({ ...values, kind, photos, audience }, { onSuccess: guard.leaveScreen });
  });

  return (
    <FormPage
      title={t('post.new')}
      submitLabel={t('publish')}
      isSubmitting={createPost.isPending}
      guard={guard}
      onSubmit={submitForm}
    >
      <Field label={t('post.kind')}>
        <ChipGroup
          label={t('post.kind')}
          options={POST_KINDS.map((value) => ({ value, label: t(`post.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Field>
      <PhotoField
        label={t('plants:photos.title')}
        hint={isComparison ? requirement : undefined}
        error={
          formState.isSubmitted && !isComplete && !formState.errors.text ? requirement : undefined
        }
        photos={photos}
        maxCount={isComparison ? COMPARISON_PHOTO_COUNT : LIMITS.photosPerPost}
        onChange={setPhotos}
      />
      <TextField
        multiline
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('post.placeholder')}
      />
      {shouldOfferAudience(garden) && (
        <AudienceField value={audience ?? garden} onChange={setAudience} />
      )}
      <RulesSheet gate={rulesGate} />
    </FormPage>
  );
}
