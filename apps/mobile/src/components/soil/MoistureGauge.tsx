import type { MoistureEstimate } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Tag } from '..';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/MoistureGauge.styles';
import { useStillMoistText } from '../../hooks/soil/useStillMoistText';

export function MoistureGauge({ estimate, today }: { estimate: MoistureEstimate; today: string }) {
  const { t } = useTranslation('soil');
  const { formatPercent } = useFormatters();
  const stillMoistText = useStillMoistText(estimate.moistUntil, today);
  const percent = Math.round(estimate.moisture * 100);

  return (
    <>
      <View style={styles.row}>
        <AppText variant="display" color={stillMoistText ? 'waterText' : 'care'}>
          {formatPercent(estimate.moisture)}
        </AppText>
        <View>
          <Tag tone="neutral" label={t('gauge.estimate')} />
        </View>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('gauge.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.gauge}
      >
        <View style={styles.track}>
          <View
            style={[styles.fill, !stillMoistText && styles.dryFill, { width: `${percent}%` }]}
          />
        </View>
        <View style={[styles.threshold, { left: `${estimate.wateringThreshold * 100}%` }]} />
        <View style={styles.row}>
          <AppText variant="label" color="secondary">
            {t('gauge.dry')}
          </AppText>
          <AppText variant="label" color="secondary">
            {t('gauge.wet')}
          </AppText>
        </View>
      </View>
      <AppText variant="bodyStrong">{stillMoistText ?? t('gauge.needsWater')}</AppText>
      <AppText variant="caption" color="secondary">
        {t('gauge.explanation')}
      </AppText>
    </>
  );
}
