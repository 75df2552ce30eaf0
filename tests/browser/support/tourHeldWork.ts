import {handOver, inDialog, noDialog} from './centers';
import {editZoya, updateOf} from './edits';
import {openSheet, submitSheet} from './lending';
import {newcomer, onboard} from './onboarding';
import type {Phone} from './phone';
import {addZoya} from './profile';
import type {SampleServer} from './server';
import type {Leg} from './tour';
import {drawer, home, offline, online, see, steps, tap, type} from './tourSteps';

const todaysSheet = (phone: Phone) => openSheet(phone, 'Rampur East');
const sync = steps(home, tap(/pending change/));

/** Offline, Ravi onboards Doja with the number of Meera's client, and collects 90 from her. */
const collectFromDuplicate = steps(
  offline,
  async (phone, server) => {
    const [taken] = (await server.book('meera')).find('identifier', 'type', 'nationalId');
    await onboard(phone, newcomer(1, {id: taken.value}));
  },
  'Activate',
  phone => phone.choose(/Accounts/, 'tab'),
  'Open a savings account',
  type('To save at each meeting', '90'),
  'Open account',
  see(/Balance/),
  home,
  todaysSheet,
  submitSheet,
);

async function dismissHeldCash(_: Phone, server: SampleServer) {
  const [item] = (await server.book()).all('reviewItem');
  const decision = {status: 'dismissed', reason: 'Return it'};
  await server.push('priya', updateOf('reviewItem', item.id, decision));
}

async function sendDuplicate(...[openPhone, server]: Parameters<Leg['begin']>) {
  const phone = await openPhone('ravi');
  await steps(collectFromDuplicate, online, sync, see('decides 1 row'))(phone, server);
  return phone;
}

const asOfficer: Leg = {
  title: 'cash from a client who was already registered is dismissed',
  begin: sendDuplicate,
  stops: [
    ['sync-discard-cash', 'Sync', steps('Keep server', see('₹90.00 that this client paid'))],
    [
      'sync-row-dismissed',
      'Sync',
      steps(
        'Discard',
        dismissHeldCash,
        'Sync now',
        see('₹90.00 held for Doja Tirkey'),
        see('Not posted: Return it'),
      ),
    ],
    ['home-dismissed', 'Main', steps(home, see('Your branch decided 1 item'))],
    [
      'sheet-unposted',
      'Sheet',
      steps(
        sync,
        'Done',
        home,
        todaysSheet,
        see('did not post ₹90.00'),
        see('90 was not posted: Return it'),
        see('Doja Tirkey'),
      ),
    ],
    ['decided-own', 'Decisions', steps(sync, 'Decided items', see('Not posted: Return it'))],
  ],
};

const asAdministrator: Leg = {
  title: 'cash arrives before its client',
  async begin(openPhone, server) {
    await sendDuplicate(openPhone, server);
    return openPhone('priya');
  },
  stops: [
    [
      'reviews-unknown-client',
      'Reviews',
      steps('1 item to review', see('₹90.00 held for Doja Tirkey'), see('has not accepted')),
    ],
  ],
};

const afterHandOver: Leg = {
  title: 'held work meets what a colleague has done',
  async begin(openPhone, server) {
    const ravi = await openPhone('ravi');
    await collectFromDuplicate(ravi, server);
    await handOver(server, 'ravi', 'meera');
    await steps(todaysSheet, submitSheet, see(/^Synced$/))(await openPhone('meera'), server);
    await steps(online, home, see('0 pending changes'))(ravi, server);
    return openPhone('priya');
  },
  stops: [
    [
      'reviews-number-taken',
      'Reviews',
      steps(
        drawer('Review list'),
        see('This number is already registered to'),
        see('Open client'),
        see('Meera Joshi has already submitted this meeting'),
        see('Stays in review'),
      ),
    ],
    ['reviews-one-by-one', 'Reviews', steps('Decide these 3 one by one', tap(/Show its/))],
    [
      'reviews-dismissing',
      'Reviews',
      steps('Dismiss this: New client: Doja Tirkey', type('Reason', 'Already a client')),
    ],
    [
      'reviews-sheet-left',
      'Reviews',
      steps(phone => inDialog(phone, 'Dismiss'), noDialog, see('but cash was collected for it')),
    ],
    ['decided-branch', 'Decisions', steps('Decided items', see('Activated: Doja Tirkey'))],
  ],
};

const afterRestore: Leg = {
  title: 'the server is restored from a backup',
  async begin(openPhone, server) {
    await addZoya(server);
    const restore = await server.backUp();
    const [officer, admin] = [await openPhone('ravi'), await openPhone('priya')];
    for (const [phone, number] of [
      [officer, '81234 11111'],
      [admin, '81234 22222'],
    ] as const) {
      await phone.sync();
      await phone.goOffline();
      await editZoya(phone, 'Phone', number);
      await steps(online, see('0 pending changes'))(phone, server);
    }
    await officer.goOffline();
    await restore();
    await admin.restart();
    await admin.enterPassword('priya');
    return admin;
  },
  stops: [
    ['home-restored', 'Main', see('restored server is waiting')],
    ['recovery', 'Recovery', steps(tap(/restored server/), see('Ravi'), see('1 save'))],
    ['recovery-proceed', 'Recovery', steps('Go on without them')],
    [
      'recovery-done',
      'Recovery',
      steps(phone => inDialog(phone, 'Go on'), see('Nothing is awaited')),
    ],
    ['sync-restored', 'Sync', steps(sync, see('Keep mine'))],
  ],
};

export const HELD_WORK_LEGS = [asOfficer, asAdministrator, afterHandOver, afterRestore];
