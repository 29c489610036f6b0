import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../constants/theme';
import { styles } from './styles/AppText.styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[typography[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}
