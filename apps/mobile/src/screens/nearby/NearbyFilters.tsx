import {
  LISTING_DIRECTIONS,
  LISTING_TYPES,
  NEARBY_RADII_KM,
  type NearbyFilter,
} from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  ChipGroup,
  Icon,
  OptionSheet,
  Touchable,
  type IconName,
  type SelectionProps,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';
import { styles } from './styles/NearbyList.styles';

interface NearbyFiltersProps {
  filter: NearbyFilter;
  onChange(changes: Partial<NearbyFilter>): void;
}

export function NearbyFilters({ filter, onChange }: NearbyFiltersProps) {
  const { t } = useTranslation('nearby');
  const { formatDistance } = useUnitFormatters();

  return (
    <View>
      <View style={styles.fullBleed}>
        <ChipGroup
          isScrollable
          label={t('filters.type')}
          options={[undefined, ...LISTING_TYPES].map((value) => ({
            value,
            label: t(`filters.${value ?? 'allTypes'}`),
          }))}
          value={filter.type}
          onChange={(type) => onChange({ type })}
        />
      </View>
      <View style={styles.dropdowns}>
        <Dropdown
          icon="location-outline"
          label={t('filters.radius')}
          options={NEARBY_RADII_KM.map((value) => ({
            value,
            label: t('within', { distance: formatDistance(value) }),
          }))}
          value={filter.radiusKm}
          onChange={(radiusKm) => onChange({ radiusKm })}
        />
        <Dropdown
          icon="swap-horizontal"
          label={t('filters.direction')}
          options={[undefined, ...LISTING_DIRECTIONS].map((value) => ({
            value,
            label: t(`directions.${value ?? 'all'}`),
          }))}
          value={filter.direction}
          onChange={(direction) => onChange({ direction })}
        />
      </View>
    </View>
  );
}

function Dropdown<Value>({ icon, ...selection }: SelectionProps<Value> & { icon: IconName }) {
  const sheet = useDisclosure();
  const selectedOption = selection.options.find((option) => option.value === selection.value);

  return (
    <>
      <Touchable aria-expanded={sheet.isOpen} onPress={sheet.open} style={styles.dropdown}>
        <Icon name={icon} size={18} color="primary" />
        <AppText variant="captionStrong" color="primary" style={styles.label}>
          {selectedOption?.label}
        </AppText>
        <Icon name="chevron-down" size={14} color="primary" />
      </Touchable>
      <OptionSheet {...selection} isVisible={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
