import type { Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet } from '../../components';
import { PastDateButton } from '../../components/agenda/PastDateButton';
import { useCorrectWatering } from '../../hooks/queries/agenda';
import { useFormatters } from '../../hooks/useFormatters';

interface WateringSheetProps {
  watering: Task;
  today: string;
  isVisible: boolean;
  onClose(): void;
}

/** Moves or removes a watering in the plant's history. */
export function WateringSheet({ watering, today, isVisible, onClose }: WateringSheetProps) {
  const { t } = useTranslation('agenda');
  const { formatDayAndMonth } = useFormatters();
  const correction = useCorrectWatering(watering.id);
  const wateredOn = watering.completedOn ?? watering.dueOn;
  const saveDate = (date: string | null) => correction.mutate(date, { onSuccess: onClose });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('log.saved', { date: formatDayAndMonth(wateredOn) })}
      onClose={onClose}
    >
      <ErrorNotice error={correction.error} />
      <PastDateButton
        icon="calendar-outline"
        label={t('log.changeDate')}
        initialDate={wateredOn}
        today={today}
        isDisabled={correction.isPending}
        onPick={saveDate}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('log.remove')}
        isDisabled={correction.isPending}
        onPress={() => saveDate(null)}
      />
    </Sheet>
  );
}
