import type { Coordinates } from '@plotling/contract';
import type { ComponentType, ReactElement } from 'react';

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapMarker extends Coordinates {
  key: string;
  /** The point of `content` that is placed on the coordinates. */
  anchor: 'center' | 'bottom';
  content: ReactElement;
}

export interface MapViewProps {
  accessToken: string | null;
  /** The view moves whenever this is a new object, even one with the same values. */
  targetCamera: MapCamera;
  maxZoom: number;
  markers: MapMarker[];
  /** The height that the dock covers; the attribution stays above it. */
  bottomInset: number;
  onCameraIdle(camera: MapCamera): void;
}

export interface MapRenderer {
  requiresAccessToken: boolean;
  MapView: ComponentType<MapViewProps>;
}
