import {
  Atmosphere,
  Camera,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, spacing } from '../constants/theme';
import { usePreferencesStore } from '../stores/preferences-store';
import type { MapCamera, MapViewProps } from '../types/map-view';
import { HomeLayer, MarkerLayer } from './MapboxLayers';

const CAMERA_DURATION_MS = 600;
const LOGO_WIDTH = 92;
/** The app's languages in which Mapbox Streets has place names. Its SDKs reject the others. */
const LABEL_LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'pt'];
const ATMOSPHERE_STYLE = { highColor: colors.sky, spaceColor: colors.waterTint, starIntensity: 0 };

let isTelemetryDisabled = false;

/** On Android, each `setTelemetryEnabled` call leaks a hidden map view, which requires the token. */
function disableTelemetryOnce(): void {
  if (!isTelemetryDisabled) setTelemetryEnabled(false);
  isTelemetryDisabled = true;
}

function toCameraStop({ lat, lng, zoom }: MapCamera) {
  return { centerCoordinate: [lng, lat], zoomLevel: zoom };
}

/** Returns true once Mapbox has the token and its telemetry is off. */
function useMapboxSetup(accessToken: string | null): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    async function configureMapbox() {
      await setAccessToken(accessToken);
      disableTelemetryOnce();
      setIsReady(true);
    }
    void configureMapbox();
  }, [accessToken]);

  return isReady;
}

export function MapboxView({
  accessToken,
  targetCamera,
  maxZoom,
  home,
  markers,
  bottomInset,
  onCameraIdle,
}: MapViewProps) {
  const language = usePreferencesStore((state) => state.language);
  const isReady = useMapboxSetup(accessToken);
  const cameraRef = useRef<Camera>(null);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_DURATION_MS;

  useEffect(() => {
    cameraRef.current?.setCamera({
      ...toCameraStop(targetCamera),
      animationMode: 'easeTo',
      animationDuration,
    });
  }, [animationDuration, targetCamera]);

  if (!isReady) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Outdoors}
      projection="globe"
      localizeLabels={{ locale: LABEL_LANGUAGES.includes(language) ? language : 'en' }}
      // On Android, a surface view does not fade with its screen during a transition.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: bottomInset, left: spacing.gutter }}
      attributionPosition={{ bottom: bottomInset, left: spacing.gutter + LOGO_WIDTH }}
      onMapIdle={({ properties: { center, zoom } }) => {
        const [lng, lat] = center as [number, number];
        onCameraIdle({ lat, lng, zoom });
      }}
    >
      <Camera ref={cameraRef} defaultSettings={toCameraStop(targetCamera)} maxZoomLevel={maxZoom} />
      <Atmosphere style={ATMOSPHERE_STYLE} />
      <HomeLayer home={home} />
      <MarkerLayer markers={markers} />
    </MapView>
  );
}
