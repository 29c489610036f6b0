import type { UpdateUserInput, User } from '@plotling/contract';
import { callApi } from './call-api';

export function fetchUser(): Promise<User> {
  return callApi('GET /me');
}

export function updateUser(input: UpdateUserInput): Promise<User> {
  return callApi('PATCH /me', { body: input });
}
