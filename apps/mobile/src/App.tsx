import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AgendaSync } from './AgendaSync';
import { ToastHost } from './components';
import { useAppStartup } from './hooks/useAppStartup';
import { DeviceServicesContext } from './hooks/useDeviceServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ScreenBoundary } from './navigation/ScreenBoundary';
import { persistOptions, queryClient } from './offline/query-client';
import type { DeviceServices } from './types/device-services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }) {
  const isReady = useAppStartup(services);
  if (!isReady) return null;

  return (
    <DeviceServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="dark" />
            <ScreenBoundary onError={SplashScreen.hide}>
              <RootNavigator onReady={SplashScreen.hide} />
              <AgendaSync />
            </ScreenBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </DeviceServicesContext>
  );
}
