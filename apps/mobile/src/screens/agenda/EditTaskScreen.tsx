import type { Task } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateTask } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { TaskForm } from './TaskForm';

export function EditTaskScreen({ route }: StaticScreenProps<{ task: Task }>) {
  const { id, title, dueOn, remindAt, plantId, zone, repeat } = route.params.task;
  const { t } = useTranslation(['agenda', 'common']);
  const navigation = useAppNavigation();
  const updateTask = useUpdateTask(id);

  return (
    <TaskForm
      heading={t('form.editTitle')}
      submitLabel={t('common:actions.save')}
      initialTask={{ title: title ?? '', dueOn, remindAt, plantId, zone, repeat }}
      mutation={updateTask}
      onSaved={() => navigation.goBack()}
    />
  );
}
