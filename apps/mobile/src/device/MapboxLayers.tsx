// Markers are style layers: on Android, marker views re-render on every frame of a pan, lose taps
// and disappear when they are reordered.
import type { Coordinates } from '@plotling/contract';
import {
  CircleLayer,
  Images,
  ShapeSource,
  SymbolLayer,
  type SymbolLayerStyle,
} from '@rnmapbox/maps';
import { pinImages } from '../constants/art';
import { colors, typography } from '../constants/theme';
import type { MapMarker } from '../types/map-view';

const PIN_IMAGE_WIDTH_PX = 192;
/** Each image is a full touch target, and the default of 44 points also reaches its neighbours. */
const HITBOX = { width: 2, height: 2 };

const HOME_STYLE = {
  circleRadius: 5,
  circleColor: colors.water,
  circleStrokeWidth: 3,
  circleStrokeColor: colors.inverse,
};

const MARKER_STYLE: SymbolLayerStyle = {
  iconImage: ['get', 'image'],
  iconSize: ['get', 'scale'],
  iconAnchor: ['get', 'anchor'],
  iconAllowOverlap: true,
  textField: ['get', 'text'],
  textSize: ['get', 'fontSize'],
  textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  textColor: colors.text,
  textAllowOverlap: true,
};

function createPoint({ lat, lng }: Coordinates): GeoJSON.Point {
  return { type: 'Point', coordinates: [lng, lat] };
}

function createFeature(marker: MapMarker): GeoJSON.Feature {
  const { key, image, size, anchor, caption } = marker;
  return {
    type: 'Feature',
    geometry: createPoint(marker),
    properties: {
      key,
      image,
      anchor,
      scale: size / PIN_IMAGE_WIDTH_PX,
      text: caption?.text ?? '',
      fontSize: typography[caption?.variant ?? 'label'].fontSize,
    },
  };
}

export function HomeLayer({ home }: { home: Coordinates }) {
  return (
    <ShapeSource id="home" shape={createPoint(home)}>
      <CircleLayer id="home" style={HOME_STYLE} />
    </ShapeSource>
  );
}

export function MarkerLayer({ markers }: { markers: MapMarker[] }) {
  return (
    <>
      <Images images={pinImages} />
      <ShapeSource
        id="markers"
        shape={{ type: 'FeatureCollection', features: markers.map(createFeature) }}
        hitbox={HITBOX}
        onPress={({ features: [feature] }) =>
          markers.find(({ key }) => key === feature?.properties?.key)?.onPress()
        }
      >
        <SymbolLayer id="markers" style={MARKER_STYLE} />
      </ShapeSource>
    </>
  );
}
