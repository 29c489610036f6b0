import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, GlassSurface, Icon, Touchable, type IconName } from '../components';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import type { TranslationKey } from '../locales/i18n';
import { styles } from './styles/Dock.styles';

const MAX_TAB_WIDTH = 92;

export interface DockTab {
  screen: ComponentType<never>;
  icon: IconName;
  labelKey: TranslationKey;
}

export function Dock({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Record<string, DockTab> }) {
  const { i18n } = useTranslation();
  const selectedName = state.routeNames[state.index];

  return (
    <View style={[styles.container, { bottom: insets.bottom }]}>
      <GlassSurface
        role="tablist"
        style={[styles.dock, { maxWidth: state.routes.length * MAX_TAB_WIDTH }]}
      >
        {Object.entries(tabs).map(([name, { icon, labelKey }]) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'inverse' : 'icon';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={21} color={color} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {i18n.t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </GlassSurface>
    </View>
  );
}
