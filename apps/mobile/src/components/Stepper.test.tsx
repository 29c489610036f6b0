import { beforeAll, expect, test } from '@jest/globals';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { activateLanguage } from '../locales/i18n';
import { Stepper } from './Stepper';

const schema = z.object({ days: z.int().min(1).max(90) });

function StepperForm() {
  const { control } = useSchemaForm(schema, { days: 7 });
  const { field, fieldState } = useController({ control, name: 'days' });
  const fieldProps = { value: field.value, onChange: field.onChange };
  return (
    <Stepper {...fieldProps} label="Days" min={1} max={90} error={fieldState.error?.message} />
  );
}

/** Appends each character to the displayed text, as a keypad does. */
async function typeIntoStepper(text) {
  await renderAsync(<StepperForm />);
  const input = screen.getByLabelText('Days');
  await fireEventAsync.changeText(input, '');
  for (const character of text)
    await fireEventAsync.changeText(input, input.props.value + character);
}

beforeAll(() => activateLanguage('en'));

test.each(['1,5', '1.5'])('typing %s asks for a whole number', async (text) => {
  await typeIntoStepper(text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number.');
});

test.each([
  ['Increase', '4', '5'],
  ['Increase', '2,5', '3'],
  ['Decrease', '2,5', '2'],
  ['Increase', '', '1'],
])('%s turns "%s" into %s', async (buttonName, text, expectedText) => {
  await typeIntoStepper(text);

  await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));

  expect(screen.getByLabelText('Days')).toHaveDisplayValue(expectedText);
});
