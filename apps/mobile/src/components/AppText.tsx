import { Children, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, typography, type ColorName, type TextVariant } from '../constants/theme';
import { styles } from './styles/AppText.styles';

const GLYPH_GRID_SIZE = 12;
/** The size of body text at 200%. In larger pixel text, a long word exceeds a small screen. */
const MAX_SCALED_PIXEL_FONT_SIZE = 32;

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

/** The pixel font lacks U+202F, which French numbers and punctuation contain. */
function replaceNarrowSpaces(children: ReactNode): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string' ? child.replaceAll('\u202F', '\u00A0') : child,
  );
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  pixelWeight = 1 / 3,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { fontFamily, fontSize } = typography[variant];
  const isPixelFont = fontFamily === fonts.pixel;
  const weightStyle =
    isPixelFont &&
    createPixelWeightStyle((pixelWeight * fontSize) / GLYPH_GRID_SIZE, colors[color]);
  const maxPixelFontScale = Math.max(1, MAX_SCALED_PIXEL_FONT_SIZE / fontSize);

  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={isPixelFont ? maxPixelFontScale : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weightStyle,
        isCentered && styles.centered,
        style,
      ]}
    >
      {isPixelFont ? replaceNarrowSpaces(children) : children}
    </Text>
  );
}
