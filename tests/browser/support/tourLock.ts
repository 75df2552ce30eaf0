import {SETTINGS_ID} from '@field/core/branch/branchSettings';
import {type Phone, PIN} from './phone';
import type {SampleServer} from './server';
import {overwrite, storeName} from './storedBytes';
import type {Leg} from './tour';
import {drawer, see, steps} from './tourSteps';

export function requirePin(server: SampleServer) {
  const change = {entity: 'branchSettings', op: 'update', recordId: SETTINGS_ID, baseVersion: 1};
  return server.push('priya', {...change, payload: {requiresPin: true}});
}

const enter = (pin: string) => (phone: Phone) => phone.enterPin(pin);
const reload = ({page}: Phone) => page.reload();
const password = (phone: Phone) => phone.enterPassword('ravi');

async function loseEveryKey(phone: Phone) {
  await overwrite(phone, 'keychain');
  await overwrite(phone, await storeName(phone), {wrappedKey: ''});
}

const locked: Leg = {
  title: 'the PIN, and a lost key',
  async begin(openPhone, server) {
    await requirePin(server);
    return openPhone();
  },
  stops: [
    ['pin-choose', 'Main', steps(password, see('Choose a PIN'))],
    ['pin-easy', 'Main', steps(enter('123456'), see('too easy to guess'))],
    ['lock', 'Main', steps(enter(PIN), enter(PIN), drawer('Lock now'), '4', '0')],
    [
      'pin-wait',
      'Main',
      steps(enter('9999'), ...Array(4).fill(enter('999999')), see('Try again in 1 minute')),
    ],
    ['pin-forgot', 'Main', steps('Forgot PIN?', see('You then choose a new PIN'))],
    [
      'key-missing',
      'Main',
      steps(password, see('Choose a PIN'), loseEveryKey, reload, see('does not have the key')),
    ],
    ['key-lost', 'Main', steps(password, see('Your saved work cannot be opened'))],
    ['key-lost-confirm', 'Main', steps('Start again', see('lost for good'))],
    ['pin-repeat', 'Main', steps('Delete and start', see('Choose a PIN'), enter(PIN))],
  ],
};

export const LOCK_LEGS = [locked];
