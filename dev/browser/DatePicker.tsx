import { Button, Sheet } from '@plotling/mobile/src/components';
import type { DatePickerProps } from '@plotling/mobile/src/types/device-services';
import { getCalendarDate } from '@plotling/mobile/src/utils/dates';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { inputStyle } from './styles/DatePicker.styles';

export function DatePicker({
  isVisible,
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const parts = { date: getCalendarDate(value), time: value.toTimeString().slice(0, 5) };

  function confirmInput() {
    if (!inputRef.current?.reportValidity()) return;
    const { date, time }: typeof parts = { ...parts, [mode]: inputRef.current.value };
    onConfirm(new Date(`${date}T${time}`));
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={parts[mode]}
        min={minimumDate && getCalendarDate(minimumDate)}
        max={maximumDate && getCalendarDate(maximumDate)}
        style={inputStyle}
      />
      <Button label={t('actions.done')} onPress={confirmInput} />
    </Sheet>
  );
}
