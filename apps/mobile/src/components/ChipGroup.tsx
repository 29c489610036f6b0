import { ScrollView } from 'react-native';
import { AppText } from './AppText';
import type { SelectionProps } from './option';
import { RadioGroup } from './RadioGroup';
import { styles } from './styles/ChipGroup.styles';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** One edge-to-edge row that scrolls, instead of rows that wrap. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({ isScrollable, ...selection }: ChipGroupProps<Value>) {
  const chips = (
    <RadioGroup
      {...selection}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
      optionStyle={styles.chip}
      selectedOptionStyle={styles.selectedChip}
      renderOption={({ label }, isSelected) => (
        <AppText variant="captionStrong" color={isSelected ? 'inverse' : 'icon'}>
          {label}
        </AppText>
      )}
    />
  );
  if (!isScrollable) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}
