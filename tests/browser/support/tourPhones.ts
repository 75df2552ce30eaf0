import {signInForm} from '@field/server/testing/signInForm';
import {noDialog} from './centers';
import {PASSWORD, type SampleServer} from './server';
import type {Leg} from './tour';
import {chip, drawer, see, steps, tap, type} from './tourSteps';

/** Signs Ravi in and syncs, as a phone of that version would. */
async function addPhone({url}: SampleServer, deviceName?: string, version = {}, unsent = '') {
  const {authorization} = await signInForm(url).submit({username: 'ravi', password: PASSWORD});
  const granted = await fetch(`${url}/auth/token`, {
    method: 'POST',
    headers: {...version, 'content-type': 'application/json'},
    body: JSON.stringify({...authorization, deviceName}),
  });
  const headers = {...version, authorization: `Bearer ${(await granted.json()).sessionToken}`};
  await (await fetch(`${url}/sync/pull?${unsent}`, {headers})).text();
}

const phones: Leg = {
  title: "an officer's phones and account",
  async begin(openPhone, server) {
    const unsent = 'unsentChanges=2&unsentSheets=1&unsentCash=4250';
    await addPhone(server);
    await addPhone(server, 'Xiaomi Redmi 9A', {'x-app-version': '0.2.0'}, unsent);
    return openPhone('priya');
  },
  stops: [
    ['must-update', 'Officers', steps(drawer('Officers'), see('Must update the app first: Ravi'))],
    [
      'officer-phones',
      'Officer',
      steps('Ravi', see('2 changes, 1 open sheet'), phone =>
        phone.text('does not report').scrollIntoViewIfNeeded(),
      ),
    ],
    ['phone-sign-out', 'Officer', tap('Sign out as lost')],
    ['phone-lost', 'Officer', steps(tap('Sign out'), see('Locks when it next connects'))],
    [
      'officer-edit',
      'Officer',
      steps(
        tap('Go back'),
        'Priya',
        tap('Edit officer'),
        chip('Loan officer'),
        tap('Save'),
        see('needs an administrator'),
      ),
    ],
    [
      'change-password',
      'Main',
      steps(
        tap('Cancel'),
        drawer('Change password'),
        type('Current password', 'not the password'),
        type('New password', 'one of her own'),
        type('Repeat new password', 'one of her own'),
        tap('Save'),
        see('not your current password'),
      ),
    ],
    [
      'password-changed',
      'Main',
      steps(
        type('Current password', PASSWORD),
        tap('Save'),
        noDialog,
        see('Your password is changed'),
      ),
    ],
  ],
};

export const PHONE_LEGS = [phones];
