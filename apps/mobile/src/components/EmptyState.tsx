import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Sprite } from './Sprite';
import { styles } from './styles/EmptyState.styles';

interface EmptyStateProps {
  image: number;
  title: string;
  message?: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

export function EmptyState({ image, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Sprite source={image} size={96} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
