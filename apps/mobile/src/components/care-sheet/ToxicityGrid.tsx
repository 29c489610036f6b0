import type { Species, ToxicityLevel, ToxicitySeverity } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite } from '..';
import { iconImages } from '../../constants/art';
import { colors, tones, type ColorName } from '../../constants/theme';
import { styles } from './styles/ToxicityGrid.styles';

const SUBJECT_IMAGES = { cats: iconImages.cat, dogs: iconImages.dog, people: iconImages.person };

/** `unknown` has a warning tone, so that it never reads as safe. */
const LEVEL_COLORS: Record<
  ToxicityLevel | ToxicitySeverity,
  { background: ColorName; text: ColorName }
> = {
  safe: tones.leaf,
  unknown: tones.care,
  mild: tones.care,
  toxic: tones.danger,
  serious: tones.danger,
  deadly: { background: 'danger', text: 'inverse' },
};

/** Without `species`, every level is unknown. */
export function ToxicityGrid({ species }: { species?: Species }) {
  return (
    <View style={styles.summary}>
      <View style={styles.grid}>
        <ToxicityCell subject="cats" species={species} />
        <ToxicityCell subject="dogs" species={species} />
        <ToxicityCell subject="people" species={species} />
      </View>
      {species && <ToxicParts species={species} />}
    </View>
  );
}

interface ToxicityCellProps {
  subject: keyof typeof SUBJECT_IMAGES;
  species?: Species;
}

function ToxicityCell({ subject, species }: ToxicityCellProps) {
  const { t } = useTranslation('care');
  const level = species?.toxicitySeverity[subject] ?? species?.toxicity[subject] ?? 'unknown';
  const isPartlyEdible = subject === 'people' && species?.ediblePart !== undefined;
  const { background, text } = isPartlyEdible ? tones.care : LEVEL_COLORS[level];
  const subjectLabel = t(`toxicity.subjects.${subject}`);
  const levelLabel = t(`toxicity.levels.${level}`);
  const scopeLabel = isPartlyEdible && t('toxicity.someParts');

  return (
    <View
      accessible
      role="img"
      aria-label={`${subjectLabel}: ${[levelLabel, scopeLabel].filter(Boolean).join(', ')}`}
      style={[styles.cell, { backgroundColor: colors[background] }]}
    >
      <View style={styles.subject}>
        <Sprite source={SUBJECT_IMAGES[subject]} size={16} />
        <AppText variant="label" color={text}>
          {subjectLabel}
        </AppText>
      </View>
      <AppText variant="captionStrong" color={text}>
        {levelLabel}
      </AppText>
      {scopeLabel && (
        <AppText variant="caption" color={text}>
          {scopeLabel}
        </AppText>
      )}
    </View>
  );
}

function ToxicParts({ species }: { species: Species }) {
  const { t } = useTranslation('care');
  const { toxicParts, ediblePart, contactHazard } = species;
  const parts = toxicParts.map((part) => t(`toxicity.partNames.${part}`)).join(', ');
  const sentences = [
    parts && t('toxicity.toxicParts', { parts }),
    ediblePart && t('toxicity.ediblePart', { part: t(`toxicity.partNames.${ediblePart}`) }),
    contactHazard && t(`toxicity.contactHazards.${contactHazard}`),
  ].filter(Boolean);

  return sentences.length > 0 && <AppText variant="caption">{sentences.join(' ')}</AppText>;
}
