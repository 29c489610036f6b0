import { i18n } from '../locales/i18n';
import {
  listQueueItems,
  removeItems,
  setItemState,
  type QueueItem,
} from './completion-queue-store';
import { useSessionStore } from '../stores/session-store';
import { serializeCalls } from '../utils/serialize-calls';
import { showErrorToast, showWarningToast } from '../utils/toasts';
import { completeTasks, undoCompletions } from '../services/agenda';
import { getErrorCode, type ApiErrorCode } from '../services/api-error';

/** Sending the same item again would give the same error. */
const PERMANENT_ERROR_CODES: ApiErrorCode[] = [
  'invalidRequest',
  'forbidden',
  'notFound',
  'bodyTooLarge',
  'undoExpired',
];

/** Sends the unsynced items of `userId` in order, for as long as `token` is the session's token. */
export const replayCompletions = serializeCalls(async (userId: string, token: string) => {
  const deferredTaskIds = new Set<string>();

  for (const { id } of listQueueItems(userId)) {
    if (useSessionStore.getState().token !== token) return;

    // Read again, since an undo during an earlier request may have withdrawn its tasks.
    const item = listQueueItems(userId).find((candidate) => candidate.id === id);
    if (!item || item.state === 'synced') continue;

    const followsDeferredItem = item.taskIds.some((taskId) => deferredTaskIds.has(taskId));
    const outcome = followsDeferredItem ? 'deferred' : await replayItem(item);
    if (outcome === 'unavailable') return;
    if (outcome === 'deferred') item.taskIds.forEach((taskId) => deferredTaskIds.add(taskId));
  }
});

async function replayItem(item: QueueItem): Promise<'settled' | 'deferred' | 'unavailable'> {
  try {
    await sendItem(item);
    setItemState(item.id, 'synced');
    return 'settled';
  } catch (error) {
    const code = getErrorCode(error);
    if (PERMANENT_ERROR_CODES.includes(code)) {
      removeItems([item.id]);
      showErrorToast(code);
      return 'settled';
    }
    setItemState(item.id, 'failed');
    // An internal error may be specific to this item, so other tasks do not wait for it.
    return code === 'internalError' ? 'deferred' : 'unavailable';
  }
}

async function sendItem({ action, taskIds, tappedAt }: QueueItem): Promise<void> {
  if (action === 'undo') return undoCompletions(taskIds);

  const { missingTaskIds } = await completeTasks(taskIds, tappedAt);
  if (missingTaskIds.length > 0) {
    showWarningToast(i18n.t('agenda:dropped', { count: missingTaskIds.length }));
  }
}
