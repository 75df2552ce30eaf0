import {handOver} from './centers';
import {editZoya} from './edits';
import {addLakeside, atLakeside, payAtBranch, submitFromTwoPhones} from './lending';
import {addZoya, openProfile} from './profile';
import type {Leg} from './tour';
import {dismiss, drawer, home, offline, see, steps, switchTo, tap} from './tourSteps';

const conflict: Leg = {
  title: 'two people change one client',
  async begin(openPhone, server) {
    const {clientId} = await addZoya(server);
    const phone = await openPhone('ravi');
    await phone.goOffline();
    await editZoya(phone, 'Phone', '81234 22222');
    const update = {op: 'update', entity: 'client', recordId: clientId, baseVersion: 1};
    await server.push('priya', {...update, payload: {phone: '8123411111'}});
    await phone.goOnline();
    return phone;
  },
  stops: [
    ['home-conflict', 'Main', see('1 to decide')],
    ['sync', 'Sync', steps(tap(/pending change/), see('Also changed by'))],
    ['profile-conflict', 'Client', phone => openProfile(phone)],
    ['stuck-save', 'StuckChange', steps('Conflict', see('Also changed by'))],
    ['history-offline', 'History', steps('Go back', offline, 'History')],
    [
      'location-denied',
      'Main',
      steps(home, ({context}) => context.grantPermissions([]), 'Start Day', see('is denied')),
    ],
  ],
};

const twoSheets: Leg = {
  title: 'two phones submit one meeting',
  async begin(openPhone, server) {
    await addLakeside(server);
    return submitFromTwoPhones(openPhone);
  },
  stops: [
    ['sheet-conflict', 'Sheet', see('Another phone submitted')],
    ['sync-sheet', 'Sync', steps(home, tap(/pending change/), see('These rows differ'))],
    [
      'reviews',
      'Reviews',
      steps(switchTo('priya'), drawer('Review list'), see('Two sheets differ')),
    ],
    ['review-decision', 'Reviews', tap('Apply')],
    [
      'totals-loading',
      'Totals',
      steps(
        dismiss,
        // A request that is never answered.
        ({context}) => context.route('**/reports/**', () => {}),
        drawer('Collection totals'),
      ),
    ],
    [
      'officers-error',
      'Officers',
      steps(
        async (_, server) => (server.switches.failing = true),
        drawer('Officers'),
        see('Showing what was last loaded'),
      ),
    ],
    [
      'home-server-trouble',
      'Main',
      steps(home, tap(/pending change/), 'Sync now', home, see('Your work is saved')),
    ],
    ['path-offline', 'Path', steps(home, offline, 'Path')],
  ],
};

const paidTwice: Leg = {
  title: 'a client pays at the branch and at her meeting',
  async begin(openPhone, server) {
    await addLakeside(server);
    const phone = await atLakeside(openPhone);
    await payAtBranch(server, 970);
    await phone.goOnline();
    return phone;
  },
  stops: [
    ['sheet-paid-since', 'Sheet', see('has been paid since')],
    ['sheet-recap-warning', 'Sheet', tap('Submit sheet')],
    ['sync-row-held', 'Sync', steps('Confirm', see('for review'), 'Open', see('decides 1 row'))],
    ['admin-home-waiting', 'Main', steps(switchTo('priya'), see('1 item to review'))],
    [
      'reviews-no-account',
      'Reviews',
      steps('1 item to review', see('No open account can take'), see('Open client')),
    ],
  ],
};

const nothingYet: Leg = {
  title: 'an officer has no center yet',
  async begin(openPhone, server) {
    await handOver(server, 'meera', 'ravi');
    return openPhone('meera');
  },
  stops: [
    ['home-empty', 'Main', see('No centers yet')],
    ['clients-empty', 'Clients', steps('Clients', see('No clients yet'))],
    ['centers-empty', 'Centers', steps(home, 'Centers')],
    ['sheets-empty', 'Sheets', steps(home, 'Collections', see('No sheets yet'))],
  ],
};

export const TROUBLE_LEGS = [conflict, twoSheets, paidTwice, nothingYet];
