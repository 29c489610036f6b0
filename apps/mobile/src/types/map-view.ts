import type { Coordinates } from '@plotling/contract';
import type { ComponentType } from 'react';
import type { pinImages } from '../constants/art';
import type { TextVariant } from '../constants/theme';

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapMarker extends Coordinates {
  key: string;
  image: keyof typeof pinImages;
  /** In points. */
  size: number;
  /** The point of the image that is placed on the coordinates. */
  anchor: 'center' | 'bottom';
  /** Drawn over the image. */
  caption?: { text: string; variant: TextVariant };
  /** The accessible name, where the renderer supports one. */
  label: string;
  onPress(): void;
}

export interface MapViewProps {
  accessToken: string | null;
  /** The view moves whenever this is a new object, even one with the same values. */
  targetCamera: MapCamera;
  maxZoom: number;
  home: Coordinates;
  markers: MapMarker[];
  /** The height that the dock covers; the attribution stays above it. */
  bottomInset: number;
  onCameraIdle(camera: MapCamera): void;
}

export interface MapRenderer {
  requiresAccessToken: boolean;
  MapView: ComponentType<MapViewProps>;
}
