import { GARDEN_KINDS } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Card, FactRow, Header, Page, QueryView } from '../../components';
import { iconImages } from '../../constants/art';
import { usePlants } from '../../hooks/queries/plants';
import {
  useFrostDates,
  useGardenCareSettings,
  useUpdateGardenCareSettings,
} from '../../hooks/queries/seasonal-care';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useGardenToday } from '../../hooks/useGardenToday';
import { KindSwitch } from './KindSwitch';

const INDOOR_KINDS = ['feed', 'prune', 'harvest', 'repot'] as const;
const FROST_DATE_NAMES = ['lastFrost', 'firstFrost'] as const;

export function GardenTasksScreen() {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const settingsQuery = useGardenCareSettings();
  const { mutate: updateSettings, isPending, variables } = useUpdateGardenCareSettings();
  const hasOutdoorPlants = usePlants().data?.some((plant) => plant.exposure !== 'indoor');

  return (
    <Page header={<Header title={t('plan.title')} onBack={navigation.goBack} />}>
      <QueryView query={settingsQuery}>
        {({ disabledKinds }) => (
          <>
            <AppText color="secondary">{t('plan.gardenHint')}</AppText>
            {(hasOutdoorPlants ? GARDEN_KINDS : INDOOR_KINDS).map((kind) => (
              <KindSwitch
                key={kind}
                kind={kind}
                value={
                  isPending && variables.kind === kind
                    ? variables.isEnabled
                    : !disabledKinds.includes(kind)
                }
                onChange={(isEnabled) => updateSettings({ kind, isEnabled })}
              />
            ))}
            {hasOutdoorPlants && <FrostDatesCard />}
          </>
        )}
      </QueryView>
    </Page>
  );
}

function FrostDatesCard() {
  const { t } = useTranslation('agenda');
  const { formatDayAndMonth } = useFormatters();
  const year = useGardenToday().slice(0, 4);
  const { data: frostDates } = useFrostDates();
  if (!frostDates?.lastFrost) return null;

  return (
    <Card title={t('plan.frostDates')}>
      {FROST_DATE_NAMES.map((name) => (
        <FactRow
          key={name}
          image={name === 'lastFrost' ? iconImages.sun : iconImages.snowflake}
          tone={name === 'lastFrost' ? 'care' : 'water'}
          label={t(`plan.${name}`)}
          value={formatDayAndMonth(`${year}-${frostDates[name]}`)}
        />
      ))}
    </Card>
  );
}
