import { createTopicSchema, LIMITS, type ForumTopic, type Photo } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, TextField } from '../../components';
import { FormPage } from '../../components/community/FormPage';
import { PhotoField } from '../../components/community/PhotoField';
import { RulesSheet } from '../../components/moderation/RulesSheet';
import { PhotoTrainingSwitch } from '../../components/settings/PhotoTrainingSwitch';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { useCreateIdentificationTopic } from '../../hooks/queries/forum';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { DraftPhoto } from '../../utils/local-photo';

export function AskGardenersScreen({ route }: StaticScreenProps<{ photos: Photo[] }>) {
  return <AskGardenersForm initialPhotos={route.params.photos} />;
}

export function AskGardenersForm({ initialPhotos }: { initialPhotos: Photo[] }) {
  const { t } = useTranslation(['scan', 'forum', 'community', 'plants', 'common']);
  const navigation = useAppNavigation();
  const { data: user } = useUser();
  const createTopic = useCreateIdentificationTopic();
  const rulesGate = useRulesGate();
  const [editedPhotos, setEditedPhotos] = useState<DraftPhoto[]>();
  const photos = editedPhotos ?? initialPhotos;
  const { control, formState, handleSubmit } = useSchemaForm(createTopicSchema, {
    title: t('ask.title'),
    body: t('ask.body'),
    category: 'identification',
  });
  const { isDirty, isSubmitted } = formState;
  const guard = useDiscardGuard(isDirty || editedPhotos !== undefined);

  function showTopic({ id }: ForumTopic) {
    guard.allowLeaving();
    navigation.replace('Topic', { topicId: id });
  }

  const submitForm = handleSubmit(async (values) => {
    if (photos.length === 0 || !(await rulesGate.confirmRules())) return;
    createTopic.mutate({ ...values, photos }, { onSuccess: showTopic });
  });

  return (
    <FormPage
      title={t('ask.action')}
      submitLabel={t('community:publish')}
      isSubmitting={createTopic.isPending}
      guard={guard}
      onSubmit={submitForm}
    >
      <AppText color="secondary">{t('ask.hint')}</AppText>
      <PhotoField
        label={t('plants:photos.title')}
        error={isSubmitted && photos.length === 0 ? t('common:validation.required') : undefined}
        photos={photos}
        maxCount={LIMITS.photosPerScan}
        onChange={setEditedPhotos}
      />
      <TextField control={control} name="title" label={t('forum:topicTitle')} />
      <TextField multiline control={control} name="body" label={t('community:text')} />
      {user && (
        <Card>
          <PhotoTrainingSwitch isFirst user={user} />
        </Card>
      )}
      <RulesSheet gate={rulesGate} />
    </FormPage>
  );
}
