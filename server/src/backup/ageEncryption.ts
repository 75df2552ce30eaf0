import {readFile} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {Decrypter, Encrypter} from 'age-encryption';
import {type Cipher, WrongIdentity} from './backupFile';

const webStreamOf = (bytes: AsyncIterable<Uint8Array>) =>
  Readable.toWeb(Readable.from(bytes)) as ReadableStream<Uint8Array>;

/** Any one of these keys' identities opens the result. */
export function encryptingTo(publicKeys: readonly string[]): Cipher {
  const encrypter = new Encrypter();
  try {
    for (const key of publicKeys) encrypter.addRecipient(key.trim());
  } catch {
    // The library's message may quote the key, which may be the secret one by mistake.
    throw new Error('--to needs a whole age public key (age1...), as "age-keygen -y" prints it.');
  }
  return async function* encrypt(plain) {
    yield* await encrypter.encrypt(webStreamOf(plain));
  };
}

/** Reads a file as `age-keygen` writes it: one identity a line, among comments. */
export async function decryptingWith(identityFile: string): Promise<Cipher> {
  const identities = (await readFile(identityFile, 'utf8'))
    .split('\n')
    .map(line => line.trim())
    .filter(line => line && !line.startsWith('#'));
  const decrypter = new Decrypter();
  try {
    if (identities.length === 0) throw new Error();
    for (const identity of identities) decrypter.addIdentity(identity);
  } catch {
    throw new Error(
      `${identityFile} is not an age identity (AGE-SECRET-KEY-1...), as "age-keygen" writes it.`,
    );
  }
  return async function* decrypt(encrypted) {
    yield* await decrypter.decrypt(webStreamOf(encrypted)).catch((error: Error) => {
      throw error.message.startsWith('no identity matched') ? new WrongIdentity() : error;
    });
  };
}
