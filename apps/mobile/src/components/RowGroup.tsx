import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/RowGroup.styles';

interface RowGroupProps {
  icon: IconName;
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A titled card of `LinkRow`s, `OptionRow`s and `SwitchRow`s. */
export function RowGroup({ icon, title, hint, children }: RowGroupProps) {
  return (
    <Card style={styles.group}>
      <View style={styles.header}>
        <Icon name={icon} size={18} color="selected" />
        <AppText role="heading" variant="heading" color="selected" style={styles.title}>
          {title}
        </AppText>
      </View>
      {hint !== undefined && (
        <AppText variant="caption" color="secondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {children}
    </Card>
  );
}
