import type { BoundingBox, Coordinates } from '@plotling/contract';
import type { MapCamera } from '../../types/map-view';

export const MAX_ZOOM = 13;
const HOME_ZOOM = 9.5;
const WORLD_ZOOM = 0.9;
const MAX_WORLD_LATITUDE = 25;
const CLUSTER_ZOOM_STEP = 2;
/** Below this zoom the map is visibly a globe, which no box describes. */
const MIN_BOX_ZOOM = 3;
const TILE_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Pins just outside the screen are loaded too, so that a short pan shows them at once. */
const BOX_MARGIN = 48;

interface ViewSize {
  width: number;
  height: number;
}

export function createHomeCamera({ lat, lng }: Coordinates): MapCamera {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng), zoom: HOME_ZOOM };
}

export function createWorldCamera({ lat, lng }: Coordinates): MapCamera {
  const clampedLat = Math.max(-MAX_WORLD_LATITUDE, Math.min(MAX_WORLD_LATITUDE, lat));
  return { lat: clampedLat, lng, zoom: WORLD_ZOOM };
}

export function createClusterCamera({ lat, lng }: Coordinates, currentZoom: number): MapCamera {
  return { lat, lng, zoom: Math.min(MAX_ZOOM, currentZoom + CLUSTER_ZOOM_STEP) };
}

/** The `zoom` and `bbox` of the pins that a Web Mercator view of `size` shows. */
export function getVisibleArea(
  camera: MapCamera,
  size: ViewSize,
): { zoom: number; bbox?: BoundingBox } {
  const zoom = Math.max(0, Math.floor(camera.zoom));
  if (zoom < MIN_BOX_ZOOM) return { zoom };

  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** camera.zoom);
  const halfWidth = (size.width / 2 + BOX_MARGIN) * degreesPerPoint;
  const halfHeight = (size.height / 2 + BOX_MARGIN) * degreesPerPoint;
  return {
    zoom,
    bbox: [
      wrapLongitude(camera.lng - halfWidth),
      shiftLatitude(camera.lat, -halfHeight),
      wrapLongitude(camera.lng + halfWidth),
      shiftLatitude(camera.lat, halfHeight),
    ],
  };
}

export function createPointBox({ lat, lng }: Coordinates): BoundingBox {
  return [lng, lat, lng, lat];
}

/** The Web Mercator position in points. Only differences between two results have a meaning. */
export function projectPosition({ lat, lng }: Coordinates, zoom: number) {
  const pointsPerRadian = (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
  return {
    x: lng * RADIANS_PER_DEGREE * pointsPerRadian,
    y: -projectLatitude(lat) * pointsPerRadian,
  };
}

function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

function wrapLongitude(lng: number): number {
  return roundDegrees(lng - 360 * Math.round(lng / 360));
}

/** `offset` is in projected degrees, which equal degrees of latitude only at the equator. */
function shiftLatitude(lat: number, offset: number): number {
  const projectedY = projectLatitude(lat) + offset * RADIANS_PER_DEGREE;
  return roundDegrees(Math.atan(Math.sinh(projectedY)) / RADIANS_PER_DEGREE);
}

/** To the precision of a pin, so that no request contains the garden's exact position. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}
