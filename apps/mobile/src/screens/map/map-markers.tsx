import type { Coordinates, MapCluster, MapPin, PinType } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite, Touchable } from '../../components';
import { pinImages } from '../../constants/art';
import type { MapMarker } from '../../types/map-view';
import { styles } from './styles/map-markers.styles';
import { CLUSTER_SIZE, PIN_SIZE } from './merge-markers';

const SELECTED_PIN_SIZE = 64;
const MAX_SHOWN_COUNT = 999;

export function createHomeMarker({ lat, lng }: Coordinates): MapMarker {
  return { key: 'home', lat, lng, anchor: 'center', content: <View style={styles.home} /> };
}

export function createPinMarker(
  { id, type, lat, lng }: MapPin,
  isSelected: boolean,
  onPress: () => void,
): MapMarker {
  const content = <PinButton type={type} isSelected={isSelected} onPress={onPress} />;
  return { key: id, lat, lng, anchor: 'bottom', content };
}

export function createClusterMarker(
  { lat, lng, pinCount }: MapCluster,
  onPress: () => void,
): MapMarker {
  const content = <ClusterButton pinCount={pinCount} onPress={onPress} />;
  return { key: `${lat},${lng}`, lat, lng, anchor: 'center', content };
}

interface PinButtonProps {
  type: PinType;
  isSelected: boolean;
  onPress(): void;
}

function PinButton({ type, isSelected, onPress }: PinButtonProps) {
  const { t } = useTranslation('map');

  return (
    <Touchable aria-label={t(`types.${type}`)} aria-expanded={isSelected} onPress={onPress}>
      <Sprite source={pinImages[type]} size={isSelected ? SELECTED_PIN_SIZE : PIN_SIZE} />
    </Touchable>
  );
}

function ClusterButton({ pinCount, onPress }: { pinCount: number; onPress(): void }) {
  const { t } = useTranslation('map');

  return (
    <Touchable
      aria-label={t('pinCount', { count: pinCount })}
      onPress={onPress}
      style={styles.cluster}
    >
      <Sprite source={pinImages.cluster} size={CLUSTER_SIZE} />
      <AppText
        variant={pinCount < 100 ? 'heading' : 'label'}
        allowFontScaling={false}
        style={styles.count}
      >
        {pinCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : pinCount}
      </AppText>
    </Touchable>
  );
}
