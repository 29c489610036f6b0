import type { Plant, Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SpeciesHeading } from '../../components/care-sheet/SpeciesHeading';
import { ToxicityGrid } from '../../components/care-sheet/ToxicityGrid';
import { SpeciesSheet } from '../../components/plants/SpeciesSheet';

export interface SpeciesCorrection {
  speciesName: string;
  commonName: string;
  /** Undefined when `speciesName` is free text. */
  species?: Species;
}

interface SpeciesCardProps {
  plant: Plant;
  /** Null while the plant keeps its saved species. */
  correction: SpeciesCorrection | null;
  onChange(correction: SpeciesCorrection | null): void;
}

export function SpeciesCard({ plant, correction, onChange }: SpeciesCardProps) {
  const { t } = useTranslation('plants');
  const sheet = useDisclosure();

  function selectSpecies(speciesName: string, species?: Species) {
    const commonName = species?.commonName ?? speciesName;
    onChange(speciesName === plant.speciesName ? null : { speciesName, commonName, species });
  }

  const { commonName, speciesName } = correction ?? plant;
  return (
    <Card>
      <SpeciesHeading
        appearance={correction ? correction.species : plant}
        commonName={commonName}
        speciesName={speciesName}
      />
      {correction && <ToxicityGrid species={correction.species} />}
      <Button
        variant="outline"
        icon="search"
        label={t('form.changeSpecies')}
        onPress={sheet.open}
      />
      <SpeciesSheet
        isVisible={sheet.isOpen}
        title={t('form.changeSpecies')}
        onSelect={selectSpecies}
        onClose={sheet.close}
      />
    </Card>
  );
}
