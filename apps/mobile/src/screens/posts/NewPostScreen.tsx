import {
  createPostSchema,
  type Audience,
  type CreatePostInput,
  type Garden,
} from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, QueryPage } from '../../components';
import { useOwnGarden } from '../../hooks/queries/gardens';
import { useCreatePost } from '../../hooks/queries/posts';
import { FormPage } from '../../components/community/FormPage';
import { RulesSheet } from '../../components/moderation/RulesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { PostAudienceField } from '../../components/posts/AudienceField';
import { AudienceNotice } from '../../components/posts/AudienceNotice';
import { PostFields } from './PostFields';
import { usePostForm } from './usePostForm';

const POST_KINDS = createPostSchema.shape.kind.options;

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
  const { t } = useTranslation('community');
  const createPost = useCreatePost();
  const rulesGate = useRulesGate();
  const [kind, setKind] = useState<CreatePostInput['kind']>('story');
  const [audience, setAudience] = useState<Audience>();
  const form = usePostForm(kind);

  const submitForm = form.createSubmitHandler(async (content) => {
    if (!(await rulesGate.confirmRules())) return;
    createPost.mutate({ ...content, kind, audience }, { onSuccess: form.guard.leaveScreen });
  });

  return (
    <FormPage
      title={t('post.new')}
      submitLabel={t('publish')}
      isSubmitting={createPost.isPending}
      guard={form.guard}
      notice={<AudienceNotice garden={garden} audience={audience} />}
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
      <PostFields form={form} />
      <PostAudienceField kind={kind} garden={garden} value={audience} onChange={setAudience} />
      <RulesSheet gate={rulesGate} />
    </FormPage>
  );
}
