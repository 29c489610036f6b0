import { Keyboard, View } from 'react-native';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useDisclosure } from '../hooks/useDisclosure';
import type { DatePickerProps } from '../types/device-services';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { styles } from './styles/Field.styles';
import { Touchable } from './Touchable';

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface PickerFieldProps extends FieldProps {
  picker: Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>;
  /** The formatted value; null while there is none. */
  text: string | null;
  placeholder: string;
  clearLabel: string;
  onChange(value: Date): void;
  /** Set for an optional value. */
  onClear?(): void;
}

/** A field that opens the device's date or time picker. */
export function PickerField({
  picker,
  text,
  placeholder,
  clearLabel,
  onChange,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { DatePicker } = useDeviceServices();
  const disclosure = useDisclosure();

  function openPicker() {
    Keyboard.dismiss();
    disclosure.open();
  }

  function confirmValue(value: Date) {
    disclosure.close();
    onChange(value);
  }

  return (
    <Field {...fieldProps}>
      <View style={[styles.box, fieldProps.error !== undefined && styles.invalidBox]}>
        <Touchable
          aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
          onPress={openPicker}
          style={styles.pickerButton}
        >
          <Icon name={MODE_ICONS[picker.mode]} size={20} color="secondary" />
          <AppText color={text ? 'text' : 'placeholder'} style={styles.pickerText}>
            {text ?? placeholder}
          </AppText>
        </Touchable>
        {text !== null && onClear && (
          <IconButton icon="close-circle" color="secondary" label={clearLabel} onPress={onClear} />
        )}
        <DatePicker
          {...picker}
          isVisible={disclosure.isOpen}
          title={fieldProps.label}
          onConfirm={confirmValue}
          onCancel={disclosure.close}
        />
      </View>
    </Field>
  );
}
