import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ProgressBar } from '../../components';
import { useStorageUsage } from '../../hooks/queries/storage-usage';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/StorageUsageRow.styles';

const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

export function StorageUsageRow() {
  const { t } = useTranslation('account');
  const { formatNumber } = useFormatters();
  const { data: usage } = useStorageUsage();
  if (!usage) return null;

  const formatSize = (byteCount: number) =>
    byteCount < BYTES_PER_GB
      ? t('storage.megabytes', { size: formatNumber(byteCount / BYTES_PER_MB) })
      : t('storage.gigabytes', { size: formatNumber(byteCount / BYTES_PER_GB) });
  const { usedBytes, quotaBytes } = usage;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText>{t('storage.label')}</AppText>
        <AppText variant="captionStrong" color={usedBytes < quotaBytes ? 'secondary' : 'danger'}>
          {t('storage.usage', { used: formatSize(usedBytes), quota: formatSize(quotaBytes) })}
        </AppText>
      </View>
      <ProgressBar label={t('storage.label')} progress={Math.min(1, usedBytes / quotaBytes)} />
    </View>
  );
}
