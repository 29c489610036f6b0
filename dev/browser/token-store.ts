import type { TokenStore } from '@plotling/mobile/src/types/device-services';
import { TOKEN_KEY } from './storage-keys';

export const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
