import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useDisclosure } from '../hooks/useDisclosure';
import { useFormatters } from '../hooks/useFormatters';
import { getCalendarDate, parseCalendarDate } from '../utils/dates';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { styles } from './styles/Field.styles';
import { Touchable } from './Touchable';

/** All dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  /** Where the picker opens while `value` is null. */
  initialDate: string;
  minDate?: string;
  maxDate?: string;
  onChange(value: string): void;
  /** Set for an optional date. */
  onClear?(): void;
}

export function DateField({
  value,
  initialDate,
  minDate = '1900-01-01',
  maxDate = '2199-12-31',
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const picker = useDisclosure();
  const text = value ? formatDate(value) : t('actions.chooseDate');

  function confirmDate(date: Date) {
    picker.close();
    onChange(getCalendarDate(date));
  }

  return (
    <Field {...fieldProps}>
      <View style={[styles.box, fieldProps.error !== undefined && styles.invalidBox]}>
        <Touchable
          aria-label={`${fieldProps.label}, ${text}`}
          onPress={picker.open}
          style={styles.pickerButton}
        >
          <Icon name="calendar-outline" size={20} color="secondary" />
          <AppText color={value ? 'text' : 'placeholder'} style={styles.pickerText}>
            {text}
          </AppText>
        </Touchable>
        {value !== null && onClear && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('actions.clearDate')}
            onPress={onClear}
          />
        )}
        <DatePicker
          isVisible={picker.isOpen}
          title={fieldProps.label}
          mode="date"
          value={parseCalendarDate(value ?? initialDate)}
          minimumDate={parseCalendarDate(minDate)}
          maximumDate={parseCalendarDate(maxDate)}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      </View>
    </Field>
  );
}
