import type { Species } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Sheet } from '..';
import { SpeciesSearch } from './SpeciesSearch';
import { styles } from './styles/SpeciesSearch.styles';

interface SpeciesSheetProps {
  isVisible: boolean;
  title: string;
  /** Shown until a name is typed. */
  placeholder?: ReactNode;
  /** `species` is undefined when `speciesName` is free text. */
  onSelect(speciesName: string, species?: Species): void;
  onClose(): void;
}

/** A species search that closes on a selection. The screen under it keeps its state. */
export function SpeciesSheet({ placeholder, onSelect, ...sheetProps }: SpeciesSheetProps) {
  const { height: windowHeight } = useWindowDimensions();

  function selectSpecies(speciesName: string, species?: Species) {
    onSelect(speciesName, species);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {/* At full height, the search field does not move when the result count changes. */}
      <View style={{ minHeight: windowHeight }}>
        <View style={styles.sheetContent}>
          <SpeciesSearch
            placeholder={placeholder}
            formatFreeText={(typedName) => typedName}
            onSelect={selectSpecies}
          />
        </View>
      </View>
    </Sheet>
  );
}
