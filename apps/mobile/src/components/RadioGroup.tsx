import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { DetailedOption, SelectionProps } from './option';
import { Touchable } from './Touchable';

interface RadioGroupProps<Value> extends SelectionProps<Value, DetailedOption<Value>> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  selectedOptionStyle: StyleProp<ViewStyle>;
  renderOption(option: DetailedOption<Value>, isSelected: boolean): ReactNode;
}

/** The roles, states and presses of a single choice, without a look of its own. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
  selectedOptionStyle,
  renderOption,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.hint}
            onPress={() => onChange(option.value)}
            style={[optionStyle, isSelected && selectedOptionStyle]}
          >
            {renderOption(option, isSelected)}
          </Touchable>
        );
      })}
    </View>
  );
}
