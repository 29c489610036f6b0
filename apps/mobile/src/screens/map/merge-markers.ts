import type { MapCluster, MapPage, MapPin } from '@plotling/contract';
import { projectPosition } from './map-camera';

export const PIN_SIZE = 48;
export const CLUSTER_SIZE = 56;

interface Marker extends MapCluster {
  pin?: MapPin;
  /** Of the marker's image, in points. */
  center: { x: number; y: number };
}

/** The server clusters by grid cell, so the markers of neighbouring cells can still overlap. */
export function mergeOverlappingMarkers(
  { items, clusters }: Pick<MapPage, 'items' | 'clusters'>,
  zoom: number,
): { pins: MapPin[]; clusters: MapCluster[] } {
  const pending = [
    ...clusters.map((cluster) => createMarker(cluster, zoom)),
    ...items.map((pin) =>
      createMarker({ lat: pin.lat, lng: pin.lng, pinCount: 1, isSinglePosition: true, pin }, zoom),
    ),
  ];
  const placed = new Set<Marker>();
  // A merged marker is appended to `pending`, since at its new position it may overlap a third.
  for (const marker of pending) {
    const overlapped = [...placed].find((other) => areOverlapping(marker, other));
    if (overlapped) {
      placed.delete(overlapped);
      pending.push(createMarker(mergeClusters(marker, overlapped), zoom));
    } else {
      placed.add(marker);
    }
  }
  const markers = [...placed];
  return {
    pins: markers.flatMap(({ pin }) => pin ?? []),
    clusters: markers.filter(({ pin }) => !pin),
  };
}

function createMarker(marker: Omit<Marker, 'center'>, zoom: number): Marker {
  const { x, y } = projectPosition(marker, zoom);
  // A pin stands on its position, and a cluster is centred on it.
  return { ...marker, center: { x, y: marker.pin ? y - PIN_SIZE / 2 : y } };
}

function areOverlapping({ center: first }: Marker, { center: second }: Marker): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < PIN_SIZE;
}

function mergeClusters(first: MapCluster, second: MapCluster): MapCluster {
  const pinCount = first.pinCount + second.pinCount;
  const getMean = (axis: 'lat' | 'lng') =>
    (first[axis] * first.pinCount + second[axis] * second.pinCount) / pinCount;
  return { lat: getMean('lat'), lng: getMean('lng'), pinCount, isSinglePosition: false };
}
