import { phone } from '../phone';

export async function getPermission(name) {
  const status = phone.permissions[name] ?? 'undetermined';
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermission(name) {
  phone.permissions[name] ??= phone.promptAnswer;
  return getPermission(name);
}

export function assertPermission(name) {
  if (phone.permissions[name] !== 'granted') throw new Error(`${name} permission is not granted`);
}
