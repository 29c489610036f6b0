import { App } from '@plotling/mobile/src/App';
import type { DeviceServices } from '@plotling/mobile/src/types/device-services';
import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { styles } from './styles/DevApp.styles';

const STAND_IN_URL = process.env.EXPO_PUBLIC_STAND_IN_URL;
const POLL_INTERVAL_MS = 10_000;
const NOTICE = 'Stand-in recogniser: scan results are not real';

async function fetchIsRecognizerStandIn(): Promise<boolean> {
  const response = await fetch(`${STAND_IN_URL}/status`);
  const status: { isRecognizerStandIn: boolean } = await response.json();
  return status.isRecognizerStandIn;
}

interface DevAppProps {
  services: DeviceServices;
  /** False when `services.apiUrl` is a server without the development stand-ins. */
  usesDevServer: boolean;
}

/** The app, under a notice while the development server uses the stand-in recognizer. */
export function DevApp({ services, usesDevServer }: DevAppProps) {
  const [isRecognizerStandIn, setIsRecognizerStandIn] = useState(false);

  useEffect(() => {
    if (!usesDevServer || !STAND_IN_URL) return;

    // Polled, because the server changes recognizer when the model's download ends.
    const refreshStatus = () =>
      fetchIsRecognizerStandIn().then(setIsRecognizerStandIn, console.debug);
    void refreshStatus();
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [usesDevServer]);

  return (
    <View style={styles.root}>
      <App services={services} />
      {isRecognizerStandIn && <Text style={styles.notice}>{NOTICE}</Text>}
    </View>
  );
}
