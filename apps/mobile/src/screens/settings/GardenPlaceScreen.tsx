import type { Garden } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, DiscardDialog, Header, Page, QueryPage } from '../../components';
import { useOwnGarden, useUpdateGarden } from '../../hooks/queries/gardens';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatPlaceName, type Place } from '../../utils/place';
import { PlacePicker } from '../../components/garden-setup/PlacePicker';

export function GardenPlaceScreen() {
  const { t } = useTranslation('garden');
  const gardenQuery = useOwnGarden();

  return (
    <QueryPage title={t('place.title')} query={gardenQuery}>
      {(garden) => <PlaceEditor garden={garden} />}
    </QueryPage>
  );
}

function PlaceEditor({ garden }: { garden: Garden }) {
  const { t } = useTranslation(['garden', 'common']);
  const navigation = useAppNavigation();
  const updateGarden = useUpdateGarden(garden.id);
  const [place, setPlace] = useState<Place>({
    lat: garden.lat,
    lng: garden.lng,
    label: formatPlaceName(garden.townName, garden.regionName),
  });
  const hasMoved = place.lat !== garden.lat || place.lng !== garden.lng;
  const guard = useDiscardGuard(hasMoved);

  function closeEditor() {
    guard.allowLeaving();
    navigation.goBack();
  }

  function savePlace() {
    updateGarden.mutate({ lat: place.lat, lng: place.lng }, { onSuccess: closeEditor });
  }

  return (
    <Page
      header={<Header title={t('place.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!hasMoved}
          isLoading={updateGarden.isPending}
          onPress={savePlace}
        />
      }
    >
      <AppText color="secondary">{t('place.moveHint')}</AppText>
      <PlacePicker value={place} onChange={setPlace} />
      <DiscardDialog guard={guard} isSaving={updateGarden.isPending} />
    </Page>
  );
}
