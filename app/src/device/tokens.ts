import type {TokenVault} from '@field/offline/session/ports';
import {keychain} from './keychain';
import {openStorage} from './storage';

const ENTRY = 'session';
const HAS_RUN = 'hasRun';

/** iOS keeps keychain entries after an uninstall, so a new install starts by clearing them. */
async function clearOnFirstRun() {
  const storage = openStorage('install');
  if (await storage.getItem(HAS_RUN)) return;
  await keychain.remove(ENTRY);
  await storage.setItem(HAS_RUN, 'yes');
}

/** Both tokens share one keychain entry, so they are replaced together. */
export const tokenVault: TokenVault = {
  usesCookie: false,
  async load() {
    await clearOnFirstRun();
    const text = await keychain.get(ENTRY);
    return text && JSON.parse(text);
  },
  save: tokens => keychain.set(ENTRY, JSON.stringify(tokens)),
  clear: () => keychain.remove(ENTRY),
};
