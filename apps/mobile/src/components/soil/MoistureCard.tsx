import type { SoilMoisture } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, QueryView, Skeleton } from '..';
import { useUpdatePlant } from '../../hooks/queries/plants';
import { useSoilMoisture } from '../../hooks/queries/soil';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MoistureGauge } from './MoistureGauge';

/** For a living plant whose exposure is `open`. Offline, the estimate would miss queued waterings. */
export function MoistureCard({ plantId, today }: { plantId: string; today: string }) {
  const { t } = useTranslation('soil');
  const isOnline = useIsOnline();
  const query = useSoilMoisture(plantId);
  const updatePlant = useUpdatePlant(plantId);
  if (!isOnline) return null;

  function renderMoisture(moisture: SoilMoisture) {
    switch (moisture.status) {
      case 'estimated':
        return <MoistureGauge estimate={moisture} today={today} />;
      case 'weatherUnavailable':
        return <AppText color="secondary">{t('gauge.weatherUnavailable')}</AppText>;
      case 'notInOpenGround':
        return (
          <>
            <AppText color="secondary">{t('gauge.potted')}</AppText>
            <Button
              variant="outline"
              label={t('gauge.setInGround')}
              isLoading={updatePlant.isPending}
              onPress={() => updatePlant.mutate({ isInGround: true })}
            />
          </>
        );
    }
  }

  return (
    <Card title={t('gauge.title')}>
      <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
        {renderMoisture}
      </QueryView>
    </Card>
  );
}
