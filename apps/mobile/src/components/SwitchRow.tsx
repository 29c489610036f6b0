import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { styles } from './styles/Row.styles';

interface SwitchRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  /** Leaves out the divider above it. */
  isFirst?: boolean;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  hint,
  leading,
  isFirst,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow]}>
      {leading}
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
