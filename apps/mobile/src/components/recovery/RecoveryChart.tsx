import { SEVERITIES, type Diagnosis, type Severity } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { AppText } from '..';
import { colors, tones, typography } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { listSeverityRecords, positionRecords, SEVERITY_TONES } from '../../utils/severity-history';
import { styles } from './styles/RecoveryChart.styles';

const PLOT_HEIGHT = 190;
const AXIS_WIDTH = 20;
const PLOT_INSET = 14;
const DOT_RADIUS = 7;
const ROW_HEIGHT = (PLOT_HEIGHT - 2 * PLOT_INSET) / (SEVERITIES.length - 1);

function getSeverityY(severity: Severity): number {
  return PLOT_HEIGHT - PLOT_INSET - (severity - 1) * ROW_HEIGHT;
}

export function RecoveryChart({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation('recovery');
  const { formatDayAndMonth } = useFormatters();
  const { width, onLayout } = useLayoutWidth();
  const lastCheck = diagnosis.checks.at(-1);

  const plotWidth = width - AXIS_WIDTH - 2 * PLOT_INSET;
  const points = positionRecords(listSeverityRecords(diagnosis)).map((record) => ({
    ...record,
    x: AXIS_WIDTH + PLOT_INSET + record.position * plotWidth,
    y: getSeverityY(record.severity),
  }));
  const pointDescriptions = points.map(({ date, severity }) =>
    t('chart.point', { date: formatDayAndMonth(date), severity }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[t('chart.title'), ...pointDescriptions].join('. ')}
      onLayout={onLayout}
      style={styles.chart}
    >
      <AppText variant="label" color="secondary">
        {t('chart.title')}
      </AppText>
      <Svg width={width} height={PLOT_HEIGHT}>
        {SEVERITIES.map((severity) => (
          <G key={severity} transform={`translate(0, ${getSeverityY(severity)})`}>
            <SvgText
              y={typography.label.fontSize / 2}
              fontFamily={typography.label.fontFamily}
              fontSize={typography.label.fontSize}
              fill={colors.secondary}
            >
              {severity}
            </SvgText>
            <Line x1={AXIS_WIDTH} x2={width} stroke={colors.disabled} strokeDasharray="4 4" />
          </G>
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.grass}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {points.map(({ id, x, y, severity }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={DOT_RADIUS}
            fill={colors[tones[SEVERITY_TONES[severity]].icon]}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <View style={[styles.dates, { paddingLeft: AXIS_WIDTH }]}>
        <AppText variant="label" color="secondary">
          {formatDayAndMonth(diagnosis.diagnosedOn)}
        </AppText>
        {lastCheck && (
          <AppText variant="label" color="secondary">
            {formatDayAndMonth(lastCheck.checkedOn)}
          </AppText>
        )}
      </View>
    </View>
  );
}
