import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { styles } from './styles/ListItem.styles';
import { Touchable } from './Touchable';

interface ListItemProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** Without it, the row only shows its texts. */
  onPress?(): void;
}

/** An outlined row that opens or selects something. */
export function ListItem({ title, subtitle, leading, children, onPress }: ListItemProps) {
  return (
    <Touchable disabled={!onPress} onPress={() => onPress?.()} style={styles.item}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Touchable>
  );
}
