import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, findText, pressButton } from '../../../../../test/native/actions';
import { openApp, server } from '../../../../../test/native/app-suite';
import { network } from '../../../../../test/native/network';

test('a pending question is not sent again after leaving and returning', async () => {
  await openApp(await server.createGardener());
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  network.stub('POST /assistant', (_request, forward) => released.then(forward));
  await pressButton('Ask');
  await fillField('Ask about your garden', 'When should I water my roses?');
  await pressButton('Send');

  await pressButton('Back');
  await pressButton('Ask');
  await findText('When should I water my roses?');
  await pressButton('Send');
  releaseRequest();

  await findText('Checked facts');
  expect(network.listRequests('POST /assistant')).toHaveLength(1);
});

test('"Ask gardeners" starts a topic with the unanswered question', async () => {
  // The test server's chat model would take any other unanswered question.
  const question = 'Is pressure-treated decking timber toxic?';
  await openApp(await server.createGardener());
  await pressButton('Ask');
  await fillField('Ask about your garden', question);
  await pressButton('Send');

  await pressButton('Ask gardeners');

  expect(await screen.findAllByDisplayValue(question)).toHaveLength(2);
});
