import { addDays, DEFAULT_WATERING_WEEKDAYS, WEEKDAYS, type Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { styles as chipStyles } from '../../components/styles/ChipGroup.styles';
import { useUpdateGarden } from '../../hooks/queries/gardens';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/WateringDaysRow.styles';

const ANY_SUNDAY = '2023-12-31';

export function WateringDaysRow({ garden }: { garden: Garden }) {
  const { t } = useTranslation('soil');
  const { formatWeekday, formatWeekdayInitial } = useFormatters();
  const { mutate: updateGarden, isPending, variables } = useUpdateGarden(garden.id);
  // A garden that 0.2.0 cached has no weekdays.
  const { wateringWeekdays = DEFAULT_WATERING_WEEKDAYS } = isPending ? variables : garden;

  function toggleWeekday(weekday: number) {
    const weekdays = WEEKDAYS.filter((day) => wateringWeekdays.includes(day) !== (day === weekday));
    updateGarden({ wateringWeekdays: weekdays });
  }

  return (
    <View style={styles.row}>
      <AppText>{t('settings.days')}</AppText>
      <View role="group" aria-label={t('settings.days')} style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const date = addDays(ANY_SUNDAY, weekday);
          const isSelected = wateringWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(date)}
              aria-checked={isSelected}
              disabled={isSelected && wateringWeekdays.length === 1}
              onPress={() => toggleWeekday(weekday)}
              style={[chipStyles.chip, styles.day, isSelected && chipStyles.selectedChip]}
            >
              <AppText variant="captionStrong" color={isSelected ? 'inverse' : 'icon'}>
                {formatWeekdayInitial(date)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="secondary">
        {t('settings.daysHint')}
      </AppText>
    </View>
  );
}
