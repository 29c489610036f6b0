import type { ChatMessage, QuestionInput } from '@plotling/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { Button, WaitingBar } from '../../components';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { AnswerBody } from './AnswerBody';
import { AssistantRow, QuestionBubble } from './MessageRows';
import { styles } from './styles/ChatThread.styles';

type ThreadRow = ChatMessage | { id: 'pending'; role: 'pending'; text: string };

interface ChatThreadProps {
  query: PagedQuery<ChatMessage>;
  pendingQuestion?: string;
  /** Answers the newest message, if it is a question back. */
  onChoose(question: QuestionInput): void;
}

/** Oldest message first. Earlier pages load at the top. */
export function ChatThread({ query, pendingQuestion, onChoose }: ChatThreadProps) {
  const { t } = useTranslation('assistant');
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const rows = useMemo<ThreadRow[]>(() => {
    const messages = [...query.items].reverse();
    return pendingQuestion
      ? [...messages, { id: 'pending', role: 'pending', text: pendingQuestion }]
      : messages;
  }, [query.items, pendingQuestion]);

  const newestRowId = rows.at(-1)?.id;
  const questionIndexRef = useRef(0);
  useEffect(() => {
    questionIndexRef.current = rows.length - (rows.at(-1)?.role === 'assistant' ? 2 : 1);
  }, [rows]);
  // An answer can be taller than the screen, and its first lines matter most.
  useEffect(() => {
    void listRef.current?.scrollToIndex({
      index: Math.max(0, questionIndexRef.current),
      animated: false,
    });
  }, [newestRowId]);

  const listHeightRef = useRef(0);

  /** The keyboard or an error notice shrinks the list, which would hide the end of the thread. */
  function scrollToEndIfShrunk({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < listHeightRef.current) listRef.current?.scrollToEnd({ animated: false });
    listHeightRef.current = layout.height;
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.role}
      renderItem={({ item }) => (
        <ThreadRowView row={item} onChoose={item.id === newestRowId ? onChoose : undefined} />
      )}
      onLayout={scrollToEndIfShrunk}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        query.hasNextPage ? (
          <Button variant="plain" label={t('loadEarlier')} onPress={query.loadNextPage} />
        ) : null
      }
    />
  );
}

function ThreadRowView({
  row,
  onChoose,
}: { row: ThreadRow } & Partial<Pick<ChatThreadProps, 'onChoose'>>) {
  const { t } = useTranslation('assistant');

  return (
    <View style={styles.row}>
      {row.role !== 'assistant' && <QuestionBubble text={row.text} />}
      {row.role === 'assistant' && (
        <AssistantRow>
          <AnswerBody answer={row} onChoose={onChoose} />
        </AssistantRow>
      )}
      {row.role === 'pending' && (
        <AssistantRow>
          <WaitingBar captions={[t('waiting.garden'), t('waiting.answer')]} />
        </AssistantRow>
      )}
    </View>
  );
}
