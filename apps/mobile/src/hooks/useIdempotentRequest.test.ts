import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { ApiError } from '../services/api-error';
import { useIdempotentRequest } from './useIdempotentRequest';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

/** A form whose server stores the first text that arrives with each key. */
function renderForm(revisionName) {
  const textsById = new Map();
  const storeText = (text, id) => textsById.has(id) || textsById.set(id, text);
  const create = jest.fn(async (text, id) => storeText(text, id) && id);
  const revisions = {
    update: jest.fn(async (id, text) => textsById.set(id, text) && id),
    remove: jest.fn(async (id) => textsById.delete(id)),
  };
  const revise = revisions[revisionName];
  const send = renderHook(() => useIdempotentRequest(create, { [revisionName]: revise })).result
    .current;

  async function sendAndLoseReply(text) {
    create.mockImplementationOnce(async (...args) => {
      storeText(...args);
      throw new ApiError('timeout', 'no reply');
    });
    await expect(send(text)).rejects.toThrow('no reply');
  }
  return { send, sendAndLoseReply, create, revise, listTexts: () => [...textsById.values()] };
}

test.each([
  ['update', ['First'], 'First'],
  ['update', ['First'], 'Edited'],
  ['update', ['First', 'Edited'], 'Edited'],
  ['remove', ['First'], 'Edited'],
  ['remove', ['First', 'Edited'], 'First'],
])(
  '%s: after lost replies to %j, one record has %s',
  async (revisionName, lostTexts, latestText) => {
    const form = renderForm(revisionName);
    for (const text of lostTexts) await form.sendAndLoseReply(text);

    await form.send(latestText);

    expect(form.listTexts()).toEqual([latestText]);
  },
);

test.each(['update', 'remove'])('a retry repeats a failed %s', async (revisionName) => {
  const form = renderForm(revisionName);
  await form.sendAndLoseReply('First');
  form.revise.mockRejectedValueOnce(new ApiError('network', 'offline'));
  await expect(form.send('Edited')).rejects.toThrow('offline');

  await form.send('Edited');

  expect(form.listTexts()).toEqual(['Edited']);
});

test('a first attempt that arrives after its edited retry creates no second record', async () => {
  const form = renderForm('remove');
  form.create.mockRejectedValueOnce(new ApiError('timeout', 'no reply'));
  await expect(form.send('First')).rejects.toThrow('no reply');
  await form.send('Edited');

  await form.create(...form.create.mock.calls[0]);

  expect(form.listTexts()).toEqual(['Edited']);
});

test('input that was corrected after a refusal needs no revision', async () => {
  const form = renderForm('remove');
  form.create.mockRejectedValueOnce(new ApiError('dateInPast', 'refused', 400));
  await expect(form.send('First')).rejects.toThrow('refused');

  await form.send('Edited');

  expect(form.revise).not.toHaveBeenCalled();
});

test('after a success, only different input creates another record', async () => {
  const form = renderForm('update');

  for (const text of ['First', 'First', 'Second']) await form.send(text);

  expect(form.listTexts()).toEqual(['First', 'Second']);
});
