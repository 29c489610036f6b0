import { toast } from '@backpackapp-io/react-native-toast';
import { colors, type ColorName } from '../constants/theme';
import { i18n } from '../locales/i18n';
import type { ApiErrorCode } from '../services/api-error';

const ERROR_DURATION_MS = 5000;
const ERROR_TOAST_ID = 'error';

function createToastOptions(message: string, indicatorColor: ColorName) {
  // The library announces a toast only if it has this option, which it spells this way.
  return {
    accessabilityMessage: message,
    styles: { indicator: { backgroundColor: colors[indicatorColor] } },
  };
}

export function showToast(message: string): void {
  toast.success(message, createToastOptions(message, 'selected'));
}

export function showWarningToast(message: string): void {
  toast.error(message, { ...createToastOptions(message, 'reward'), duration: ERROR_DURATION_MS });
}

/** Replaces the previous error toast. */
export function showErrorToast(code: ApiErrorCode): void {
  const message = i18n.t(`errors:${code}`);
  removeErrorToast();
  toast.error(message, {
    ...createToastOptions(message, 'danger'),
    id: ERROR_TOAST_ID,
    duration: ERROR_DURATION_MS,
  });
}

export function removeErrorToast(): void {
  toast.remove(ERROR_TOAST_ID);
}
