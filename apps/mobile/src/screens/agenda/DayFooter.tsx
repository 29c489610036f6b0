import type { RepeatProjection } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Card, FactRow } from '../../components';
import { getTaskImage } from '../../constants/task-appearances';
import { usePlants } from '../../hooks/queries/plants';

interface DayFooterProps {
  hasTasks: boolean;
  projectedPlantIds: string[];
  repeats: RepeatProjection[];
}

/** What is expected on a day of the calendar, but is not a task yet. */
export function DayFooter({ hasTasks, projectedPlantIds, repeats }: DayFooterProps) {
  const { t } = useTranslation('agenda');
  const { data: plants = [] } = usePlants();

  function joinNames(plantIds: string[]): string {
    const idSet = new Set(plantIds);
    const names = plants.filter((plant) => idSet.has(plant.id)).map((plant) => plant.commonName);
    return [...new Set(names)].join(', ');
  }

  if (projectedPlantIds.length === 0 && repeats.length === 0) {
    return (
      !hasTasks && (
        <Card>
          <AppText color="secondary">{t('calendar.emptyDay')}</AppText>
        </Card>
      )
    );
  }

  return (
    <Card>
      {projectedPlantIds.length > 0 && (
        <FactRow
          image={getTaskImage('water')}
          tone="water"
          label={t('calendar.markers.projected')}
          value={joinNames(projectedPlantIds)}
          detail={t('calendar.projectionHint')}
        />
      )}
      {repeats.map(({ type, title, plantIds }) => (
        <FactRow
          key={`${type}/${title}`}
          image={getTaskImage(type)}
          tone="care"
          label={t(`taskTypes.${type}`)}
          value={title ?? joinNames(plantIds)}
        />
      ))}
    </Card>
  );
}
