import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useOwnGarden } from '../queries/gardens';

type RulePlant = Pick<Plant, 'exposure' | 'isInGround' | 'isEstablishedInGround'>;

/** When a plant without a typed interval is watered. Null if its interval decides, and not its soil. */
export function useSoilRuleText(plant: RulePlant): string | null {
  const { t } = useTranslation('soil');
  const isSoilAware = useOwnGarden().data?.soilAwareWatering ?? true;
  if (!isSoilAware || plant.exposure !== 'open' || !plant.isInGround) return null;
  return plant.isEstablishedInGround ? t('interval.drought') : t('interval.soil');
}
