import { createTopicSchema, LIMITS, type ForumCategory, type ForumTopic } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, QueryPage, TextField } from '../../components';
import { useSaveTopic, useTopic } from '../../hooks/queries/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormPage } from '../../components/community/FormPage';
import { PhotoField } from '../../components/community/PhotoField';
import { useOptionalPhoto } from '../../hooks/community/useOptionalPhoto';
import { RulesSheet } from '../../components/moderation/RulesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { AskGardenersForm } from './AskGardenersScreen';
import { useCategoryOptions } from './useCategoryOptions';

type NewTopicProps = StaticScreenProps<{ category?: ForumCategory; question?: string }>;

export function NewTopicScreen({ route }: NewTopicProps) {
  const { category = 'general', question } = route.params;
  if (category === 'identification') return <AskGardenersForm initialPhotos={[]} />;
  return <TopicEditor initialCategory={category} question={question} />;
}

export function EditTopicScreen({ route }: StaticScreenProps<{ topicId: string }>) {
  const { t } = useTranslation('forum');
  const topicQuery = useTopic(route.params.topicId);

  return (
    <QueryPage title={t('edit')} query={topicQuery}>
      {(topic) => <TopicEditor topic={topic} initialCategory={topic.category} />}
    </QueryPage>
  );
}

interface TopicEditorProps {
  topic?: ForumTopic;
  initialCategory: ForumCategory;
  /** Fills in the title and text of a new topic. */
  question?: string;
}

function TopicEditor({ topic, initialCategory, question = '' }: TopicEditorProps) {
  const { t } = useTranslation(['forum', 'community', 'common']);
  const navigation = useAppNavigation();
  const categoryOptions = useCategoryOptions().filter(({ value }) => value !== 'identification');
  const saveTopic = useSaveTopic(topic?.id);
  const rulesGate = useRulesGate();
  const { photos, setPhotos, isPhotoChanged } = useOptionalPhoto(topic?.photo ?? null);
  const { control, formState, handleSubmit } = useSchemaForm(createTopicSchema, {
    title: topic?.title ?? question.replace(/\s+/g, ' ').slice(0, LIMITS.topicTitleLength),
    body: topic?.body ?? question,
    category: initialCategory,
  });
  const { field: category } = useController({ control, name: 'category' });
  const guard = useDiscardGuard(formState.isDirty || isPhotoChanged);

  function showNewTopic({ id }: ForumTopic) {
    guard.allowLeaving();
    navigation.replace('Topic', { topicId: id });
  }

  const submitForm = handleSubmit(async (values) => {
    if (!(await rulesGate.confirmRules())) return;
    saveTopic.mutate(
      { ...values, photos },
      { onSuccess: topic ? guard.leaveScreen : showNewTopic },
    );
  });

  return (
    <FormPage
      title={topic ? t('edit') : t('new')}
      submitLabel={topic ? t('common:actions.save') : t('community:publish')}
      isSubmitting={saveTopic.isPending}
      guard={guard}
      onSubmit={submitForm}
    >
      <TextField control={control} name="title" label={t('topicTitle')} />
      <TextField multiline control={control} name="body" label={t('community:text')} />
      {initialCategory !== 'identification' && (
        <>
          <Field label={t('category')}>
            <ChipGroup
              label={t('category')}
              options={categoryOptions}
              value={category.value}
              onChange={category.onChange}
            />
          </Field>
          <PhotoField label={t('photo')} photos={photos} maxCount={1} onChange={setPhotos} />
        </>
      )}
      <RulesSheet gate={rulesGate} />
    </FormPage>
  );
}
