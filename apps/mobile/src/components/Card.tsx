import { View, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { styles } from './styles/Card.styles';

export function Card({ title, style, children, ...viewProps }: ViewProps & { title?: string }) {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
