import { View } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { GlassSurface } from './GlassSurface';
import { Icon, type IconName } from './Icon';
import { Sprite } from './Sprite';
import { styles } from './styles/GlassAction.styles';
import { Touchable } from './Touchable';

const DIAMETERS = { small: 46, regular: 54, main: 70 };
const SPRITE_RATIO = 0.68;

interface GlassActionProps {
  /** An Ionicons name, or an image from `constants/art`. */
  icon: IconName | number;
  label: string;
  onPress(): void;
  size?: keyof typeof DIAMETERS;
  isLabelVisible?: boolean;
  isExpanded?: boolean;
}

/** Keeps a label narrow without a fixed width, which would split long words. */
function breakAfterFirstWord(label: string): string {
  return label.replace(' ', '\n');
}

/** The round button of scenes. */
export function GlassAction({
  icon,
  label,
  onPress,
  size = 'regular',
  isLabelVisible,
  isExpanded,
}: GlassActionProps) {
  const diameter = DIAMETERS[size];

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.action}
    >
      <GlassSurface style={{ width: diameter, height: diameter }}>
        {typeof icon === 'string' ? (
          <Icon name={icon} size={24} />
        ) : (
          <Sprite source={icon} size={Math.round(diameter * SPRITE_RATIO)} />
        )}
      </GlassSurface>
      {isLabelVisible && (
        <View style={styles.label}>
          <AppText
            variant="iconLabel"
            color="inverse"
            isCentered
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {breakAfterFirstWord(label)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
