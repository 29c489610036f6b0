import { useTranslation } from 'react-i18next';
import { ListItem, PlantSprite } from '../../components';
import { SpeciesSheet } from '../../components/plants/SpeciesSheet';
import { usePlant, useUpdatePlant } from '../../hooks/queries/plants';
import { useDisclosure } from '../../hooks/useDisclosure';
import { joinDetails } from '../../utils/details';

/** The species that the diagnosis assumes. A correction is saved to the plant. */
export function SpeciesRow({ plantId, onChange }: { plantId: string; onChange(): void }) {
  const { t } = useTranslation('plants');
  const { data: plant } = usePlant(plantId);
  const updatePlant = useUpdatePlant(plantId);
  const sheet = useDisclosure();
  if (!plant) return null;

  return (
    <>
      <ListItem
        title={t('form.changeSpecies')}
        subtitle={joinDetails(
          ...new Set([plant.commonName, plant.scientificName ?? plant.speciesName]),
        )}
        leading={<PlantSprite plant={plant} size={48} />}
        onPress={updatePlant.isPending ? undefined : sheet.open}
      />
      <SpeciesSheet
        isVisible={sheet.isOpen}
        title={t('form.changeSpecies')}
        onSelect={(speciesName) => updatePlant.mutate({ speciesName }, { onSuccess: onChange })}
        onClose={sheet.close}
      />
    </>
  );
}
