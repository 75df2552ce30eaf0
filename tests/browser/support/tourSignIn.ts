import {DAY_MS} from '@field/core/values/dates';
import {addAccount} from '@field/server/auth/accounts';
import {hashPassword} from '@field/server/auth/passwords';
import type {Phone} from './phone';
import {PASSWORD, type SampleServer} from './server';
import type {Leg} from './tour';
import {dismiss, offline, see, steps, tap, type} from './tourSteps';

const reopen = ({page}: Phone) => page.goto('/');

const daysLater = (days: number) =>
  steps(({page}) => page.clock.setSystemTime(Date.now() + days * DAY_MS), reopen);

/** "guest" has an account, and no officer profile. */
export async function addGuest({database}: SampleServer) {
  const account = {username: 'guest', passwordHash: await hashPassword(PASSWORD)};
  await addAccount(database.db, {id: 'guest-account', branchId: null}, account);
}

const signingIn: Leg = {
  title: 'an officer signs in, and stays offline too long',
  async begin(openPhone, server) {
    await addGuest(server);
    return openPhone();
  },
  stops: [
    ['sign-in', 'SignIn', see('Sign in once')],
    ['server-address', 'SignIn', tap('Change server address')],
    [
      'server-address-error',
      'SignIn',
      steps(type('Server address', 'http://branch.example.org'), 'Save', see('must start with')),
    ],
    [
      'sign-in-unreachable',
      'SignIn',
      steps(
        dismiss,
        async (_, {switches}) => (switches.offline = true),
        'Sign in',
        see('cannot be reached'),
        async (_, {switches}) => (switches.offline = false),
      ),
    ],
    ['sign-in-page', 'SignIn', steps('Sign in', see('Username'))],
    [
      'sign-in-wrong',
      'SignIn',
      steps(reopen, phone => phone.enterPassword('ravi', 'not hers'), see('Wrong username')),
    ],
    [
      'sign-in-not-enabled',
      'SignIn',
      steps(reopen, phone => phone.enterPassword('guest'), see('Account not enabled')),
    ],
    [
      'other-tab',
      'Main',
      steps(
        phone => phone.signIn('ravi'),
        async ({context}) => {
          const second = await context.newPage();
          await second.goto('/');
          await second.getByRole('button', {name: 'Use here'}).click();
          await second.getByText('0 pending changes').waitFor();
          await second.close();
        },
        see('Open in another tab'),
      ),
    ],
    ['home-locks-soon', 'Main', steps('Use here', offline, daysLater(5.5), see('The app locks'))],
    ['sign-in-locked', 'SignIn', steps(daysLater(7.1), see('offline for over 7 days'))],
  ],
};

export const SIGN_IN_LEGS = [signingIn];
