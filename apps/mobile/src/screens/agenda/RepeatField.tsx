import { MAX_REPEAT_DAYS, type TaskRepeat } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, Stepper } from '../../components';

const REPEATS = {
  never: null,
  week: { every: 7, unit: 'day' },
  month: { every: 1, unit: 'month' },
  year: { every: 1, unit: 'year' },
  other: { every: 14, unit: 'day' },
} as const;
type RepeatChoice = keyof typeof REPEATS;
const CHOICES = Object.keys(REPEATS) as RepeatChoice[];

interface RepeatFieldProps {
  value: TaskRepeat | null;
  error?: string;
  onChange(repeat: TaskRepeat | null): void;
}

function getChoice(repeat: TaskRepeat | null): RepeatChoice {
  if (repeat?.unit !== 'day') return repeat?.unit ?? 'never';
  return repeat.every === REPEATS.week.every ? 'week' : 'other';
}

export function RepeatField({ value, error, onChange }: RepeatFieldProps) {
  const { t } = useTranslation(['agenda', 'plants']);
  // State, so that the stepper stays while it passes seven days.
  const [choice, setChoice] = useState(getChoice(value));

  function selectChoice(newChoice: RepeatChoice) {
    setChoice(newChoice);
    onChange(REPEATS[newChoice]);
  }

  return (
    <>
      <Field label={t('repeat.label')}>
        <ChipGroup
          label={t('repeat.label')}
          options={CHOICES.map((option) => ({ value: option, label: t(`repeat.${option}`) }))}
          value={choice}
          onChange={selectChoice}
        />
      </Field>
      {choice === 'other' && value && (
        <Stepper
          label={t('repeat.other')}
          unit={t('plants:form.intervalUnit', { count: value.every })}
          error={error}
          min={1}
          max={MAX_REPEAT_DAYS}
          value={value.every}
          onChange={(every) => onChange({ every, unit: 'day' })}
        />
      )}
    </>
  );
}
