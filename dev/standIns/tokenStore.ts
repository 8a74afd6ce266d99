import type {TokenStore} from 'services/types';

const TOKEN_KEY = 'wheeltrack-token';

export const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
