import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText, GlassSurface, Icon, Touchable, type IconName } from '../components';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import type { TranslationKey } from '../locales/i18n';
import { styles } from './styles/Dock.styles';

/** iOS has no trait for `tab`, so VoiceOver would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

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
  const selectedName = state.routeNames[state.index];

  return (
    <View style={[styles.container, { bottom: insets.bottom }]}>
      <GlassSurface role="tablist" style={styles.dock}>
        {Object.entries(tabs).map(([name, tab]) => (
          <DockButton
            key={name}
            tab={tab}
            isSelected={name === selectedName}
            // Without `merge`, the tab would lose its params, such as Community's segment.
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          />
        ))}
      </GlassSurface>
    </View>
  );
}

interface DockButtonProps {
  tab: DockTab;
  isSelected: boolean;
  onPress(): void;
}

function DockButton({ tab, isSelected, onPress }: DockButtonProps) {
  const { i18n } = useTranslation();
  const color = isSelected ? 'inverse' : 'icon';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={tab.icon} size={21} color={color} />
      <AppText
        variant="iconLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {i18n.t(tab.labelKey)}
      </AppText>
    </Touchable>
  );
}
