import type { Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup, SwitchRow } from '../../components';
import { useOwnGarden, useUpdateGarden } from '../../hooks/queries/gardens';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { WateringDaysRow } from './WateringDaysRow';

export function WateringSection() {
  const { t } = useTranslation(['soil', 'holiday']);
  const navigation = useAppNavigation();
  const { data: garden } = useOwnGarden();

  return (
    <RowGroup icon="water-outline" title={t('settings.title')}>
      {garden && <WateringDaysRow garden={garden} />}
      {garden && <SoilAwareWateringRow garden={garden} />}
      <LinkRow label={t('holiday:title')} onPress={() => navigation.navigate('Holiday')} />
    </RowGroup>
  );
}

function SoilAwareWateringRow({ garden }: { garden: Garden }) {
  const { t } = useTranslation('soil');
  const { mutate: updateGarden, isPending, variables } = useUpdateGarden(garden.id);
  const { soilAwareWatering } = isPending ? { ...garden, ...variables } : garden;

  return (
    <SwitchRow
      label={t('settings.switch')}
      hint={t('settings.hint')}
      value={soilAwareWatering}
      onChange={(value) => updateGarden({ soilAwareWatering: value })}
    />
  );
}
