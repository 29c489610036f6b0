import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { styles } from './styles/Header.styles';

interface StepHeaderProps {
  /** Counts from 1. */
  stepNumber: number;
  stepCount: number;
  onBack(): void;
}

export function StepHeader({ stepNumber, stepCount, onBack }: StepHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('steps.label', { stepNumber, stepCount })}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
      </View>
      <View aria-hidden style={styles.slot}>
        <AppText variant="label" color="secondary">
          {t('steps.counter', { stepNumber, stepCount })}
        </AppText>
      </View>
    </View>
  );
}
