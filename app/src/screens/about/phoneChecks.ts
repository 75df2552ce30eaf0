import {isAccurate} from '@field/core/paths/tracks';
import type {Api} from '@field/offline/http/api';
import {LinkError} from '@field/offline/http/linkError';
import {createCipher, newKey} from '@field/offline/vault/cipher';
import {requestCamera} from '../../device/camera';
import {cryptoPort} from '../../device/crypto';
import {openFileBytes} from '../../device/fileBytes';
import {keychain} from '../../device/keychain';
import {currentPosition} from '../../device/location';
import {phoneState} from '../../device/phoneState';
import {openStorage} from '../../device/storage';
import type {CheckName, Finding} from './findings';

const ENTRY = 'check';
const SAMPLE = 'Sample नमूना ₹';
/** Room for a week of photos, and an update. */
const ENOUGH_MB = 200;
const PATIENCE_MS = 20_000;

/** `run` gives nothing where the check does not apply. */
type Check = {run(api: Api): Promise<Finding | undefined>; onError: Finding['code']};

function expectSample(text: unknown) {
  if (text !== SAMPLE) throw new Error('The sample came back changed.');
}

async function tryStorage(): Promise<Finding> {
  const [storage, files] = [openStorage(ENTRY), openFileBytes(ENTRY)];
  await storage.setItem(ENTRY, SAMPLE);
  await files.write(ENTRY, cryptoPort.toBytes(SAMPLE, 'utf8'));
  const [text, bytes] = [await storage.getItem(ENTRY), await files.read(ENTRY)];
  await Promise.all([storage.removeItem(ENTRY), files.remove(ENTRY)]);
  expectSample(text);
  expectSample(bytes && cryptoPort.toText(bytes.buffer, 'utf8'));
  const freeMb = Math.floor(((await phoneState.freeBytes()) ?? Infinity) / 1e6);
  return freeMb < ENOUGH_MB ? {code: 'littleSpace', value: freeMb} : {code: 'stored'};
}

async function tryKeychain(): Promise<Finding> {
  await keychain.set(ENTRY, SAMPLE);
  expectSample(await keychain.get(ENTRY).finally(() => keychain.remove(ENTRY)));
  return {code: 'keyKept'};
}

async function tryEncryption(): Promise<Finding> {
  const cipher = await createCipher(cryptoPort, newKey(cryptoPort));
  expectSample(await cipher.openText(await cipher.sealText(SAMPLE)));
  return {code: 'encrypts'};
}

async function tryCamera(): Promise<Finding> {
  const access = await requestCamera();
  if (access === 'granted') return {code: 'cameraAllowed'};
  return {code: access === 'unavailable' ? 'noPhoto' : 'cameraDenied'};
}

async function tryServer(api: Api): Promise<Finding> {
  const start = Date.now();
  try {
    await api.get('/health', {}, {timeoutMs: PATIENCE_MS});
    return {code: 'reached', value: Date.now() - start};
  } catch (error) {
    if (!(error instanceof LinkError)) throw error;
    const isSilent = ['unreachable', 'timeout', 'busy'].includes(error.kind);
    return {code: isSilent ? 'notReached' : 'notAdmitted', cause: error.kind};
  }
}

async function tryGps(): Promise<Finding> {
  const outcome = await currentPosition({ask: true, deadlineMs: PATIENCE_MS});
  if (outcome.kind !== 'located') return {code: outcome.kind};
  const value = Math.round(outcome.fix.accuracyM);
  return {code: isAccurate(outcome.fix) ? 'located' : 'rough', value};
}

const either =
  (ask: () => Promise<boolean | undefined>, yes: Finding['code'], no: Finding['code']) =>
  async () => {
    const answer = await ask();
    return answer === undefined ? undefined : {code: answer ? yes : no};
  };

const CHECKS: Record<CheckName, Check> = {
  storage: {run: tryStorage, onError: 'notStored'},
  keychain: {run: tryKeychain, onError: 'keyLost'},
  encryption: {run: tryEncryption, onError: 'noEncryption'},
  camera: {run: tryCamera, onError: 'noPhoto'},
  notifications: {
    run: either(phoneState.mayNotify, 'notifies', 'noNotifications'),
    onError: 'noNotifications',
  },
  battery: {
    run: either(phoneState.isBatteryRestricted, 'restricted', 'unrestricted'),
    onError: 'restricted',
  },
  server: {run: tryServer, onError: 'notReached'},
  gps: {run: tryGps, onError: 'noSignal'},
};

/** The slow ones come last. */
export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];

/** Never rejects. No check reads a record, so no cause can quote one. */
export const runCheck = (name: CheckName, api: Api): Promise<Finding | undefined> =>
  CHECKS[name].run(api).catch(error => ({code: CHECKS[name].onError, cause: String(error)}));
