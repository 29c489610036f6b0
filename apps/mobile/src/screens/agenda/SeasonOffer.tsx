import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, LinkRow, PlantSprite, Sheet } from '../../components';
import { spotImages } from '../../constants/art';
import { useApplySeasonalIntervals, useSeasonalIntervals } from '../../hooks/queries/agenda';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../utils/toasts';
import { OfferCard } from '../../components/agenda/OfferCard';
import { styles } from '../../components/agenda/styles/OfferCard.styles';

/** Offers the new season's watering intervals, or renders `fallback` when there are none. */
export function SeasonOffer({ fallback }: { fallback: ReactNode }) {
  const { t } = useTranslation('agenda');
  const changes = useSeasonalIntervals().data?.changes ?? [];
  const applyIntervals = useApplySeasonalIntervals();
  const sheet = useDisclosure();
  if (changes.length === 0) return fallback;

  function acceptIntervals() {
    const plantIds = changes.map(({ plant }) => plant.id);
    applyIntervals.mutate(plantIds, { onSuccess: () => showToast(t('season.applied')) });
  }

  return (
    <OfferCard
      image={spotImages.wateringCan}
      title={t('season.title')}
      message={t('season.message', { count: changes.length })}
      acceptLabel={t('season.accept')}
      declineLabel={t('season.decline')}
      isSaving={applyIntervals.isPending}
      onAccept={acceptIntervals}
      onDecline={() => applyIntervals.mutate([])}
    >
      <LinkRow label={t('season.review')} onPress={sheet.open} />
      <Sheet isVisible={sheet.isOpen} title={t('season.review')} onClose={sheet.close}>
        {changes.map(({ plant, suggestedDays }) => (
          <View key={plant.id} style={styles.row}>
            <PlantSprite plant={plant} size={48} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{plant.commonName}</AppText>
              <AppText variant="caption" color="secondary">
                {t('season.change', { count: suggestedDays, currentDays: plant.wateringEveryDays })}
              </AppText>
            </View>
          </View>
        ))}
      </Sheet>
    </OfferCard>
  );
}
