import type { Plant, Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Card, Sheet } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SpeciesHeading } from '../../components/care-sheet/SpeciesHeading';
import { ToxicityGrid } from '../../components/care-sheet/ToxicityGrid';
import { SpeciesSearch } from './SpeciesSearch';
import { styles } from './styles/SpeciesSearch.styles';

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

/** The search opens in a sheet, so that the form around this card keeps its input. */
export function SpeciesCard({ plant, correction, onChange }: SpeciesCardProps) {
  const { t } = useTranslation('plants');
  const sheet = useDisclosure();
  const { height: windowHeight } = useWindowDimensions();

  function selectSpecies(speciesName: string, species?: Species) {
    const commonName = species?.commonName ?? speciesName;
    onChange(speciesName === plant.speciesName ? null : { speciesName, commonName, species });
    sheet.close();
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
      <Sheet isVisible={sheet.isOpen} title={t('form.changeSpecies')} onClose={sheet.close}>
        {/* At full height, the search field does not move when the result count changes. */}
        <View style={{ minHeight: windowHeight }}>
          <View style={styles.sheetContent}>
            <SpeciesSearch formatFreeText={(typedName) => typedName} onSelect={selectSpecies} />
          </View>
        </View>
      </Sheet>
    </Card>
  );
}
