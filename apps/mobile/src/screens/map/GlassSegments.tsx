import { AppText, GlassSurface, RadioGroup, type SelectionProps } from '../../components';
import { MAX_CHROME_FONT_SCALE } from '../../constants/theme';
import { styles } from './styles/GlassSegments.styles';

export function GlassSegments<Value>(selection: SelectionProps<Value>) {
  return (
    <GlassSurface>
      <RadioGroup
        {...selection}
        style={styles.track}
        optionStyle={styles.segment}
        selectedOptionStyle={styles.selectedSegment}
        renderOption={({ label }, isSelected) => (
          <AppText
            variant="captionStrong"
            color={isSelected ? 'inverse' : 'icon'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {label}
          </AppText>
        )}
      />
    </GlassSurface>
  );
}
