import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassAction } from '..';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnreadCounts } from '../../registries/bell-sections';
import { styles } from './styles/BellButton.styles';

export function BellButton() {
  const { t } = useTranslation('bell');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCounts().reduce((sum, count) => sum + count, 0);

  return (
    <View>
      <GlassAction
        icon={spotImages.bell}
        label={unreadCount > 0 ? t('unread', { count: unreadCount }) : t('title')}
        onPress={() => navigation.navigate('Bell')}
      />
      {unreadCount > 0 && <View style={styles.unreadMark} />}
    </View>
  );
}
