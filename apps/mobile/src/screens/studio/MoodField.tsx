import { REEL_MOODS, type ReelMood } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field } from '../../components';

interface MoodFieldProps {
  value: ReelMood;
  onChange(mood: ReelMood): void;
}

export function MoodField({ value, onChange }: MoodFieldProps) {
  const { t } = useTranslation('studio');
  const options = REEL_MOODS.map((mood) => ({ value: mood, label: t(`moods.${mood}`) }));

  return (
    <Field label={t('music')}>
      <ChipGroup label={t('music')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
