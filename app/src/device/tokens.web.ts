import type {TokenVault} from '@field/offline/session/ports';

/** A browser stores nothing: the session token stays in memory, the refresh token in a cookie. */
export const tokenVault: TokenVault = {
  usesCookie: true,
  load: async () => undefined,
  save: async () => {},
  clear: async () => {},
};
