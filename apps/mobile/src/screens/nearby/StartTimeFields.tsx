import {
  addDays,
  getLaterDate,
  LISTING_LIFETIME_DAYS,
  type CreateListingInput,
} from '@plotling/contract';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, PickerField } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getCalendarDate, parseCalendarDate } from '../../utils/dates';

interface StartTimeFieldsProps {
  control: Control<CreateListingInput>;
  /** Undefined for a new or renewed listing. */
  expiresAt?: string;
}

/** An open garden's date and time, in the device's time zone. */
export function StartTimeFields({ control, expiresAt }: StartTimeFieldsProps) {
  const { t } = useTranslation('nearby');
  const { formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const startsAt = field.value ? new Date(field.value) : null;
  const now = useNow();
  const today = getCalendarDate(new Date(now));
  const expiryDate =
    expiresAt && Date.parse(expiresAt) > now
      ? getCalendarDate(new Date(expiresAt))
      : addDays(today, LISTING_LIFETIME_DAYS);

  function setStartTime(date: string, time: Date | null) {
    const instant = parseCalendarDate(date);
    if (time) instant.setHours(time.getHours(), time.getMinutes());
    field.onChange(instant.toISOString());
  }

  return (
    <>
      <DateField
        label={t('form.date')}
        error={fieldState.error?.message}
        value={startsAt && getCalendarDate(startsAt)}
        initialDate={today}
        minDate={today}
        maxDate={getLaterDate(today, addDays(expiryDate, -1))}
        onChange={(date) => setStartTime(date, startsAt)}
      />
      {startsAt && (
        <PickerField
          label={t('form.time')}
          placeholder={t('form.time')}
          clearLabel={t('form.time')}
          picker={{ mode: 'time', value: startsAt }}
          text={formatTime(startsAt)}
          onChange={(time) => setStartTime(getCalendarDate(startsAt), time)}
        />
      )}
    </>
  );
}
