import { countDaysBetween, type Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, FactRow, Tag } from '../../components';
import { iconImages } from '../../constants/art';
import { useIsWateringSkipped } from '../../hooks/queries/soil';
import { useSoilRuleText } from '../../hooks/soil/useSoilRuleText';
import { useFormatters } from '../../hooks/useFormatters';
import { isLiving } from '../../utils/plant-mood';
import { styles } from './styles/PlantSummaryCard.styles';
import { usePlantState } from './usePlantState';
import { formatCultivarName } from '../../utils/cultivar-name';

export function PlantSummaryCard({ plant, today }: { plant: Plant; today: string }) {
  const { t } = useTranslation(['plants', 'care', 'agenda', 'soil']);
  const { formatDate } = useFormatters();
  const { label, tone, canWateringWait } = usePlantState(plant, today);
  const isSkipped = useIsWateringSkipped(plant.id);
  const soilRuleText = useSoilRuleText(plant);

  function describeWateringRule(): string | undefined {
    const intervalText = t('care:interval', { count: plant.wateringEveryDays });
    if (plant.hasCustomInterval) return intervalText;
    if (plant.nextWateringOn || isSkipped) return soilRuleText ?? intervalText;
    return (plant.isEstablishedInGround && soilRuleText) || undefined;
  }

  function describeNextWatering(): string {
    if (!plant.nextWateringOn)
      return isSkipped ? t('detail.wateringSkipped') : t('soil:interval.none');
    if (canWateringWait) return t('detail.wateringCanWait');
    const dayCount = countDaysBetween(today, plant.nextWateringOn);
    if (dayCount < 0) return t('agenda:overdue', { count: -dayCount });
    return dayCount > 0 ? t('detail.wateringIn', { count: dayCount }) : t('detail.wateringDue');
  }

  return (
    <Card title={formatCultivarName(plant.scientificName ?? plant.speciesName, plant.variety)}>
      <View style={styles.tags}>
        <Tag tone={tone} label={label} />
        <Tag tone="neutral" label={t(`exposures.${plant.exposure}.label`)} />
        {plant.zone !== null && <Tag tone="neutral" icon="location-outline" label={plant.zone} />}
      </View>
      {isLiving(plant.status) && (
        <FactRow
          image={iconImages.drop}
          tone="water"
          label={t('care:watering')}
          value={describeNextWatering()}
          detail={describeWateringRule()}
        />
      )}
      {plant.plantedOn !== null && (
        <FactRow
          image={iconImages.note}
          tone="leaf"
          label={t('detail.plantedOn')}
          value={formatDate(plant.plantedOn)}
        />
      )}
      {!plant.hasCareSheet && (
        <AppText variant="caption" color="secondary">
          {t('detail.noCareSheet')}
        </AppText>
      )}
    </Card>
  );
}
