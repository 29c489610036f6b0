import type { Thread } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, ListItem } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/Thread.styles';

export function ThreadRow({ thread }: { thread: Thread }) {
  const navigation = useAppNavigation();

  return (
    <ListItem
      leading={<Avatar user={thread.partner} />}
      title={thread.partner.displayName}
      subtitle={thread.listing.title}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <View style={styles.excerptRow}>
        <AppText
          variant={thread.unreadCount > 0 ? 'captionStrong' : 'caption'}
          numberOfLines={1}
          style={styles.excerpt}
        >
          {thread.excerpt}
        </AppText>
        <UnreadCount count={thread.unreadCount} />
      </View>
    </ListItem>
  );
}

export function UnreadCount({ count }: { count: number }) {
  const { t } = useTranslation('nearby');
  if (count === 0) return null;

  return (
    <View role="img" aria-label={t('threads.unread', { count })} style={styles.unreadCount}>
      <AppText variant="label" color="inverse" isCentered>
        {count}
      </AppText>
    </View>
  );
}
