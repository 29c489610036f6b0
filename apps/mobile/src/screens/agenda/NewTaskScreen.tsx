import { addDays, getLaterDate, TASK_LIST_DAYS } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateTask } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { showToast } from '../../utils/toasts';
import type { AgendaView } from './AgendaScreen';
import { TaskForm } from './TaskForm';

export function NewTaskScreen({ route }: StaticScreenProps<{ date: string; view: AgendaView }>) {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const createTask = useCreateTask();

  function showTask(dueOn: string) {
    showToast(t('form.added'));
    const isInList = route.params.view === 'list' && dueOn <= addDays(today, TASK_LIST_DAYS);
    if (isInList) navigation.goBack();
    else navigation.popTo('Dock', { screen: 'Agenda', params: { view: 'calendar', date: dueOn } });
  }

  return (
    <TaskForm
      heading={t('form.title')}
      submitLabel={t('form.submit')}
      initialTask={{ title: '', dueOn: getLaterDate(route.params.date, today) }}
      mutation={createTask}
      onSaved={showTask}
    />
  );
}
