import { AppText, GlassSurface, Touchable, type SelectionProps } from '../../components';
import { MAX_CHROME_FONT_SCALE } from '../../constants/theme';
import { styles } from './styles/GlassSegments.styles';

export function GlassSegments<Value>(selection: SelectionProps<Value>) {
  return (
    <GlassSurface role="radiogroup" aria-label={selection.label} style={styles.track}>
      {selection.options.map(({ value, label }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={value === selection.value}
          onPress={() => selection.onChange(value)}
          style={[styles.segment, value === selection.value && styles.selectedSegment]}
        >
          <AppText
            variant="captionStrong"
            color={value === selection.value ? 'inverse' : 'icon'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </GlassSurface>
  );
}
