import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { enqueueItem, listQueueItems, useCompletionQueueStore } from './completion-queue-store';
import { useSessionStore } from '../stores/session-store';
import { showErrorToast } from '../utils/toasts';
import { apiClient } from '../services/api-client';
import { ApiError } from '../services/api-error';
import { replayCompletions } from './completion-replay';

jest.mock('../utils/toasts', () => ({ showErrorToast: jest.fn() }));

const TAPPED_AT = '2027-06-10T08:00:00.000Z';
const SUCCESS = { data: { items: [], missingTaskIds: [] } };
const post = jest.fn();
apiClient.defaults.adapter = ({ url, data }) => post(url, JSON.parse(data));

function enqueueAction(action, ...taskIds) {
  enqueueItem({
    userId: 'robin',
    action,
    taskIds,
    tappedAt: TAPPED_AT,
    tappedOn: '2027-06-10',
  });
}

const replayQueue = (userId = 'robin') => replayCompletions(userId, 'token');
const listRequests = () => post.mock.calls.map(([path, body]) => `${path} ${body.taskIds}`);
const listStates = () => listQueueItems('robin').map((item) => item.state);

beforeEach(() => {
  post.mockReset().mockResolvedValue(SUCCESS);
  useSessionStore.setState({ token: 'token' });
  useCompletionQueueStore.setState({ items: [] });
});

test('sends items in tap order', async () => {
  enqueueAction('undo', 'a');
  enqueueAction('complete', 'b');

  await replayQueue();

  expect(listRequests()).toEqual(['/tasks/undo a', '/tasks/complete b']);
});

test('splits a tap on more tasks than one request may hold', async () => {
  enqueueAction('complete', ...Array.from({ length: 6000 }, (_, index) => `task-${index}`));

  await replayQueue();

  expect(post.mock.calls.map(([, body]) => body.taskIds.length)).toEqual([5000, 1000]);
});

test('concurrent replays send an item once', async () => {
  enqueueAction('complete', 'a');

  await Promise.all([replayQueue(), replayQueue()]);

  expect(post).toHaveBeenCalledTimes(1);
});

test.each(['network', 'timeout', 'unauthorized', 'rateLimited', 'unknown'])(
  'keeps every item after the error "%s"',
  async (code) => {
    enqueueAction('complete', 'a');
    enqueueAction('complete', 'b');
    post.mockRejectedValueOnce(new ApiError(code, code));

    await replayQueue();

    expect(listStates()).toEqual(['failed', 'pending']);
  },
);

test('drops a refused item with a notice and sends the next', async () => {
  enqueueAction('undo', 'a');
  enqueueAction('complete', 'b');
  post.mockRejectedValueOnce(new ApiError('undoExpired', 'expired'));

  await replayQueue();

  expect(listQueueItems('robin')).toMatchObject([{ taskIds: ['b'], state: 'synced' }]);
  expect(showErrorToast).toHaveBeenCalledWith('undoExpired');
});

test('an internal error defers only the items of the same task', async () => {
  enqueueAction('undo', 'a');
  enqueueAction('complete', 'a');
  enqueueAction('complete', 'b');
  post.mockRejectedValueOnce(new ApiError('internalError', 'failed'));

  await replayQueue();

  expect(listStates()).toEqual(['failed', 'pending', 'synced']);
});

test('never sends a completion that was undone before the replay', async () => {
  enqueueAction('complete', 'a');
  enqueueAction('undo', 'a');

  await replayQueue();

  expect(listRequests()).toEqual(['/tasks/undo a']);
});

test("another account replays nothing and leaves the owner's items", async () => {
  enqueueAction('complete', 'a');

  await replayQueue('sam');

  expect(post).not.toHaveBeenCalled();
  expect(listStates()).toEqual(['pending']);
});

test('stops when the session changes during a replay', async () => {
  enqueueAction('complete', 'a');
  enqueueAction('complete', 'b');
  post.mockImplementationOnce(async () => {
    useSessionStore.setState({ token: 'other-token' });
    return SUCCESS;
  });

  await replayQueue();

  expect(listStates()).toEqual(['synced', 'pending']);
});

test('replays a queue stored in format version 1', async () => {
  const item = {
    id: 1,
    userId: 'robin',
    action: 'complete',
    taskIds: ['a'],
    tappedAt: TAPPED_AT,
    tappedOn: '2027-06-10',
    state: 'failed',
  };
  await AsyncStorage.setItem(
    'plotling.completions',
    JSON.stringify({ version: 1, state: { nextId: 2, items: [item] } }),
  );
  await useCompletionQueueStore.persist.rehydrate();

  await replayQueue();

  expect(post).toHaveBeenCalledWith('/tasks/complete', { taskIds: ['a'], completedAt: TAPPED_AT });
});
