import type { Author, ListingEvent, Thread, ThreadMessage } from '@plotling/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, EmptyState, QueryView, Tag } from '../../components';
import { spotImages } from '../../constants/art';
import { useThreadMessages } from '../../hooks/queries/threads';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { ContentMenu } from '../../components/moderation/ContentMenu';
import { styles } from './styles/Thread.styles';
import { useListingEventText } from '../../hooks/nearby/useListingEventText';

const CHAT_SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function ThreadMessages({ thread }: { thread: Thread }) {
  const { t } = useTranslation('nearby');
  const query = useThreadMessages(thread);
  const messages = useMemo(() => [...query.items].reverse(), [query.items]);
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);

  // The list follows new messages only near its end, but a sent one must always come into view.
  const [newest] = query.items;
  const sentMessageId = newest?.authorId === thread.partner.id ? undefined : newest?.id;
  useEffect(() => {
    if (sentMessageId) listRef.current?.scrollToEnd({ animated: true });
  }, [sentMessageId]);

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.messages}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              image={spotImages.speech}
              title={t('threads.startTitle')}
              message={t('threads.startMessage')}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) =>
        item.event ? (
          <EventLine event={item.event} />
        ) : (
          <MessageBubble message={item} partner={thread.partner} />
        )
      }
      maintainVisibleContentPosition={CHAT_SCROLL_BEHAVIOR}
      onStartReached={query.loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    />
  );
}

function EventLine({ event }: { event: ListingEvent }) {
  const describeListingEvent = useListingEventText();

  return (
    <View style={[styles.messageRow, styles.eventRow]}>
      <Tag tone="water" icon="megaphone-outline" label={describeListingEvent(event)} />
    </View>
  );
}

function MessageBubble({ message, partner }: { message: ThreadMessage; partner: Author }) {
  const { t } = useTranslation('nearby');
  const age = useRelativeTime(message.createdAt);
  const isOwn = message.authorId !== partner.id;

  return (
    <View style={[styles.messageRow, isOwn && styles.ownMessageRow]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.partnerBubble]}>
        <AppText selectable color={isOwn ? 'inverse' : 'text'}>
          {message.text}
        </AppText>
        <AppText variant="label" color={isOwn ? 'border' : 'secondary'} pixelWeight={0}>
          {message.hidden ? t('statuses.hidden') : age}
        </AppText>
      </View>
      {!isOwn && <ContentMenu targetType="message" targetId={message.id} author={partner} />}
    </View>
  );
}
