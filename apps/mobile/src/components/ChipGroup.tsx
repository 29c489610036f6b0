import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import type { SelectionProps } from './option';
import { styles } from './styles/ChipGroup.styles';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** One edge-to-edge row that scrolls, instead of rows that wrap. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'inverse' : 'icon'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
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
