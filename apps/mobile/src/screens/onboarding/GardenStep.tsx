import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, OptionList, TextField } from '../../components';
import { spotImages } from '../../constants/art';
import { useCompleteOnboarding } from '../../hooks/queries/gardens';
import { useGardenOptions } from '../../hooks/garden-setup/useGardenOptions';
import type { OnboardingValues } from './onboarding-form';
import { StepPage, type StepProps } from './StepPage';

export function GardenStep({ navigation }: StepProps) {
  const { t } = useTranslation(['onboarding', 'garden']);
  const { control, handleSubmit } = useFormContext<OnboardingValues>();
  const { field: visibility } = useController({ control, name: 'visibility' });
  const { visibilityOptions } = useGardenOptions();
  const completeOnboarding = useCompleteOnboarding();

  const submitForm = handleSubmit(({ place, ...values }) =>
    completeOnboarding.mutate({ ...values, lat: place.lat, lng: place.lng }),
  );

  return (
    <StepPage
      step="Garden"
      image={spotImages.wateringCan}
      title={t('garden.title')}
      message={t('garden.message')}
      footer={
        <Button
          label={t('garden.submit')}
          isLoading={completeOnboarding.isPending}
          onPress={submitForm}
        />
      }
      onBack={navigation.goBack}
    >
      <TextField
        control={control}
        name="name"
        label={t('garden:name')}
        placeholder={t('garden.namePlaceholder')}
        enterKeyHint="done"
      />
      <Field label={t('garden.visibility')}>
        <OptionList
          label={t('garden.visibility')}
          options={visibilityOptions}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      </Field>
    </StepPage>
  );
}
