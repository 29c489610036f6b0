import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../components';
import { spotImages } from '../../constants/art';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SignOutDialog } from '../../components/settings/SignOutDialog';
import type { OnboardingValues } from './onboarding-form';
import { StepPage, type StepProps } from './StepPage';

export function NameStep({ navigation }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { control, trigger } = useFormContext<OnboardingValues>();
  const signOutDialog = useDisclosure();

  async function submitStep() {
    if (await trigger('displayName', { shouldFocus: true })) navigation.navigate('Place');
  }

  return (
    <StepPage
      step="Name"
      image={spotImages.seedling}
      title={t('name.title')}
      message={t('name.message')}
      footer={<Button label={t('next')} onPress={submitStep} />}
      onBack={signOutDialog.open}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('name.label')}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={submitStep}
      />
      <SignOutDialog isVisible={signOutDialog.isOpen} onClose={signOutDialog.close} />
    </StepPage>
  );
}
