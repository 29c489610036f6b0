import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Page, Sprite, StepHeader } from '../../components';
import {
  ONBOARDING_STEPS,
  type OnboardingRouteParams,
  type OnboardingStep,
} from './onboarding-form';
import { styles } from './styles/StepPage.styles';

export type StepProps = NativeStackScreenProps<OnboardingRouteParams>;

interface StepPageProps {
  step: OnboardingStep;
  image?: number;
  title: string;
  message: string;
  footer: ReactNode;
  onBack(): void;
  children: ReactNode;
}

export function StepPage({ step, image, title, message, footer, onBack, children }: StepPageProps) {
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;

  return (
    <Page
      header={
        <StepHeader stepNumber={stepNumber} stepCount={ONBOARDING_STEPS.length} onBack={onBack} />
      }
      footer={footer}
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title" color="primary" style={styles.title}>
          {title}
        </AppText>
        {image !== undefined && <Sprite source={image} size={72} />}
      </View>
      <AppText color="secondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Page>
  );
}
