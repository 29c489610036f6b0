import type { CarePlanEntry } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Header, LinkRow, Page, QueryView } from '../../components';
import { usePlant } from '../../hooks/queries/plants';
import { useCarePlan, useUpdateCarePlan } from '../../hooks/queries/seasonal-care';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { KindSwitch } from './KindSwitch';
import { MonthsRow } from './MonthsRow';

export function PlantTasksScreen({ route }: StaticScreenProps<{ plantId: string }>) {
  const { plantId } = route.params;
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const { data: plant } = usePlant(plantId);
  const planQuery = useCarePlan(plantId);

  return (
    <Page header={<Header title={t('plan.title')} onBack={navigation.goBack} />}>
      {plant && (
        <AppText role="heading" variant="heading">
          {plant.commonName}
        </AppText>
      )}
      <QueryView query={planQuery}>
        {({ entries }) =>
          entries.map((entry) => <PlanEntry key={entry.kind} plantId={plantId} entry={entry} />)
        }
      </QueryView>
    </Page>
  );
}

function PlanEntry({ plantId, entry }: { plantId: string; entry: CarePlanEntry }) {
  const { kind, isEnabledInGarden, months, skippedUntil } = entry;
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const { formatDayAndMonth } = useFormatters();
  const { mutate: updatePlan, isPending, variables } = useUpdateCarePlan(plantId);
  const isOn =
    isEnabledInGarden && ((isPending ? variables.isEnabled : undefined) ?? entry.isEnabled);

  return (
    <KindSwitch
      kind={kind}
      value={isOn}
      isDisabled={!isEnabledInGarden}
      onChange={(isEnabled) => updatePlan({ kind, isEnabled })}
    >
      {!isEnabledInGarden && (
        <LinkRow label={t('plan.offInGarden')} onPress={() => navigation.navigate('GardenTasks')} />
      )}
      {isOn && months && <MonthsRow plantId={plantId} entry={entry} />}
      {isOn && skippedUntil && (
        <LinkRow
          label={t('plan.skippedUntil', { date: formatDayAndMonth(skippedUntil) })}
          value={t('plan.resume')}
          icon="arrow-undo-outline"
          isLoading={isPending}
          onPress={() => updatePlan({ kind, skippedUntil: null })}
        />
      )}
    </KindSwitch>
  );
}
