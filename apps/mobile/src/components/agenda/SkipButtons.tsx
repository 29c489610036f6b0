import { getTaskKind, type OptionalKind } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '..';
import { useSkipTask, useUpdateCarePlan } from '../../hooks/queries/seasonal-care';
import type { TaskActionProps } from './SnoozeButtons';

interface SkipButtonsProps extends TaskActionProps {
  plantId: string;
  kind: OptionalKind;
}

/** The ways to decline a seasonal task. A question has one answer instead of the usual two. */
export function SkipButtons({ task, plantId, kind, onClose }: SkipButtonsProps) {
  const { t } = useTranslation('agenda');
  const skip = useSkipTask(task.id);
  const switchOff = useUpdateCarePlan(plantId, { hasInlineError: true });
  const taskKind = getTaskKind(task);

  return (
    <>
      <ErrorNotice error={skip.error ?? switchOff.error} />
      {taskKind !== 'remove' && (
        <Button
          variant="outline"
          icon="play-skip-forward-outline"
          label={t(taskKind === 'clear' ? 'skip.stillGrowing' : 'skip.year')}
          isLoading={skip.isPending}
          onPress={() => skip.mutate(undefined, { onSuccess: onClose })}
        />
      )}
      {taskKind !== 'clear' && (
        <Button
          variant="outline"
          icon="notifications-off-outline"
          label={t(taskKind === 'remove' ? 'skip.keep' : 'skip.plant')}
          isLoading={switchOff.isPending}
          onPress={() => switchOff.mutate({ kind, isEnabled: false }, { onSuccess: onClose })}
        />
      )}
    </>
  );
}
