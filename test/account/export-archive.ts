import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';

export function requestExport({ apiUrl }: { apiUrl: string }, { token }: { token: string }) {
  return fetch(`${apiUrl}/me/export`, { headers: { authorization: `Bearer ${token}` } });
}

export function parseExport(archive: Uint8Array) {
  const files = unzipSync(archive);
  const recordEntries = Object.entries(files)
    .filter(([name]) => name.startsWith('records/'))
    .map(([name, content]) => [path.basename(name, '.json'), JSON.parse(strFromU8(content))]);
  return { files, recordsByTable: Object.fromEntries(recordEntries) };
}

export async function downloadExport(server: { apiUrl: string }, user: { token: string }) {
  const response = await requestExport(server, user);
  return parseExport(new Uint8Array(await response.arrayBuffer()));
}
