import { createTaskSchema, type CreateTaskInput } from '@plotling/contract';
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
import { useNotificationPermission } from '../../hooks/queries/reminders';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useGardenToday } from '../../hooks/useGardenToday';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { RepeatField } from './RepeatField';
import { SubjectField, type TaskSubject } from './SubjectField';

const INITIAL_TIME = '18:00';

/** `time` is `HH:mm` on the device's clock. */
const formSchema = createTaskSchema
  .pick({ title: true, dueOn: true, repeat: true })
  .extend({ time: z.string().nullable(), subject: z.custom<TaskSubject>() });

function parseLocalTime(date: string, time: string): Date {
  return new Date(`${date}T${time}:00`);
}

interface TaskFormProps {
  heading: string;
  submitLabel: string;
  initialTask: CreateTaskInput;
  mutation: {
    isPending: boolean;
    mutate(input: CreateTaskInput, options: { onSuccess(): void }): void;
  };
  onSaved(dueOn: string): void;
}

function getLocalTime(instant: Date): string {
  return instant.toTimeString().slice(0, 5);
}

export function TaskForm({ heading, submitLabel, initialTask, mutation, onSaved }: TaskFormProps) {
  const { t } = useTranslation(['agenda', 'reminders']);
  const navigation = useAppNavigation();
  const { formatTime } = useFormatters();
  const today = useGardenToday();
  const { permission, requestPermission } = useNotificationPermission();
  const isInAppOnly = !useUser().data?.remindersEnabled || permission === 'denied';

  const { control, formState, handleSubmit, setError } = useSchemaForm(formSchema, {
    title: initialTask.title,
    dueOn: initialTask.dueOn,
    repeat: initialTask.repeat ?? null,
    subject: { plantId: initialTask.plantId ?? null, zone: initialTask.zone ?? null },
    time: initialTask.remindAt ? getLocalTime(new Date(initialTask.remindAt)) : null,
  });
  const { value: dueOn, onChange: setDueOn } = useController({
    control,
    name: 'dueOn',
    rules: { deps: 'time' },
  }).field;
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;
  const { value: repeat, onChange: setRepeat } = useController({ control, name: 'repeat' }).field;
  const { value: subject, onChange: setSubject } = useController({
    control,
    name: 'subject',
  }).field;
  const remindAt = time ? parseLocalTime(dueOn, time) : null;
  const isRescheduled = dueOn !== initialTask.dueOn || time !== formState.defaultValues?.time;
  const guard = useDiscardGuard(formState.isDirty);

  function closeForm() {
    if (remindAt && !isInAppOnly && permission === 'requestable') requestPermission();
    guard.allowLeaving();
    onSaved(dueOn);
  }

  const submitForm = handleSubmit(({ title }) => {
    if (isRescheduled && remindAt && remindAt <= new Date()) {
      setError('time', { message: t('form.timeInPast') });
      return;
    }
    mutation.mutate(
      { ...subject, title, dueOn, repeat, remindAt: remindAt?.toISOString() ?? null },
      { onSuccess: closeForm },
    );
  });

  return (
    <Page
      header={<Header title={heading} onBack={navigation.goBack} />}
      footer={<Button label={submitLabel} isLoading={mutation.isPending} onPress={submitForm} />}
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
        onChange={(instant) => setTime(getLocalTime(instant))}
        onClear={() => setTime(null)}
      />
      <RepeatField
        value={repeat ?? null}
        error={formState.errors.repeat?.every?.message}
        onChange={setRepeat}
      />
      <SubjectField value={subject} onChange={setSubject} />
      <DiscardDialog guard={guard} isSaving={mutation.isPending} />
    </Page>
  );
}
