import type { MapCluster, MapPin } from '@plotling/contract';
import { i18n } from '../../locales/i18n';
import type { MapMarker } from '../../types/map-view';
import { CLUSTER_SIZE, PIN_SIZE } from './merge-markers';

const SELECTED_PIN_SIZE = 64;
const MAX_SHOWN_COUNT = 999;

export function createPinMarker(
  { id, type, lat, lng }: MapPin,
  isSelected: boolean,
  onPress: () => void,
): MapMarker {
  return {
    key: id,
    lat,
    lng,
    image: type,
    size: isSelected ? SELECTED_PIN_SIZE : PIN_SIZE,
    anchor: 'bottom',
    label: i18n.t(`map:types.${type}`),
    onPress,
  };
}

export function createClusterMarker(
  { lat, lng, pinCount }: MapCluster,
  onPress: () => void,
): MapMarker {
  return {
    key: `${lat},${lng}`,
    lat,
    lng,
    image: 'cluster',
    size: CLUSTER_SIZE,
    anchor: 'center',
    caption: {
      text: pinCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(pinCount),
      variant: pinCount < 100 ? 'heading' : 'label',
    },
    label: i18n.t('map:pinCount', { count: pinCount }),
    onPress,
  };
}
