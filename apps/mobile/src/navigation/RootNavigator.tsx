import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { colors } from '../constants/theme';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useOfflineAnnouncement } from '../hooks/useOfflineAnnouncement';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { DOCK_TABS } from '../registries/dock-tabs';
import { ROUTES } from '../registries/routes';
import { AccountLoadingScreen } from '../screens/landing/AccountLoadingScreen';
import { LandingScreen } from '../screens/landing/LandingScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { BadgeAnnouncement } from '../screens/progress/BadgeAnnouncement';
import {
  useHasGarden,
  useIsLoadingAccount,
  useIsOnboarding,
  useIsSignedOut,
} from './account-stage';
import { Dock } from './Dock';

const DockTabs = createBottomTabNavigator({
  tabBar: (props) => <Dock {...props} tabs={DOCK_TABS} />,
  screenOptions: { headerShown: false },
  screens: DOCK_TABS,
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Landing: { if: useIsSignedOut, screen: LandingScreen },
    AccountLoading: { if: useIsLoadingAccount, screen: AccountLoadingScreen },
    Onboarding: { if: useIsOnboarding, screen: OnboardingScreen },
  },
  groups: {
    Garden: { if: useHasGarden, screens: { Dock: DockTabs, ...ROUTES } },
  },
});

const Navigation = createStaticNavigation(RootStack);

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function RootNavigator({ onReady }: { onReady(): void }) {
  const isRestoringCache = useIsRestoring();
  const hasGarden = useHasGarden();
  useLanguageSync();
  useOfflineAnnouncement();
  useSocketConnection();

  if (isRestoringCache) return null;
  return (
    <>
      <Navigation theme={THEME} onReady={onReady} />
      {hasGarden && <BadgeAnnouncement />}
    </>
  );
}
