import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { styles } from './styles/Field.styles';

interface StepperProps extends FieldProps {
  /** NaN while the input is not a number. The form's schema rejects a fraction. */
  value: number;
  min: number;
  max: number;
  unit: string;
  onChange(value: number): void;
}

function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

export function Stepper({ value, min, max, unit, onChange, ...fieldProps }: StepperProps) {
  const { t } = useTranslation();
  // Shown while it equals `value`, so that a typed decimal separator does not disappear.
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value);

  function changeText(newText: string) {
    setTypedText(newText);
    onChange(parseNumber(newText));
  }

  function stepValue(delta: number) {
    const steppedValue = delta > 0 ? Math.floor(value + delta) : Math.ceil(value + delta);
    onChange(Number.isNaN(value) ? min : Math.min(max, Math.max(min, steppedValue)));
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
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            value={text}
            onChangeText={changeText}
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
