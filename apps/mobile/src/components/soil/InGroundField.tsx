import type { UpdatePlantInput } from '@plotling/contract';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Segments } from '..';

const PLANTINGS = ['ground', 'pot'] as const;

/** Asked only for the exposure `open`, since no other has a soil estimate. */
export function InGroundField({ control }: { control: Control<UpdatePlantInput> }) {
  const { t } = useTranslation('soil');
  const exposure = useWatch({ control, name: 'exposure' });
  const { field } = useController({ control, name: 'isInGround' });
  if (exposure !== 'open') return null;

  return (
    <Field label={t('planting.label')}>
      <Segments
        label={t('planting.label')}
        options={PLANTINGS.map((value) => ({ value, label: t(`planting.${value}`) }))}
        value={field.value ? 'ground' : 'pot'}
        onChange={(value) => field.onChange(value === 'ground')}
      />
    </Field>
  );
}
