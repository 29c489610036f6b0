import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { ListItem, Sprite } from '..';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function PlantTasksRow({ plant }: { plant: Plant }) {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();

  return (
    <ListItem
      title={t('plan.title')}
      // A plant that an earlier release stored has no stage.
      subtitle={plant.lifeStage && t(`stages.${plant.lifeStage}`)}
      leading={<Sprite source={spotImages.calendar} size={48} />}
      onPress={() => navigation.navigate('PlantTasks', { plantId: plant.id })}
    />
  );
}
