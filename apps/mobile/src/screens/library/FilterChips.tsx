import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Icon,
  OptionSheet,
  Touchable,
  type IconName,
  type SelectionProps,
} from '../../components';
import { styles as chipStyles } from '../../components/styles/ChipGroup.styles';
import { useDisclosure } from '../../hooks/useDisclosure';
import { styles } from './styles/Library.styles';

interface ToggleChipProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleChip({ label, isOn, onChange }: ToggleChipProps) {
  return (
    <FilterChip
      role="checkbox"
      aria-checked={isOn}
      text={label}
      isActive={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}

/** Shows `label` while no option is selected. */
export function OptionChip<Value>({ options, ...selection }: SelectionProps<Value | undefined>) {
  const { t } = useTranslation('plants');
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === selection.value)?.label;

  return (
    <>
      <FilterChip
        aria-label={`${selection.label}, ${selectedLabel ?? t('allZones')}`}
        text={selectedLabel ?? selection.label}
        icon="chevron-down"
        isActive={selectedLabel !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet
        {...selection}
        options={[{ value: undefined, label: t('allZones') }, ...options]}
        isVisible={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}

interface FilterChipProps extends ComponentProps<typeof Touchable> {
  text: string;
  icon?: IconName;
  isActive: boolean;
}

function FilterChip({ text, icon, isActive, ...touchableProps }: FilterChipProps) {
  const color = isActive ? 'inverse' : 'icon';

  return (
    <Touchable
      {...touchableProps}
      style={[chipStyles.chip, styles.filterChip, isActive && chipStyles.selectedChip]}
    >
      <AppText variant="captionStrong" color={color} style={styles.filterText}>
        {text}
      </AppText>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}
