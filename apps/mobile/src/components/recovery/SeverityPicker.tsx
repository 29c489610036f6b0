import { SEVERITIES, type Severity } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Touchable } from '..';
import { colors, tones } from '../../constants/theme';
import { SEVERITY_TONES } from '../../utils/severity-history';
import { styles } from './styles/SeverityPicker.styles';

interface SeverityPickerProps {
  value: Severity;
  onChange(value: Severity): void;
}

export function SeverityPicker({ value, onChange }: SeverityPickerProps) {
  const { t } = useTranslation('recovery');

  return (
    <Card title={t('severity.title')}>
      <AppText variant="caption" color="secondary">
        {t('severity.hint')}
      </AppText>
      <View role="radiogroup" aria-label={t('severity.title')} style={styles.scale}>
        {SEVERITIES.map((severity) => {
          const isSelected = severity === value;
          const { text, background } = tones[SEVERITY_TONES[severity]];
          return (
            <Touchable
              key={severity}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${severity}, ${t(`severity.names.${severity}`)}`}
              accessibilityHint={t(`severity.descriptions.${severity}`)}
              onPress={() => onChange(severity)}
              style={[styles.level, { backgroundColor: colors[isSelected ? text : background] }]}
            >
              <AppText variant="heading" color={isSelected ? 'inverse' : text}>
                {severity}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View>
        <AppText variant="bodyStrong" color={tones[SEVERITY_TONES[value]].text}>
          {t(`severity.names.${value}`)}
        </AppText>
        <AppText variant="caption">{t(`severity.descriptions.${value}`)}</AppText>
      </View>
    </Card>
  );
}
