import type { MapMarker, MapViewProps } from '@plotling/mobile/src/types/map-view';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { Suspense, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { drawLandPattern, LAND_PATTERN, loadOutlineMap } from './outline-map';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

export function OutlineMapView(props: MapViewProps) {
  return (
    <Suspense>
      <LoadedMap {...props} />
    </Suspense>
  );
}

function LoadedMap({ targetCamera, maxZoom, markers, onCameraIdle }: MapViewProps) {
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
      {map && markers.map((marker) => <MarkerView key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}

function MarkerView({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const { library } = use(loadOutlineMap());
  const elementRef = useRef<HTMLDivElement>(null);
  const { lat, lng, anchor, content } = marker;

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
      <div ref={elementRef}>{content}</div>
    </div>
  );
}
