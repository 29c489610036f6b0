import { View } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { AppText, type AppTextProps } from './AppText';
import { styles } from './styles/SceneText.styles';

// prettier-ignore
const OUTLINE_DIRECTIONS = [
  [-1, -1], [0, -1], [1, -1],
  [-1, 0], [1, 0],
  [-1, 1], [0, 1], [1, 1],
] as const;

const PIXEL_WEIGHT = 0.75;
const OUTLINE_WIDTHS = { wordmark: 5, display: 3, title: 2, heading: 1.5 };

interface SceneTextProps extends Pick<
  AppTextProps,
  'color' | 'isCentered' | 'numberOfLines' | 'role'
> {
  variant?: keyof typeof OUTLINE_WIDTHS;
  children: string;
}

/** Pixel text with a hard outline. React Native has no text stroke, so offset copies draw it. */
export function SceneText({
  variant = 'heading',
  color = 'inverse',
  role,
  ...textProps
}: SceneTextProps) {
  const width = OUTLINE_WIDTHS[variant];
  const sharedProps = {
    ...textProps,
    variant,
    pixelWeight: PIXEL_WEIGHT,
    maxFontSizeMultiplier: variant === 'wordmark' ? 1 : MAX_CHROME_FONT_SCALE,
  };

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.layer}>
        {OUTLINE_DIRECTIONS.map(([x, y]) => (
          <AppText
            key={`${x},${y}`}
            {...sharedProps}
            color="outline"
            style={[
              styles.layer,
              { transform: [{ translateX: x * width }, { translateY: y * width }] },
            ]}
          />
        ))}
      </View>
      <AppText {...sharedProps} color={color} role={role} />
    </View>
  );
}
