import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { DetailedOption, SelectionProps } from './option';
import { RadioGroup } from './RadioGroup';
import { Sprite } from './Sprite';
import { styles } from './styles/ListItem.styles';

export type OptionListProps<Value> = SelectionProps<Value, DetailedOption<Value>>;

/** A single choice among options that each need a picture or an explanation. */
export function OptionList<Value>(selection: OptionListProps<Value>) {
  return (
    <RadioGroup
      {...selection}
      style={styles.list}
      optionStyle={styles.item}
      selectedOptionStyle={styles.selectedItem}
      renderOption={({ label, hint, icon, image }, isSelected) => (
        <>
          {image !== undefined && <Sprite source={image} size={48} />}
          {icon && <Icon name={icon} color="selected" />}
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{label}</AppText>
            {hint !== undefined && (
              <AppText variant="caption" color="secondary">
                {hint}
              </AppText>
            )}
          </View>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary' : 'controlBorder'}
          />
        </>
      )}
    />
  );
}
