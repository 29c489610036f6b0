import { LIGHT_LEVELS, listWindowMonths, type SpeciesFilter } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { styles as chipStyles } from '../../components/styles/ChipGroup.styles';
import { useFormatters } from '../../hooks/useFormatters';
import { OptionChip, ToggleChip } from './FilterChips';
import { styles } from './styles/Library.styles';

const MONTHS = listWindowMonths([{ from: 1, to: 12 }]);

interface SpeciesFilterBarProps {
  filter: SpeciesFilter;
  onChange(filter: SpeciesFilter): void;
}

export function SpeciesFilterBar({ filter, onChange }: SpeciesFilterBarProps) {
  const { t } = useTranslation(['library', 'care', 'plants']);
  const { formatMonth } = useFormatters();
  const updateFilter = (changes: SpeciesFilter) => onChange({ ...filter, ...changes });

  return (
    <View style={styles.chipBar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[chipStyles.group, chipStyles.inset]}
      >
        <OptionChip
          label={t('place')}
          options={
            [
              { value: 'indoor', label: t('plants:exposures.indoor.label') },
              { value: 'outdoor', label: t('plants:exposures.open.label') },
            ] as const
          }
          value={filter.place}
          onChange={(place) => updateFilter({ place })}
        />
        <OptionChip
          label={t('care:light')}
          options={LIGHT_LEVELS.map((value) => ({ value, label: t(`care:lightLevels.${value}`) }))}
          value={filter.light}
          onChange={(light) => updateFilter({ light })}
        />
        <ToggleChip
          label={t('care:hardy')}
          isOn={filter.winter === 'hardy'}
          onChange={(isOn) => updateFilter({ winter: isOn ? 'hardy' : undefined })}
        />
        <ToggleChip
          label={t('petSafe')}
          isOn={filter.pets === 'safe'}
          onChange={(isOn) => updateFilter({ pets: isOn ? 'safe' : undefined })}
        />
        <OptionChip
          label={t('care:topics.bloom')}
          options={MONTHS.map((value) => ({ value, label: formatMonth(value) }))}
          value={filter.bloomMonth}
          onChange={(bloomMonth) => updateFilter({ bloomMonth })}
        />
      </ScrollView>
    </View>
  );
}
