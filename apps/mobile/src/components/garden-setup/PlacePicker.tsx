import type { Town } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '..';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatPlaceName, listTownQualifiers, type Place } from '../../utils/place';
import { TownSearch } from './TownSearch';
import { useCurrentLocation } from '../../hooks/garden-setup/useCurrentLocation';

interface PlacePickerProps {
  value: Place | undefined;
  onChange(place: Place): void;
}

export function PlacePicker({ value, onChange }: PlacePickerProps) {
  const { t } = useTranslation('garden');
  const location = useCurrentLocation();
  const townSheet = useDisclosure();

  function toPlace(town: Town): Place {
    const { lat, lng, name } = town;
    return { lat, lng, label: formatPlaceName(name, ...listTownQualifiers(town, t)) };
  }

  function selectCurrentLocation() {
    location.mutate(undefined, {
      onSuccess: (town) => onChange(toPlace(town)),
    });
  }

  function selectTown(town: Town) {
    // Also detaches a pending location request, whose result would replace the town.
    location.reset();
    townSheet.close();
    onChange(toPlace(town));
  }

  return (
    <>
      <Button
        variant="outline"
        icon="navigate"
        label={t('place.useLocation')}
        isLoading={location.isPending}
        onPress={selectCurrentLocation}
      />
      <Button
        variant="outline"
        icon="search"
        label={t('place.typeTown')}
        onPress={townSheet.open}
      />
      {location.isError && <Notice tone="care" message={t('place.locationFailed')} />}
      {value && (
        <Notice tone="leaf" icon="location" title={value.label} message={t('place.privacy')} />
      )}
      <Sheet isVisible={townSheet.isOpen} title={t('place.typeTown')} onClose={townSheet.close}>
        <TownSearch onSelect={selectTown} />
      </Sheet>
    </>
  );
}
