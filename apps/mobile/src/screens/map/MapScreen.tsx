import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, NeedsConnection, Page, QueryView } from '../../components';
import { useMapConfig } from '../../hooks/queries/map';
import { useUser } from '../../hooks/queries/user';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MapScene } from './MapScene';
import { PinListPage } from './PinListPage';
import { usePinFilter } from './usePinFilter';
import { usePinRefresh } from './usePinRefresh';

export function MapScreen() {
  const { t } = useTranslation('map');
  const { mapRenderer } = useDeviceServices();
  const isOnline = useIsOnline();
  const { data: user } = useUser();
  const configQuery = useMapConfig();
  const filterState = usePinFilter();
  const [prefersList, setPrefersList] = useState(false);
  usePinRefresh();

  const renderFrame = (content: ReactNode) => (
    <Page header={<Header title={t('title')} />}>{content}</Page>
  );
  if (!isOnline) return renderFrame(<NeedsConnection />);

  const home = { lat: user?.homeLat ?? 0, lng: user?.homeLng ?? 0 };
  return (
    <QueryView query={configQuery} renderFrame={renderFrame}>
      {({ mapboxToken }) => {
        const canDrawMap = mapboxToken !== null || !mapRenderer.requiresAccessToken;
        if (!canDrawMap || prefersList) {
          const showMap = canDrawMap ? () => setPrefersList(false) : undefined;
          return <PinListPage {...filterState} home={home} onShowMap={showMap} />;
        }
        return (
          <MapScene
            key={`${home.lat},${home.lng}`}
            {...filterState}
            home={home}
            accessToken={mapboxToken}
            onShowList={() => setPrefersList(true)}
          />
        );
      }}
    </QueryView>
  );
}
