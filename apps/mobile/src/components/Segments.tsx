import { View } from 'react-native';
import { AppText } from './AppText';
import type { SelectionProps } from './option';
import { styles } from './styles/Segments.styles';
import { Touchable } from './Touchable';

export function Segments<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'primary' : 'secondary'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
