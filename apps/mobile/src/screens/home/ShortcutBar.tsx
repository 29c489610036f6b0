import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassAction } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { HOME_SHORTCUTS } from '../../registries/home-shortcuts';
import { HomeMenu } from './HomeMenu';
import { styles } from './styles/ShortcutBar.styles';

export function ShortcutBar() {
  const { i18n } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View style={styles.bar}>
      <View style={styles.regularSlot}>
        <HomeMenu />
      </View>
      {HOME_SHORTCUTS.map(({ route, icon, labelKey }, index) => {
        const isMain = index === HOME_SHORTCUTS.length - 1;
        return (
          <View key={route} style={!isMain && styles.regularSlot}>
            <GlassAction
              isLabelVisible
              icon={icon}
              label={i18n.t(labelKey)}
              size={isMain ? 'main' : 'regular'}
              onPress={() => navigation.dispatch(CommonActions.navigate(route))}
            />
          </View>
        );
      })}
    </View>
  );
}
