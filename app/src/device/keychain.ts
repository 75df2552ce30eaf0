import type {Keychain} from '@field/offline/vault/ports';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const serviceOf = (name: string) => `org.loanofficerfield.app.${name}`;

export const keychain: Keychain = {
  async get(name) {
    const entry = await getGenericPassword({service: serviceOf(name)});
    return entry ? entry.password : undefined;
  },
  async set(name, secret) {
    const isSaved = await setGenericPassword(name, secret, {
      service: serviceOf(name),
      // Readable while the screen is locked, for a sync in the background, and never backed up.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!isSaved) throw new Error('The keychain did not store an entry.');
  },
  async remove(name) {
    await resetGenericPassword({service: serviceOf(name)});
  },
};
