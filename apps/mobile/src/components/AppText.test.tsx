import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

test('pixel text replaces the narrow no-break space of a French number', () => {
  render(<AppText variant="heading">{(1200).toLocaleString('fr')}</AppText>);

  expect(screen.toJSON()).toMatchObject({ children: ['1\u00A0200'] });
});
