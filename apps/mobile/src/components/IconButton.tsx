import type { ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/IconButton.styles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'inverse' : 'icon',
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'disabled' : color} />
    </Touchable>
  );
}
