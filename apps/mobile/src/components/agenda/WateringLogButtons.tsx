import { addDays, type PlantSummary } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '..';
import { useLogWaterings } from '../../hooks/queries/agenda';
import { usePlants } from '../../hooks/queries/plants';
import { useFormatters } from '../../hooks/useFormatters';
import { isLiving } from '../../utils/plant-mood';
import { showToast } from '../../utils/toasts';
import { PastDateButton } from './PastDateButton';

interface WateringLogButtonsProps {
  plant: PlantSummary;
  today: string;
  onLogged?(): void;
}

/** Logs a watering on an earlier day, for the plant or for its whole zone. */
export function WateringLogButtons({ plant, today, onLogged }: WateringLogButtonsProps) {
  const { t } = useTranslation('agenda');
  const { formatDayAndMonth } = useFormatters();
  const logging = useLogWaterings();
  const { data: plants = [] } = usePlants();
  const zonePlantIds = plants
    .filter(({ zone, status }) => zone !== null && zone === plant.zone && isLiving(status))
    .map(({ id }) => id);
  const buttonProps = {
    variant: 'plain',
    today,
    initialDate: addDays(today, -1),
    isDisabled: logging.isPending,
  } as const;

  function logWaterings(plantIds: string[], wateredOn: string) {
    function confirmLogging() {
      onLogged?.();
      showToast(t('log.saved', { date: formatDayAndMonth(wateredOn) }));
    }
    logging.mutate({ plantIds, wateredOn }, { onSuccess: confirmLogging });
  }

  return (
    <View>
      <ErrorNotice error={logging.error} />
      <PastDateButton
        {...buttonProps}
        icon="water-outline"
        label={t('log.plant')}
        onPick={(date) => logWaterings([plant.id], date)}
      />
      {zonePlantIds.length > 1 && (
        <PastDateButton
          {...buttonProps}
          icon="location-outline"
          label={t('log.zone')}
          onPick={(date) => logWaterings(zonePlantIds, date)}
        />
      )}
    </View>
  );
}
