import type { Thread } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, Avatar, ListItem } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { styles } from './styles/Thread.styles';
import { UnreadCount } from './UnreadCount';
import { useListingEventText } from '../../hooks/nearby/useListingEventText';

export function ThreadRow({ thread, subtitle }: { thread: Thread; subtitle?: string }) {
  const navigation = useAppNavigation();
  const describeListingEvent = useListingEventText();

  return (
    <ListItem
      leading={<Avatar user={thread.partner} />}
      title={thread.partner.displayName}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <View style={styles.excerptRow}>
        <AppText
          variant={thread.unreadCount > 0 ? 'captionStrong' : 'caption'}
          numberOfLines={1}
          style={styles.excerpt}
        >
          {thread.lastEvent ? describeListingEvent(thread.lastEvent) : thread.excerpt}
        </AppText>
        {thread.lastMessageAt && <MessageAge sentAt={thread.lastMessageAt} />}
        <UnreadCount count={thread.unreadCount} />
      </View>
    </ListItem>
  );
}

function MessageAge({ sentAt }: { sentAt: string }) {
  return (
    <AppText variant="caption" color="secondary">
      {useRelativeTime(sentAt)}
    </AppText>
  );
}
