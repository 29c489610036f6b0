import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { colors } from '../constants/theme';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useOfflineAnnouncement } from '../hooks/useOfflineAnnouncement';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { useRevocationSync } from '../offline/useRevocationSync';
import { DOCK_TABS } from '../registries/dock-tabs';
import { ROUTES } from '../registries/routes';
import { AccountLoadingScreen } from '../screens/landing/AccountLoadingScreen';
import { LandingScreen } from '../screens/landing/LandingScreen';
import { UpdateRequiredScreen } from '../screens/landing/UpdateRequiredScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { BadgeAnnouncement } from '../screens/progress/BadgeAnnouncement';
import { usePendingMediaStore } from '../stores/pending-media-store';
import {
  useHasGarden,
  useIsLoadingAccount,
  useIsOnboarding,
  useIsOutdated,
  useIsSignedOut,
} from './account-stage';
import { Dock } from './Dock';
import { ScreenBoundary } from './ScreenBoundary';
import { useLinkingOptions } from './useLinkingOptions';

const DockTabs = createBottomTabNavigator({
  tabBar: (props) => <Dock {...props} tabs={DOCK_TABS} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screens: DOCK_TABS,
});

export const RootStack = createNativeStackNavigator({
  // From iOS 26 a swipe anywhere goes back by default, which conflicts with sliders and pagers.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: ({ children, navigation }) => (
    <ScreenBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ScreenBoundary>
  ),
  screens: {
    UpdateRequired: { if: useIsOutdated, screen: UpdateRequiredScreen },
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
  const linking = useLinkingOptions(hasGarden);
  const pendingMedia = usePendingMediaStore((state) => state.pendingMedia);
  useLanguageSync();
  useOfflineAnnouncement();
  useRevocationSync();
  useSocketConnection();

  if (isRestoringCache) return null;
  return (
    <>
      {/* The navigator reads its initial URL once, so the garden gets a new one. */}
      <Navigation
        key={String(hasGarden)}
        initialState={hasGarden ? pendingMedia?.navigationState : undefined}
        linking={linking}
        theme={THEME}
        onReady={onReady}
      />
      {hasGarden && <BadgeAnnouncement />}
    </>
  );
}
