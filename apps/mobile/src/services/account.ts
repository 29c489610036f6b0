import type { About, Language } from '@plotling/contract';
import type { FileExporter } from '../types/device-services';
import { createAuthorizedRequest } from './api-client';
import { fetchUser } from './user';
import { callApi } from './call-api';

export async function shareExport(fileExporter: FileExporter): Promise<void> {
  // The download bypasses `apiClient`, so this request detects a network error or a 401.
  await fetchUser();
  await fileExporter.shareFile({
    ...createAuthorizedRequest('/me/export'),
    name: 'plotling-export.zip',
    type: 'application/zip',
  });
}

export async function deleteAccount(): Promise<void> {
  await callApi('DELETE /me');
}

export function fetchAbout(language: Language): Promise<About> {
  return callApi('GET /about', { query: { language } });
}
