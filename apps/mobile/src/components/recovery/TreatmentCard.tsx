import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, NumberedSteps } from '..';
import { styles } from './styles/TreatmentCard.styles';

export function TreatmentCard({ steps }: { steps: string[] }) {
  const { t } = useTranslation('recovery');

  return (
    <Card title={t('treatment.title')}>
      <TreatmentSteps steps={steps} />
    </Card>
  );
}

export function TreatmentSteps({ steps }: { steps: string[] }) {
  const { t } = useTranslation('recovery');

  return (
    <View style={styles.steps}>
      <AppText variant="label" color="secondary">
        {t('treatment.order')}
      </AppText>
      <NumberedSteps steps={steps} />
    </View>
  );
}
