import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { styles } from './styles/Field.styles';

interface StepperProps extends FieldProps {
  /** A whole number, or NaN while the input is empty. */
  value: number;
  min: number;
  max: number;
  unit: string;
  onChange(value: number): void;
}

export function Stepper({ value, min, max, unit, onChange, ...fieldProps }: StepperProps) {
  const { t } = useTranslation();
  const isEmpty = Number.isNaN(value);

  function stepValue(delta: number) {
    onChange(isEmpty ? min : Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Field {...fieldProps}>
      <View style={[styles.box, fieldProps.error !== undefined && styles.invalidBox]}>
        <IconButton
          icon="remove"
          label={t('actions.decrease')}
          isDisabled={value <= min}
          onPress={() => stepValue(-1)}
        />
        <View style={styles.stepperValue}>
          <TextInput
            aria-label={fieldProps.label}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={String(max).length}
            value={isEmpty ? '' : String(value)}
            onChangeText={(text) => onChange(Number.parseInt(text, 10))}
            style={[styles.input, styles.stepperInput]}
          />
          <AppText color="secondary" style={styles.stepperUnit}>
            {unit}
          </AppText>
        </View>
        <IconButton
          icon="add"
          label={t('actions.increase')}
          isDisabled={value >= max}
          onPress={() => stepValue(1)}
        />
      </View>
    </Field>
  );
}
