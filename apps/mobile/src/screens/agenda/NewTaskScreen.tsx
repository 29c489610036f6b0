import { addDays, createTaskSchema, getLaterDate, TASK_LIST_DAYS } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  DateField,
  DiscardDialog,
  Header,
  Page,
  PickerField,
  TextField,
} from '../../components';
import { useCreateTask } from '../../hooks/queries/agenda';
import { useNotificationPermission } from '../../hooks/queries/reminders';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useGardenToday } from '../../hooks/useGardenToday';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toasts';
import type { AgendaView } from './AgendaScreen';

const INITIAL_TIME = '18:00';

/** `time` is `HH:mm` on the device's clock. */
const formSchema = createTaskSchema
  .pick({ title: true, dueOn: true })
  .extend({ time: z.string().nullable() });

function parseLocalTime(date: string, time: string): Date {
  return new Date(`${date}T${time}:00`);
}

export function NewTaskScreen({ route }: StaticScreenProps<{ date: string; view: AgendaView }>) {
  const { t } = useTranslation(['agenda', 'reminders']);
  const navigation = useAppNavigation();
  const { formatTime } = useFormatters();
  const today = useGardenToday();
  const createTask = useCreateTask();
  const { permission, requestPermission } = useNotificationPermission();
  const isInAppOnly = !useUser().data?.remindersEnabled || permission === 'denied';

  const { control, formState, handleSubmit, setError } = useSchemaForm(formSchema, {
    title: '',
    dueOn: getLaterDate(route.params.date, today),
    time: null,
  });
  const { value: dueOn, onChange: setDueOn } = useController({
    control,
    name: 'dueOn',
    rules: { deps: 'time' },
  }).field;
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;
  const remindAt = time ? parseLocalTime(dueOn, time) : null;
  const guard = useDiscardGuard(formState.isDirty);

  function closeForm() {
    if (remindAt && !isInAppOnly && permission === 'requestable') requestPermission();
    guard.allowLeaving();
    showToast(t('form.added'));
    const isInList = route.params.view === 'list' && dueOn <= addDays(today, TASK_LIST_DAYS);
    if (isInList) navigation.goBack();
    else navigation.popTo('Dock', { screen: 'Agenda', params: { view: 'calendar', date: dueOn } });
  }

  const submitForm = handleSubmit(({ title }) => {
    if (remindAt && remindAt <= new Date()) {
      setError('time', { message: t('form.timeInPast') });
      return;
    }
    createTask.mutate(
      { title, dueOn, remindAt: remindAt?.toISOString() },
      { onSuccess: closeForm },
    );
  });

  return (
    <Page
      header={<Header title={t('form.title')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('form.submit')} isLoading={createTask.isPending} onPress={submitForm} />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus
        enterKeyHint="done"
      />
      <DateField
        label={t('form.date')}
        value={dueOn}
        initialDate={today}
        minDate={today}
        onChange={setDueOn}
      />
      <PickerField
        label={t('form.time')}
        hint={remindAt && isInAppOnly ? t('reminders:settings.inAppOnly') : undefined}
        error={formState.errors.time?.message}
        picker={{ mode: 'time', value: remindAt ?? parseLocalTime(dueOn, INITIAL_TIME) }}
        text={remindAt && formatTime(remindAt)}
        placeholder={t('form.chooseTime')}
        clearLabel={t('form.clearTime')}
        onChange={(instant) => setTime(instant.toTimeString().slice(0, 5))}
        onClear={() => setTime(null)}
      />
      <DiscardDialog guard={guard} />
    </Page>
  );
}
