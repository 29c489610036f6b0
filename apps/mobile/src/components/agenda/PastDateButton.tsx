import type { ComponentProps } from 'react';
import { Button } from '..';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getCalendarDate, parseCalendarDate } from '../../utils/dates';

interface PastDateButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  initialDate: string;
  today: string;
  onPick(date: string): void;
}

/** Opens a picker for a date up to `today`. */
export function PastDateButton({
  initialDate,
  today,
  onPick,
  ...buttonProps
}: PastDateButtonProps) {
  const { DatePicker } = useDeviceServices();
  const picker = useDisclosure();

  function confirmDate(date: Date) {
    picker.close();
    onPick(getCalendarDate(date));
  }

  return (
    <>
      <Button {...buttonProps} onPress={picker.open} />
      <DatePicker
        isVisible={picker.isOpen}
        title={buttonProps.label}
        mode="date"
        value={parseCalendarDate(initialDate)}
        maximumDate={parseCalendarDate(today)}
        onConfirm={confirmDate}
        onCancel={picker.close}
      />
    </>
  );
}
