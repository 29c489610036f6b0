import { App } from '@plotling/mobile/src/App';
import type { DeviceServices } from '@plotling/mobile/src/types/device-services';
import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { styles } from './styles/DevApp.styles';

const STAND_INS_PORT = 4001;
const POLL_INTERVAL_MS = 10_000;
const NOTICE = 'Stand-in recogniser: scan results are not real';

async function fetchIsRecognizerStandIn(apiUrl: string): Promise<boolean> {
  const response = await fetch(`http://${new URL(apiUrl).hostname}:${STAND_INS_PORT}/status`);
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
    if (!usesDevServer) return;

    // Polled, because the server changes recognizer when the model's download ends.
    const refreshStatus = () =>
      fetchIsRecognizerStandIn(services.apiUrl).then(setIsRecognizerStandIn, console.debug);
    void refreshStatus();
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services.apiUrl, usesDevServer]);

  return (
    <View style={styles.root}>
      <App services={services} />
      {isRecognizerStandIn && <Text style={styles.notice}>{NOTICE}</Text>}
    </View>
  );
}
