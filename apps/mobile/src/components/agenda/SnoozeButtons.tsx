import { addDays, getLaterDate, type Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '..';
import { useCancelSnooze, useSnoozeTask } from '../../hooks/queries/agenda';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate, parseCalendarDate } from '../../utils/dates';
import { showToast } from '../../utils/toasts';

export interface TaskActionProps {
  task: Task;
  today: string;
  onClose(): void;
}

export function SnoozeButtons({ task, today, onClose }: TaskActionProps) {
  const { t } = useTranslation('agenda');
  const { formatDayAndMonth } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const picker = useDisclosure();
  const snooze = useSnoozeTask(task.id);
  const cancellation = useCancelSnooze(task.id);
  const isSnoozed = task.state === 'snoozed';
  const nextDate = addDays(getLaterDate(task.dueOn, today), 1);

  function confirmSnooze({ dueOn }: Task) {
    onClose();
    showToast(t('snooze.confirmation', { date: formatDayAndMonth(dueOn) }));
  }

  function snoozeUntil(date: string) {
    picker.close();
    snooze.mutate(date, { onSuccess: confirmSnooze });
  }

  return (
    <>
      <ErrorNotice error={snooze.error ?? cancellation.error} />
      <Button
        icon="alarm-outline"
        label={t('snooze.oneDay')}
        isLoading={snooze.isPending}
        onPress={() => snoozeUntil(nextDate)}
      />
      <Button
        variant="outline"
        icon="calendar-outline"
        label={t('snooze.untilDate')}
        isDisabled={snooze.isPending}
        onPress={picker.open}
      />
      {isSnoozed && (
        <Button
          variant="outline"
          icon="arrow-undo-outline"
          label={t('snooze.cancel')}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(undefined, { onSuccess: onClose })}
        />
      )}
      <DatePicker
        isVisible={picker.isOpen}
        title={t('snooze.untilDate')}
        mode="date"
        value={parseCalendarDate(nextDate)}
        minimumDate={parseCalendarDate(isSnoozed ? today : nextDate)}
        onConfirm={(date) => snoozeUntil(getCalendarDate(date))}
        onCancel={picker.close}
      />
    </>
  );
}
