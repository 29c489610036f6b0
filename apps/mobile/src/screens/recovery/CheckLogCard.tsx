import type { Diagnosis } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CachedPhoto, Card, Tag } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { listSeverityRecords, SEVERITY_TONES } from '../../utils/severity-history';
import { styles } from './styles/CheckLogCard.styles';

export function CheckLogCard({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation(['recovery', 'scan']);
  const { formatDate } = useFormatters();

  return (
    <Card title={t('checks')}>
      {listSeverityRecords(diagnosis).map(({ id, date, severity, photo, note }) => (
        <View key={id} style={styles.row}>
          <CachedPhoto
            photo={photo}
            size="thumbnail"
            label={t('scan:photo')}
            style={styles.photo}
          />
          <View accessible style={styles.texts}>
            <AppText variant="bodyStrong">{formatDate(date)}</AppText>
            <Tag
              tone={SEVERITY_TONES[severity]}
              label={`${severity} · ${t(`severity.names.${severity}`)}`}
            />
            {note !== null && (
              <AppText variant="caption" color="secondary">
                {note}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}
