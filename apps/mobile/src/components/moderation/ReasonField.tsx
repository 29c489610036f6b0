import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field } from '..';
import { useReasonOptions } from '../../hooks/moderation/useReasonOptions';

interface ReasonFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function ReasonField<Values extends FieldValues>(props: ReasonFieldProps<Values>) {
  const { t } = useTranslation('moderation');
  const reasonOptions = useReasonOptions();
  const { field, fieldState } = useController(props);

  return (
    <Field label={t('report.reason')} error={fieldState.error?.message}>
      <ChipGroup
        label={t('report.reason')}
        options={reasonOptions}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
