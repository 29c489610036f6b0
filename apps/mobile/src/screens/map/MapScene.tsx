import type { Coordinates, MapCluster } from '@plotling/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlassAction } from '../../components';
import { useMapPage } from '../../hooks/queries/map';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useDisclosure } from '../../hooks/useDisclosure';
import { GlassSegments } from './GlassSegments';
import {
  createClusterCamera,
  createHomeCamera,
  createPointBox,
  createWorldCamera,
  getVisibleArea,
  MAX_ZOOM,
} from './map-camera';
import { createClusterMarker, createPinMarker } from './map-markers';
import { MapStatus } from './MapStatus';
import { mergeOverlappingMarkers } from './merge-markers';
import { PinListSheet } from './PinListSheet';
import { SelectedPinCard } from './SelectedPinCard';
import { styles } from './styles/MapScene.styles';
import type { PinFilterState } from './usePinFilter';

interface MapSceneProps extends PinFilterState {
  home: Coordinates;
  accessToken: string | null;
  onShowList(): void;
}

export function MapScene({
  home,
  accessToken,
  filter,
  typeSelection,
  windowSelection,
  onShowList,
}: MapSceneProps) {
  const { t } = useTranslation('map');
  const { MapView } = useDeviceServices().mapRenderer;
  const insets = { top: useSafeAreaInsets().top, bottom: useBottomInset() };

  const [targetCamera, setTargetCamera] = useState(() => createHomeCamera(home));
  const [camera, setCamera] = useState(targetCamera);
  const visibleArea = getVisibleArea(camera, useWindowDimensions());
  const pageQuery = useMapPage({ ...filter, ...visibleArea });
  const { pins, clusters } = useMemo(
    () => mergeOverlappingMarkers(pageQuery.data ?? { items: [], clusters: [] }, camera.zoom),
    [camera.zoom, pageQuery.data],
  );

  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const selectedPin = pins.find((pin) => pin.id === selectedPinId);
  const [listedCluster, setListedCluster] = useState<MapCluster | null>(null);
  const sheet = useDisclosure();

  function openCluster(cluster: MapCluster) {
    setSelectedPinId(null);
    if (cluster.isSinglePosition) {
      setListedCluster(cluster);
      sheet.open();
    } else {
      setTargetCamera(createClusterCamera(cluster, camera.zoom));
    }
  }

  return (
    <View style={styles.scene}>
      <MapView
        accessToken={accessToken}
        targetCamera={targetCamera}
        maxZoom={MAX_ZOOM}
        bottomInset={insets.bottom}
        onCameraIdle={setCamera}
        home={createHomeCamera(home)}
        markers={[
          ...clusters.map((cluster) => createClusterMarker(cluster, () => openCluster(cluster))),
          ...pins.map((pin) =>
            createPinMarker(pin, pin === selectedPin, () => setSelectedPinId(pin.id)),
          ),
        ]}
      />
      <View style={[styles.overlay, insets]}>
        <View style={styles.filters}>
          <GlassSegments {...typeSelection} />
          <GlassSegments {...windowSelection} />
        </View>
        <MapStatus query={pageQuery} isWholeWorld={!visibleArea.bbox} />
        {selectedPin ? (
          <SelectedPinCard
            filter={{ ...filter, bbox: createPointBox(selectedPin) }}
            onClose={() => setSelectedPinId(null)}
          />
        ) : (
          <View style={styles.actions}>
            <GlassAction icon="list" label={t('showList')} onPress={onShowList} />
            <GlassAction
              icon="earth"
              label={t('areas.world')}
              onPress={() => setTargetCamera(createWorldCamera(home))}
            />
            <GlassAction
              icon="locate"
              label={t('areas.home')}
              onPress={() => setTargetCamera(createHomeCamera(home))}
            />
          </View>
        )}
      </View>
      {listedCluster && (
        <PinListSheet
          filter={{ ...filter, bbox: createPointBox(listedCluster) }}
          isVisible={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}
