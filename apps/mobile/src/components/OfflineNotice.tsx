import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { styles } from './styles/OfflineNotice.styles';
import { Tag } from './Tag';

/** Part of `Page` and `Scene`; only a screen with its own frame renders it. */
export function OfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View role="status" style={styles.notice}>
      <Tag tone="care" icon="cloud-offline-outline" label={t('offline.notice')} />
    </View>
  );
}
