import type { Diagnosis } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Notice, Tag } from '..';
import { useFormatters } from '../../hooks/useFormatters';
import { useGardenToday } from '../../hooks/useGardenToday';
import { styles } from './styles/DiagnosisStatus.styles';

const STATE_TONES = { open: 'danger', recovering: 'care', resolved: 'leaf' } as const;

interface DiagnosisStatusProps {
  diagnosis: Diagnosis;
  /** Whether the diagnosis is unresolved and its plant is living. */
  isActive: boolean;
}

/** The state and the next date of a diagnosis, with a warning while it is worsening. */
export function DiagnosisStatus({ diagnosis, isActive }: DiagnosisStatusProps) {
  const { t } = useTranslation('recovery');
  const { formatDate, formatDayAndMonth } = useFormatters();
  const today = useGardenToday();
  const { isWorsening, diagnosedOn, followUpOn, resolvedOn } = diagnosis;
  const state = isWorsening ? 'open' : diagnosis.state;

  function describeDate(): string {
    if (!isActive) return formatDate(resolvedOn ?? diagnosedOn);
    if (followUpOn <= today) return t('recheck.due');
    return t('recheck.dueOn', { date: formatDayAndMonth(followUpOn) });
  }

  return (
    <>
      <View style={styles.row}>
        <Tag tone={STATE_TONES[state]} label={t(`states.${state}`)} />
        <AppText variant="caption" color="secondary">
          {describeDate()}
        </AppText>
      </View>
      {isActive && isWorsening && (
        <Notice tone="danger" title={t('trends.worse')} message={t('worseAdvice')} />
      )}
    </>
  );
}
