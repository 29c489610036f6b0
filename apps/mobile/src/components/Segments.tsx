import { AppText } from './AppText';
import type { SelectionProps } from './option';
import { RadioGroup } from './RadioGroup';
import { styles } from './styles/Segments.styles';

export function Segments<Value>(selection: SelectionProps<Value>) {
  return (
    <RadioGroup
      {...selection}
      style={styles.track}
      optionStyle={styles.segment}
      selectedOptionStyle={styles.selectedSegment}
      renderOption={({ label }, isSelected) => (
        <AppText variant="captionStrong" color={isSelected ? 'primary' : 'secondary'} isCentered>
          {label}
        </AppText>
      )}
    />
  );
}
