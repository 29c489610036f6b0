import type { Home } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { PlantSprite, SpeechBox, Sprite, Touchable } from '../../components';
import { spotImages } from '../../constants/art';
import { useTasks } from '../../hooks/queries/agenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { getPlantMood, indicatesThirst } from '../../utils/plant-mood';
import { styles } from './styles/Meadow.styles';

const GRID_WIDTH = 195;
const GRID_HEIGHT = 150;

/** Pot bases and sprite sizes in the meadow image's grid, in the order in which they fill. */
const SLOTS = [
  { x: 97, y: 142, size: 52 },
  { x: 50, y: 140, size: 52 },
  { x: 145, y: 140, size: 52 },
  { x: 74, y: 100, size: 42 },
  { x: 121, y: 100, size: 42 },
  { x: 26, y: 103, size: 42 },
  { x: 169, y: 103, size: 42 },
];

export function Meadow({ plants }: Pick<Home, 'plants'>) {
  const { t } = useTranslation(['home', 'plants']);
  const navigation = useAppNavigation();
  const scale = useWindowDimensions().width / GRID_WIDTH;
  const today = useGardenToday();
  const { data: tasks } = useTasks();
  const thirstyPlantIds = tasks
    ?.filter((task) => indicatesThirst(task, today))
    .map((task) => task.plantId);

  if (plants.length === 0) {
    return (
      <View style={styles.greeting}>
        <SpeechBox text={t('greeting')} />
        <Sprite source={spotImages.seedling} size={96} />
      </View>
    );
  }

  return SLOTS.map(({ x, y, size }, index) => {
    const plant = plants[index];
    if (!plant) return null;

    const isThirsty = thirstyPlantIds?.includes(plant.id) ?? plant.isThirsty;
    const mood = getPlantMood(plant, isThirsty);
    const position = { left: (x - size / 2) * scale, bottom: (GRID_HEIGHT - y) * scale, zIndex: y };
    return (
      <Touchable
        key={plant.id}
        aria-label={`${plant.commonName}, ${t(`plants:moods.${mood}`)}`}
        onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
        style={[styles.plant, position]}
      >
        <PlantSprite plant={plant} mood={mood} size={size * scale} />
      </Touchable>
    );
  });
}
