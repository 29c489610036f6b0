import { LIMITS, type QuestionInput } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorNotice,
  Header,
  MessageComposer,
  NeedsConnection,
  Page,
  QueryView,
} from '../../components';
import { spotImages } from '../../constants/art';
import {
  useAssistantOverview,
  useChatMessages,
  useLatestQuestion,
  useSendQuestion,
} from '../../hooks/queries/assistant';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ChatThread } from './ChatThread';
import { ClearChatButton } from './ClearChatButton';
import { PlantScopeBar } from './PlantScopeBar';
import { SuggestionChips, SuggestionList } from './Suggestions';

export function AssistantScreen({ route }: StaticScreenProps<{ plantId: string } | undefined>) {
  const { t } = useTranslation('assistant');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [plantId, setPlantId] = useState(route.params?.plantId);
  const overview = useAssistantOverview(plantId).data;
  const messagesQuery = useChatMessages();
  const sendQuestion = useSendQuestion();
  const { isPending, pendingText, error } = useLatestQuestion();

  const hasMessages = messagesQuery.items.length > 0;
  const hasThread = hasMessages || isPending;
  const header = (
    <Header
      title={t('title')}
      onBack={navigation.goBack}
      action={isOnline && hasMessages && <ClearChatButton />}
    />
  );
  const suggestionProps = {
    suggestions: overview?.suggestions ?? [],
    onSelect: (question: QuestionInput) =>
      sendQuestion.mutate({ ...question, idempotencyKey: randomUUID() }),
  };

  if (!isOnline) {
    return (
      <Page header={header}>
        <NeedsConnection />
      </Page>
    );
  }

  return (
    <Page
      header={header}
      isScrollable={!hasThread}
      footer={
        <>
          <ErrorNotice error={error} />
          {plantId && <PlantScopeBar plantId={plantId} onClear={() => setPlantId(undefined)} />}
          <MessageComposer
            draftKey="assistant"
            label={t('input')}
            maxLength={LIMITS.questionLength}
            confirmSend={() => Promise.resolve(!isPending)}
            onSend={(message) => sendQuestion.mutateAsync({ ...message, plantId })}
          />
        </>
      }
    >
      {hasThread ? (
        <>
          <ChatThread
            query={messagesQuery}
            pendingQuestion={pendingText}
            onChoose={suggestionProps.onSelect}
          />
          <SuggestionChips {...suggestionProps} isDisabled={isPending} />
        </>
      ) : (
        <QueryView query={messagesQuery}>
          {() => (
            <>
              <EmptyState
                image={spotImages.assistant}
                title={t('empty.title')}
                message={t('empty.message')}
              />
              <SuggestionList {...suggestionProps} />
            </>
          )}
        </QueryView>
      )}
    </Page>
  );
}
