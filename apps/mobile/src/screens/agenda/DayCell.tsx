import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDay } from '@plotling/contract';
import { AppText, Sprite, Touchable } from '../../components';
import { taskImages } from '../../constants/art';
import { MAX_CHROME_FONT_SCALE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/MonthGrid.styles';
import type { ForecastSummary } from './useForecastSummaries';

/** A cell takes the tint of its first marker. */
export const MARKERS = ['water', 'care', 'projected'] as const;
/** These show their own picture, in place of the weather's. */
export const PICTURED_TYPES = ['feed', 'repot'] as const;

interface DayCellProps {
  day: CalendarDay;
  forecast: ForecastSummary | null;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

function listMarkers({ taskTypes, repeatTypes, hasProjection }: CalendarDay) {
  const isPresent = {
    water: taskTypes.includes('water'),
    care: [...taskTypes, ...repeatTypes].some(
      (type) => !['water', ...PICTURED_TYPES].includes(type),
    ),
    projected: hasProjection,
  };
  return MARKERS.filter((marker) => isPresent[marker]);
}

export function DayCell({ day, forecast, isToday, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation('agenda');
  const { formatDayAndMonth } = useFormatters();
  const markers = listMarkers(day);
  const picturedTypes = PICTURED_TYPES.filter(
    (type) => day.taskTypes.includes(type) || day.repeatTypes.includes(type),
  );
  const picturedType = picturedTypes.at(-1);
  const image = picturedType ? taskImages[picturedType] : forecast?.image;
  const labelParts = [
    formatDayAndMonth(day.date),
    ...[...markers, ...picturedTypes].map((marker) => t(`calendar.markers.${marker}`)),
    forecast?.text,
  ];

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        markers[0] && styles[`${markers[0]}Cell`],
        isSelected && styles.selectedCell,
      ]}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <AppText
          variant="label"
          color={isToday ? 'inverse' : 'text'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {Number(day.date.slice(-2))}
        </AppText>
      </View>
      <View style={styles.symbols}>
        {image !== undefined && <Sprite source={image} size={16} />}
        {markers.length > 0 && (
          <View style={styles.markers}>
            {markers.map((marker) => (
              <View key={marker} style={[styles.marker, styles[`${marker}Marker`]]} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}
