import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { styles } from './styles/Thread.styles';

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
