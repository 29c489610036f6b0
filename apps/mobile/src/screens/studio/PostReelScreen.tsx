import { postTextSchema, type Audience, type Garden } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPage, TextField, VideoPoster } from '../../components';
import { useOwnGarden } from '../../hooks/queries/gardens';
import { usePostReel, useReel } from '../../hooks/queries/reels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormPage } from '../../components/community/FormPage';
import { RulesSheet } from '../../components/moderation/RulesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { PostAudienceField } from '../../components/posts/AudienceField';
import { styles } from './styles/PostReelScreen.styles';
import { AudienceNotice } from '../../components/posts/AudienceNotice';

export function PostReelScreen({ route }: StaticScreenProps<{ reelId: string }>) {
  const { t } = useTranslation('studio');
  const gardenQuery = useOwnGarden();

  return (
    <QueryPage title={t('post.action')} query={gardenQuery}>
      {(garden) => <ReelPostEditor reelId={route.params.reelId} garden={garden} />}
    </QueryPage>
  );
}

function ReelPostEditor({ reelId, garden }: { reelId: string; garden: Garden }) {
  const { t } = useTranslation(['studio', 'community']);
  const navigation = useAppNavigation();
  const video = useReel(reelId).data?.video;
  const postReel = usePostReel(reelId);
  const rulesGate = useRulesGate();
  const [audience, setAudience] = useState<Audience>();
  const { control, formState, handleSubmit } = useSchemaForm(postTextSchema, { text: '' });
  const guard = useDiscardGuard(formState.isDirty || audience !== undefined);

  const submitForm = handleSubmit(async ({ text }) => {
    if (!(await rulesGate.confirmRules())) return;
    postReel.mutate(
      { text, audience },
      {
        onSuccess: (post) => {
          guard.allowLeaving();
          navigation.replace('Post', { postId: post.id });
        },
      },
    );
  });

  return (
    <FormPage
      title={t('post.action')}
      submitLabel={t('community:publish')}
      isSubmitting={postReel.isPending}
      guard={guard}
      notice={<AudienceNotice garden={garden} audience={audience} />}
      onSubmit={submitForm}
    >
      {video && <VideoPoster video={video} style={styles.poster} />}
      <TextField
        multiline
        control={control}
        name="text"
        label={t('post.caption')}
        placeholder={t('community:post.placeholder')}
      />
      <PostAudienceField kind="reel" garden={garden} value={audience} onChange={setAudience} />
      <RulesSheet gate={rulesGate} />
    </FormPage>
  );
}
