import { addDays, getLaterDate, type Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, ErrorNotice, Sheet } from '..';
import { useDeleteTask, useSnoozeTask } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate, parseCalendarDate } from '../../utils/dates';
import { canSnoozeTask } from '../../utils/task-state';
import { showToast } from '../../utils/toasts';
import { TaskSummary } from './TaskSummary';
import { useTaskText } from '../../hooks/agenda/useTaskText';

interface TaskActionProps {
  task: Task;
  today: string;
  onClose(): void;
}

export function TaskSheet({ isVisible, ...actionProps }: TaskActionProps & { isVisible: boolean }) {
  const { task, today, onClose } = actionProps;
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const text = useTaskText(task, today);
  const { plantId } = task;

  function openPlant(id: string) {
    onClose();
    navigation.navigate('PlantDetail', { plantId: id });
  }

  return (
    <Sheet isVisible={isVisible} title={text.action} onClose={onClose}>
      <TaskSummary task={task} text={text} today={today} />
      {canSnoozeTask(task) && <SnoozeButtons {...actionProps} />}
      {plantId !== null && (
        <Button
          variant="outline"
          icon="leaf-outline"
          label={t('openPlant')}
          onPress={() => openPlant(plantId)}
        />
      )}
      {task.type === 'custom' && <DeleteButton {...actionProps} />}
    </Sheet>
  );
}

function SnoozeButtons({ task, today, onClose }: TaskActionProps) {
  const { t } = useTranslation('agenda');
  const { formatDayAndMonth } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const picker = useDisclosure();
  const snooze = useSnoozeTask(task.id);
  const earliestDate = addDays(getLaterDate(task.dueOn, today), 1);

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
      <ErrorNotice error={snooze.error} />
      <Button
        icon="alarm-outline"
        label={t('snooze.oneDay')}
        isLoading={snooze.isPending}
        onPress={() => snoozeUntil(earliestDate)}
      />
      <Button
        variant="outline"
        icon="calendar-outline"
        label={t('snooze.untilDate')}
        isDisabled={snooze.isPending}
        onPress={picker.open}
      />
      <DatePicker
        isVisible={picker.isOpen}
        title={t('snooze.untilDate')}
        mode="date"
        value={parseCalendarDate(earliestDate)}
        minimumDate={parseCalendarDate(earliestDate)}
        onConfirm={(date) => snoozeUntil(getCalendarDate(date))}
        onCancel={picker.close}
      />
    </>
  );
}

function DeleteButton({ task, onClose }: TaskActionProps) {
  const { t } = useTranslation('agenda');
  const deletion = useDeleteTask(task.id);
  const confirmation = useConfirmation(() => deletion.mutate(undefined, { onSuccess: onClose }));

  return (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete.action')}
        isLoading={deletion.isPending}
        onPress={confirmation.open}
      />
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('delete.title')}
        message={task.title ?? ''}
        confirmLabel={t('delete.action')}
      />
    </>
  );
}
