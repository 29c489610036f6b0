import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, OptionList } from '../../components';
import { useGardenOptions } from '../../hooks/garden-setup/useGardenOptions';
import type { OnboardingValues } from './onboarding-form';
import { StepPage, type StepProps } from './StepPage';

export function SoilStep({ navigation }: StepProps) {
  const { t } = useTranslation(['onboarding', 'garden']);
  const { field } = useController<OnboardingValues, 'soilType'>({ name: 'soilType' });
  const { soilOptions } = useGardenOptions();

  return (
    <StepPage
      step="Soil"
      title={t('soil.title')}
      message={t('soil.message')}
      footer={
        <Button
          label={t('next')}
          isDisabled={!field.value}
          onPress={() => navigation.navigate('Garden')}
        />
      }
      onBack={navigation.goBack}
    >
      <OptionList
        label={t('garden:soil')}
        options={soilOptions}
        value={field.value}
        onChange={field.onChange}
      />
    </StepPage>
  );
}
