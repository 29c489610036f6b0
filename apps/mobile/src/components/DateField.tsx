import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import { getCalendarDate, parseCalendarDate } from '../utils/dates';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** All dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  /** Where the picker opens while `value` is null. */
  initialDate: string;
  minDate?: string;
  maxDate?: string;
  onChange(value: string): void;
  /** Set for an optional date. */
  onClear?(): void;
}

export function DateField({
  value,
  initialDate,
  minDate = '1900-01-01',
  maxDate = '2199-12-31',
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <PickerField
      {...fieldProps}
      picker={{
        mode: 'date',
        value: parseCalendarDate(value ?? initialDate),
        minimumDate: parseCalendarDate(minDate),
        maximumDate: parseCalendarDate(maxDate),
      }}
      text={value && formatDate(value)}
      placeholder={t('actions.chooseDate')}
      clearLabel={t('actions.clearDate')}
      onChange={(date) => onChange(getCalendarDate(date))}
    />
  );
}
