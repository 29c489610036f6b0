import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type ColorName } from '../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'icon' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
