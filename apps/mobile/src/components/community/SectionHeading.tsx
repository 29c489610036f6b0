import { AppText } from '..';
import { styles } from './styles/Content.styles';

export function SectionHeading({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="heading" color="primary" style={styles.heading}>
      {children}
    </AppText>
  );
}
