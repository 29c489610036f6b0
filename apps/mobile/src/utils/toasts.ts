import { toast } from '@backpackapp-io/react-native-toast';
import { colors } from '../constants/theme';
import { i18n } from '../locales/i18n';
import type { ApiErrorCode } from '../services/api-error';

const ERROR_DURATION_MS = 5000;

export function showToast(message: string): void {
  toast.success(message, { styles: { indicator: { backgroundColor: colors.selected } } });
}

export function showWarningToast(message: string): void {
  toast(message, {
    duration: ERROR_DURATION_MS,
    styles: { indicator: { backgroundColor: colors.reward } },
  });
}

/** Repeats of one `code` share a toast. */
export function showErrorToast(code: ApiErrorCode): void {
  toast.error(i18n.t(`errors:${code}`), {
    id: code,
    duration: ERROR_DURATION_MS,
    styles: { indicator: { backgroundColor: colors.danger } },
  });
}
