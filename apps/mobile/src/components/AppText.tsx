import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, typography, type ColorName, type TextVariant } from '../constants/theme';
import { styles } from './styles/AppText.styles';

const GLYPH_GRID_SIZE = 12;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Extra stem width of the pixel font, in the font's own pixels. */
  pixelWeight?: number;
}

/** The pixel font's bold cut lacks most of our languages, so a hard shadow thickens the stems. */
function createPixelWeightStyle(extraWidth: number, color: string): TextStyle {
  return {
    letterSpacing: extraWidth,
    textShadowColor: color,
    textShadowOffset: { width: extraWidth, height: 0 },
    // Android draws no shadow at radius 0.
    textShadowRadius: 0.01,
  };
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  pixelWeight = 1 / 3,
  style,
  ...textProps
}: AppTextProps) {
  const { fontFamily, fontSize } = typography[variant];
  const weightStyle =
    fontFamily === fonts.pixel &&
    createPixelWeightStyle((pixelWeight * fontSize) / GLYPH_GRID_SIZE, colors[color]);

  return (
    <Text
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weightStyle,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}
