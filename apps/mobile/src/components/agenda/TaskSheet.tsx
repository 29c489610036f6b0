import { getOptionalKind, getTaskKind } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, ErrorNotice, Sheet } from '..';
import { useDeleteTask } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { canSnoozeTask, isTaskOpen } from '../../utils/task-state';
import { GuideLink } from '../guides/GuideLink';
import { SkipButtons } from './SkipButtons';
import { TaskSummary } from './TaskSummary';
import { useTaskText } from '../../hooks/agenda/useTaskText';
import { SnoozeButtons, type TaskActionProps } from './SnoozeButtons';
import { WateringLogButtons } from './WateringLogButtons';

export function TaskSheet({ isVisible, ...actionProps }: TaskActionProps & { isVisible: boolean }) {
  const { task, today, onClose } = actionProps;
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const text = useTaskText(task, today);
  const { plantId } = task;
  const optionalKind = isTaskOpen(task) ? getOptionalKind(getTaskKind(task)) : undefined;

  function openPlant(id: string) {
    onClose();
    navigation.navigate('PlantDetail', { plantId: id });
  }

  function editTask() {
    onClose();
    navigation.navigate('EditTask', { task });
  }

  return (
    <Sheet isVisible={isVisible} title={text.action} onClose={onClose}>
      <TaskSummary task={task} text={text} today={today} />
      {task.guideId && <GuideLink guideId={task.guideId} onNavigate={onClose} />}
      {canSnoozeTask(task) && <SnoozeButtons {...actionProps} />}
      {plantId !== null && optionalKind && (
        <SkipButtons {...actionProps} plantId={plantId} kind={optionalKind} />
      )}
      {plantId !== null && (
        <Button
          variant="outline"
          icon="leaf-outline"
          label={t('openPlant')}
          onPress={() => openPlant(plantId)}
        />
      )}
      {task.type === 'water' && task.state !== 'done' && task.plant && (
        <WateringLogButtons plant={task.plant} today={today} onLogged={onClose} />
      )}
      {task.type === 'custom' && isTaskOpen(task) && (
        <Button variant="outline" icon="pencil" label={t('form.editTitle')} onPress={editTask} />
      )}
      {task.type === 'custom' && <DeleteButton {...actionProps} />}
    </Sheet>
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
