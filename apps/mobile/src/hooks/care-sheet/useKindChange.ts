import { useTranslation } from 'react-i18next';
import { showToast } from '../../utils/toasts';
import { useUpdatePlant } from '../queries/plants';

/** Returns a function that moves the plant to the care sheet of a kind. */
export function useKindChange(plantId: string) {
  const { t } = useTranslation('care');
  const updatePlant = useUpdatePlant(plantId);

  return (speciesName: string) =>
    updatePlant.mutate({ speciesName }, { onSuccess: () => showToast(t('kinds.saved')) });
}
