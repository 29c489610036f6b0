import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { spotImages } from '../../constants/art';
import { PlacePicker } from '../../components/garden-setup/PlacePicker';
import type { OnboardingValues } from './onboarding-form';
import { StepPage, type StepProps } from './StepPage';

export function PlaceStep({ navigation }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { field } = useController<OnboardingValues, 'place'>({ name: 'place' });

  return (
    <StepPage
      step="Place"
      image={spotImages.signpost}
      title={t('place.title')}
      message={t('place.message')}
      footer={
        <Button
          label={t('next')}
          isDisabled={!field.value}
          onPress={() => navigation.navigate('Soil')}
        />
      }
      onBack={navigation.goBack}
    >
      <PlacePicker value={field.value} onChange={field.onChange} />
    </StepPage>
  );
}
