import { Switch, View } from 'react-native';
import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { styles } from './styles/Row.styles';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, isDisabled, onChange }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labelAndHint}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.selected }}
        thumbColor={colors.card}
      />
    </View>
  );
}
