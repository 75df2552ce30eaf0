import {Confirmed} from '../store/confirmed';
import {Disk} from '../store/disk';
import {StoreTooNew} from '../store/format';
import {DOWNLOAD_PREFIX} from '../uploads/transfer';
import {KeyMissing, Vault, type VaultPorts} from './vault';

const WITHOUT_SERVER = {unwrap: () => Promise.reject(new KeyMissing('needsPassword'))};

/**
 * Clears the store of an officer who is not signed in. What the server can send again goes, and so
 * does the key. Unsent work and what a restore needs stay, sealed. It is safe to run twice.
 */
export async function clearSignedOutStore(ports: VaultPorts): Promise<void> {
  const vault = await Vault.open(ports, WITHOUT_SERVER).catch((error: unknown) => {
    if (!(error instanceof KeyMissing || error instanceof StoreTooNew)) throw error;
  });
  if (!vault) return;
  try {
    for (const name of await vault.files.list()) {
      if (name.startsWith(DOWNLOAD_PREFIX)) await vault.files.remove(name);
    }
    await (await Confirmed.open(await Disk.open(vault.storage))).dropAll();
  } finally {
    await vault.giveUpKey();
  }
}
