import { useTranslation } from 'react-i18next';
import { FactRow } from '..';
import { iconImages } from '../../constants/art';

const RULES = [
  { name: 'respect', image: iconImages.flower, tone: 'leaf' },
  { name: 'ownContent', image: iconImages.note, tone: 'water' },
  { name: 'safety', image: iconImages.bottle, tone: 'care' },
  { name: 'reports', image: iconImages.eye, tone: 'neutral' },
] as const;

export function RuleList() {
  const { t } = useTranslation('moderation');

  return RULES.map(({ name, image, tone }) => (
    <FactRow
      key={name}
      image={image}
      tone={tone}
      label={t(`rules.${name}.title`)}
      value={t(`rules.${name}.text`)}
    />
  ));
}
