import { Share } from 'react-native';

export async function shareLink(url: string): Promise<void> {
  // Android ignores the `url` option.
  await Share.share({ message: url });
}
