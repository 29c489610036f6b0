import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { GlassSurface } from './GlassSurface';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/GlassPill.styles';
import { Touchable } from './Touchable';

interface GlassPillProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

export function GlassPill({ icon, label, accessibilityLabel = label, onPress }: GlassPillProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      <GlassSurface style={styles.pill}>
        <Icon name={icon} size={20} />
        <AppText variant="heading" color="icon" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {label}
        </AppText>
      </GlassSurface>
    </Touchable>
  );
}
