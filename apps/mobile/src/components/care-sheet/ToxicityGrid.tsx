import type { Toxicity, ToxicityLevel } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite } from '..';
import { iconImages } from '../../constants/art';
import { colors, tones, type Tone } from '../../constants/theme';
import { styles } from './styles/ToxicityGrid.styles';

const SUBJECTS = [
  { subject: 'cats', image: iconImages.cat },
  { subject: 'dogs', image: iconImages.dog },
  { subject: 'people', image: iconImages.person },
] as const;

/** `unknown` has a warning tone, so that it never reads as safe. */
const LEVEL_TONES: Record<ToxicityLevel, Tone> = { toxic: 'danger', unknown: 'care', safe: 'leaf' };

const UNKNOWN_TOXICITY: Toxicity = { cats: 'unknown', dogs: 'unknown', people: 'unknown' };

export function ToxicityGrid({ toxicity = UNKNOWN_TOXICITY }: { toxicity?: Toxicity }) {
  const { t } = useTranslation('care');

  return (
    <View style={styles.grid}>
      {SUBJECTS.map(({ subject, image }) => {
        const level = toxicity[subject];
        const { background, text } = tones[LEVEL_TONES[level]];
        const subjectLabel = t(`toxicity.subjects.${subject}`);
        const levelLabel = t(`toxicity.levels.${level}`);
        return (
          <View
            key={subject}
            accessible
            role="img"
            aria-label={`${subjectLabel}: ${levelLabel}`}
            style={[styles.cell, { backgroundColor: colors[background] }]}
          >
            <View style={styles.subject}>
              <Sprite source={image} size={16} />
              <AppText variant="label" color={text}>
                {subjectLabel}
              </AppText>
            </View>
            <AppText variant="captionStrong" color={text}>
              {levelLabel}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
