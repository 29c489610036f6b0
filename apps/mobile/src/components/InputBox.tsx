import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/Field.styles';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({ icon, trailing, isInvalid, ...inputProps }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {icon && (
        <View style={styles.leadingIcon}>
          <Icon name={icon} size={20} color="secondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        // iOS keeps the caret of a multiline input above the keyboard only if the input grows.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  );
}
