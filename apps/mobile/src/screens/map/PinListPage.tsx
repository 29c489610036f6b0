import type { Coordinates } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipGroup,
  EmptyState,
  Header,
  IconButton,
  Page,
  PagedList,
  Segments,
} from '../../components';
import { spotImages } from '../../constants/art';
import { usePinPreviews } from '../../hooks/queries/map';
import { createHomeCamera, getVisibleArea } from './map-camera';
import { PinPreviewCard } from './PinPreviewCard';
import { styles } from './styles/PinListPage.styles';
import type { PinFilterState } from './usePinFilter';

const AREAS = ['home', 'world'] as const;
/** In points at the home zoom: about 100 km across in central Europe. */
const HOME_AREA_SIZE = { width: 1400, height: 1400 };

interface PinListPageProps extends PinFilterState {
  home: Coordinates;
  /** Undefined when no map can be drawn. */
  onShowMap?(): void;
}

/** The map's pins as a list, newest first. */
export function PinListPage({
  home,
  filter,
  typeSelection,
  windowSelection,
  onShowMap,
}: PinListPageProps) {
  const { t } = useTranslation('map');
  const [area, setArea] = useState<(typeof AREAS)[number]>('home');
  const homeArea = getVisibleArea(createHomeCamera(home), HOME_AREA_SIZE);
  const query = usePinPreviews({ ...filter, bbox: area === 'home' ? homeArea.bbox : undefined });
  const mapButton = onShowMap && (
    <IconButton icon="map-outline" label={t('showMap')} onPress={onShowMap} />
  );

  return (
    <Page isScrollable={false} header={<Header title={t('title')} action={mapButton} />}>
      <PagedList
        query={query}
        keyExtractor={(preview) => preview.id}
        renderItem={({ item }) => <PinPreviewCard preview={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <Segments
              label={t('filters.area')}
              options={AREAS.map((value) => ({ value, label: t(`areas.${value}`) }))}
              value={area}
              onChange={setArea}
            />
            <View style={styles.filters}>
              <ChipGroup {...typeSelection} />
              <Segments {...windowSelection} />
            </View>
          </View>
        }
        emptyState={
          <EmptyState
            image={spotImages.map}
            title={t('empty.title')}
            message={t(area === 'world' ? 'empty.worldMessage' : 'empty.message')}
          />
        }
      />
    </Page>
  );
}
