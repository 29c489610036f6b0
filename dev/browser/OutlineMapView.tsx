import type { Coordinates } from '@plotling/contract';
import { AppText, Sprite, Touchable } from '@plotling/mobile/src/components';
import { pinImages } from '@plotling/mobile/src/constants/art';
import type { MapMarker, MapViewProps } from '@plotling/mobile/src/types/map-view';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { Suspense, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { drawLandPattern, LAND_PATTERN, loadOutlineMap } from './outline-map';
import { styles } from './styles/OutlineMapView.styles';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

export function OutlineMapView(props: MapViewProps) {
  return (
    <Suspense>
      <LoadedMap {...props} />
    </Suspense>
  );
}

function LoadedMap({ targetCamera, maxZoom, home, markers, onCameraIdle }: MapViewProps) {
  const { library, style } = use(loadOutlineMap());
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const createMap = useEffectEvent((container: HTMLElement) => {
    const { zoom, ...center } = targetCamera;
    return new library.Map({
      container,
      style,
      center,
      zoom,
      maxZoom,
      dragRotate: false,
      attributionControl: false,
    });
  });
  const reportCamera = useEffectEvent(onCameraIdle);

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current);
    newMap.on('styleimagemissing', () => newMap.addImage(LAND_PATTERN, drawLandPattern()));
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('moveend', () => reportCamera({ ...newMap.getCenter(), zoom: newMap.getZoom() }));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    const { zoom, ...center } = targetCamera;
    map?.easeTo({ center, zoom });
  }, [map, targetCamera]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {map && (
        <MarkerView map={map} position={home} anchor="center">
          <View style={styles.home} />
        </MarkerView>
      )}
      {map &&
        markers.map((marker) => (
          <MarkerView key={marker.key} map={map} position={marker} anchor={marker.anchor}>
            <MarkerButton marker={marker} />
          </MarkerView>
        ))}
    </div>
  );
}

function MarkerButton({ marker: { image, size, caption, label, onPress } }: { marker: MapMarker }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.marker}>
      <Sprite source={pinImages[image]} size={size} />
      {caption && (
        <AppText variant={caption.variant} allowFontScaling={false} style={styles.text}>
          {caption.text}
        </AppText>
      )}
    </Touchable>
  );
}

interface MarkerViewProps {
  map: MapLibreMap;
  position: Coordinates;
  anchor: MapMarker['anchor'];
  children: ReactNode;
}

function MarkerView({ map, position: { lat, lng }, anchor, children }: MarkerViewProps) {
  const { library } = use(loadOutlineMap());
  const elementRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const mapMarker = new library.Marker({ element, anchor, opacityWhenCovered: '0' });
    mapMarker.setLngLat({ lat, lng }).addTo(map);
    // The content is the button, so MapLibre's own role and label would duplicate it.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void mapMarker.remove();
  }, [anchor, lat, library, lng, map]);

  // MapLibre moves the inner element, so React needs the outer one to remove.
  return (
    <div>
      <div ref={elementRef}>{children}</div>
    </div>
  );
}
