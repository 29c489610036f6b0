import { Linking } from 'react-native';
import { showErrorToast } from './toasts';

/** Shows an error if no installed app handles `url`. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast('unknown'));
}
