import { useTranslation } from 'react-i18next';
import { Card, FactRow, QueryView, Skeleton } from '..';
import { iconImages } from '../../constants/art';
import { useWateringSavings } from '../../hooks/queries/soil';

export function SavingsCard() {
  const { t } = useTranslation('soil');
  const query = useWateringSavings();

  return (
    <Card>
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
        {({ savedWateringCount }) => (
          <FactRow
            image={iconImages.drop}
            tone="water"
            label={t('gauge.title')}
            value={t('savings.count', { count: savedWateringCount })}
            detail={t('savings.explanation')}
          />
        )}
      </QueryView>
    </Card>
  );
}
