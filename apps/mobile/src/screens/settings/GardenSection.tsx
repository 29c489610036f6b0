import type { Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { LinkRow, OptionRow, QueryView, RowGroup, Skeleton } from '../../components';
import { useOwnGarden, useUpdateGarden } from '../../hooks/queries/gardens';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenOptions } from '../../hooks/garden-setup/useGardenOptions';
import { ShowOnMapRow } from '../../components/map/ShowOnMapRow';
import { VisibilityRow } from '../../components/garden-page/VisibilityRow';

export function GardenSection() {
  const gardenQuery = useOwnGarden();

  return (
    <QueryView query={gardenQuery} skeleton={<Skeleton rowCount={1} rowHeight={320} />}>
      {(garden) => <GardenRows savedGarden={garden} />}
    </QueryView>
  );
}

function GardenRows({ savedGarden }: { savedGarden: Garden }) {
  const { t } = useTranslation(['garden', 'agenda']);
  const navigation = useAppNavigation();
  const { soilOptions, climateZoneOptions } = useGardenOptions();
  const { mutate: updateGarden, isPending, variables } = useUpdateGarden(savedGarden.id);
  const garden = isPending ? { ...savedGarden, ...variables } : savedGarden;

  return (
    <RowGroup icon="leaf-outline" title={t('title')}>
      <LinkRow
        label={t('name')}
        value={garden.name}
        onPress={() => navigation.navigate('GardenName')}
      />
      <LinkRow
        label={t('place.title')}
        value={garden.townName}
        onPress={() => navigation.navigate('GardenPlace')}
      />
      <OptionRow
        label={t('soil')}
        options={soilOptions}
        value={garden.soilType}
        onChange={(soilType) => updateGarden({ soilType })}
      />
      <OptionRow
        label={t('climateZone')}
        options={climateZoneOptions}
        value={garden.climateZone}
        onChange={(climateZone) => updateGarden({ climateZone })}
      />
      <LinkRow label={t('agenda:plan.title')} onPress={() => navigation.navigate('GardenTasks')} />
      <VisibilityRow garden={garden} onChange={updateGarden} />
      <ShowOnMapRow garden={garden} onChange={(showOnMap) => updateGarden({ showOnMap })} />
    </RowGroup>
  );
}
