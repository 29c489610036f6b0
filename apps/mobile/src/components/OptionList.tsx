import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { DetailedOption, SelectionProps } from './option';
import { Sprite } from './Sprite';
import { styles } from './styles/ListItem.styles';
import { Touchable } from './Touchable';

export type OptionListProps<Value> = SelectionProps<Value, DetailedOption<Value>>;

/** A single choice among options that each need a picture or an explanation. */
export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.hint}
            onPress={() => onChange(option.value)}
            style={[styles.item, isSelected && styles.selectedItem]}
          >
            {option.image !== undefined && <Sprite source={option.image} size={48} />}
            {option.icon && <Icon name={option.icon} color="selected" />}
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{option.label}</AppText>
              {option.hint !== undefined && (
                <AppText variant="caption" color="secondary">
                  {option.hint}
                </AppText>
              )}
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'controlBorder'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
