import type {TokenVault} from '@field/offline/session/ports';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {openStorage} from './storage';

const service = 'org.loanofficerfield.app.session';
const HAS_RUN = 'hasRun';

/** iOS keeps keychain entries after an uninstall, so a new install starts by clearing them. */
async function clearOnFirstRun() {
  const storage = openStorage('install');
  if (await storage.getItem(HAS_RUN)) return;
  await resetGenericPassword({service});
  await storage.setItem(HAS_RUN, 'yes');
}

/** Both tokens share one keychain entry, so they are replaced together. */
export const tokenVault: TokenVault = {
  usesCookie: false,
  async load() {
    await clearOnFirstRun();
    const entry = await getGenericPassword({service});
    return entry ? JSON.parse(entry.password) : undefined;
  },
  async save(tokens) {
    const isSaved = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Readable while the screen is locked, for a sync in the background, and never backed up.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!isSaved) throw new Error('The keychain did not store the tokens.');
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
