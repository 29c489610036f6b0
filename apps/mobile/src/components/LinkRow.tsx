import { ActivityIndicator, View } from 'react-native';
import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/Row.styles';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function LinkRow({
  label,
  value,
  icon = 'chevron-forward',
  isDestructive,
  isLoading,
  isDisabled,
  onPress,
}: LinkRowProps) {
  const labelColor = isDestructive ? 'danger' : 'text';
  const iconColor = isDestructive && !isDisabled ? 'danger' : 'secondary';

  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.labelAndValue}>
        <AppText color={isDisabled ? 'secondary' : labelColor}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="captionStrong" color="secondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={18} color={iconColor} />
      )}
    </Touchable>
  );
}
