import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/Row.styles';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

export function LinkRow({
  label,
  value,
  icon = 'chevron-forward',
  isDestructive,
  onPress,
}: LinkRowProps) {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.labelAndValue}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="captionStrong" color="secondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'secondary'} />
    </Touchable>
  );
}
