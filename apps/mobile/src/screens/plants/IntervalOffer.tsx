import type { Species, UpdatePlantInput } from '@plotling/contract';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';

interface IntervalOfferProps {
  control: Control<UpdatePlantInput>;
  species: Species;
  onAccept(intervalDays: number): void;
}

/** Offers the care sheet's watering interval while the form has a different one. */
export function IntervalOffer({ control, species, onAccept }: IntervalOfferProps) {
  const { t } = useTranslation(['plants', 'care']);
  const currentDays = useWatch({ control, name: 'wateringEveryDays' });
  const suggestedDays = species.wateringDays[species.season];
  if (suggestedDays === currentDays) return null;

  return (
    <Notice
      tone="water"
      icon="water"
      message={t('care:summary.watering', { count: suggestedDays })}
    >
      <Button
        variant="outline"
        label={t('form.useInterval')}
        onPress={() => onAccept(suggestedDays)}
      />
    </Notice>
  );
}
