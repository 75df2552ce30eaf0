import type {Profile} from '@field/core/branch/branch';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import type {Keychain} from '../vault/ports';
import type {SessionPorts} from './ports';
import type {SessionRecord} from './record';

type Storage = SessionPorts['storage'];

const ENTRY = 'profile';

const withoutNames = (profile: Profile): Profile => ({
  ...profile,
  name: '',
  centerIds: [],
  branch: {...profile.branch, name: ''},
});

async function withProfile(text: string, change: (profile: Profile) => Promise<Profile>) {
  const {signedIn, ...record}: SessionRecord = JSON.parse(text);
  if (!signedIn) return undefined;
  return JSON.stringify({
    ...record,
    signedIn: {...signedIn, profile: await change(signedIn.profile)},
  });
}

/**
 * The session's storage, with the names of officer and branch moved to the keychain. If that loses
 * them, the session goes on without names until the server sends them again.
 */
export function withProfileInKeychain(storage: Storage, keychain: Keychain): Storage {
  let inKeychain: string | undefined;

  async function complete(stored: Profile): Promise<Profile> {
    inKeychain = await keychain.get(ENTRY);
    const whole: Profile = JSON.parse(inKeychain ?? '{}');
    return whole.id === stored.id ? whole : stored;
  }

  /** The record is saved each minute, and the keychain only when the profile has changed. */
  async function keep(profile: Profile) {
    const text = JSON.stringify(profile);
    if (profile.name !== '' && text !== inKeychain) await keychain.set(ENTRY, text);
    inKeychain = text;
    return withoutNames(profile);
  }

  return {
    async getMany(keys) {
      const texts = await storage.getMany(keys);
      for (const [key, text] of Object.entries(texts)) {
        texts[key] = (await withProfile(text ?? '', complete).catch(() => undefined)) ?? text;
      }
      return texts;
    },

    setMany: limitAsync(async (entries: Record<string, string>) => {
      for (const [key, text] of Object.entries(entries)) {
        const nameless = await withProfile(text, keep);
        await storage.setMany({[key]: nameless ?? text});
        if (nameless || !inKeychain) continue;
        inKeychain = undefined;
        await keychain.remove(ENTRY).catch(() => {});
      }
    }, 1),
  };
}
