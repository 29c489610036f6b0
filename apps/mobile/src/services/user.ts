import type { UpdateUserInput, User } from '@plotling/contract';
import { apiClient } from './api-client';

export async function fetchUser(): Promise<User> {
  return (await apiClient.get<User>('/me')).data;
}

export async function updateUser(input: UpdateUserInput): Promise<User> {
  return (await apiClient.patch<User>('/me', input)).data;
}
