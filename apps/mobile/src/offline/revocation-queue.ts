import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { revokeSessionByHash } from '../services/auth';

const KEY_PREFIX = 'plotling.revocation/';

/** Stores the token's hash, which can end its session but cannot use it. Returns the storage key. */
export async function enqueueRevocation(token: string): Promise<string> {
  const key = KEY_PREFIX + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, token));
  await AsyncStorage.setItem(key, 'pending');
  return key;
}

export function removeRevocation(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

/** Rejects at the first failure, which leaves the rest queued. */
export async function replayRevocations(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    await revokeSessionByHash(key.slice(KEY_PREFIX.length));
    await removeRevocation(key);
  }
}
