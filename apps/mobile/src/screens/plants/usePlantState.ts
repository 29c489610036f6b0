import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useCanWateringWait } from '../../hooks/queries/soil';
import { getPlantMood, isWateringDue, type PlantMood } from '../../utils/plant-mood';

const MOOD_TONES: Record<PlantMood, Tone> = {
  content: 'leaf',
  thirsty: 'water',
  sick: 'danger',
  recovering: 'care',
  dead: 'neutral',
};

/** The pot's face, with the label and tone of a tag that says the same in words. */
export function usePlantState(plant: Plant, today: string) {
  const { t } = useTranslation('plants');
  const canWateringWait = useCanWateringWait(plant.id, today);
  const mood = getPlantMood(plant, isWateringDue(plant, today) && !canWateringWait);
  const label = plant.status === 'removed' ? t('statuses.removed') : t(`moods.${mood}`);
  return { mood, label, tone: MOOD_TONES[mood], canWateringWait };
}
