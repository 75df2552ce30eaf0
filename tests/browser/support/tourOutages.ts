import {addDaysTo} from '@field/core/values/dates';
import {toTypedDate} from '@field/core/values/typedDates';
import {addLakeside, openSheet} from './lending';
import {branchToday} from './onboarding';
import {photograph} from './profile';
import type {Leg} from './tour';
import {openBorrower} from './tourOfficer';
import {back, drawer, home, offline, online, see, steps, tab, tap} from './tourSteps';

const poorPhone: Leg = {
  title: 'a download stalls, an upload is refused and the clock goes wrong',
  begin: openPhone => openPhone(undefined, {permissions: ['camera']}),
  stops: [
    [
      'home-downloading',
      'Main',
      steps(
        // A request that is never answered.
        ({context}) => context.route('**/sync/pull*', () => {}),
        phone => phone.enterPassword('ravi'),
        see('Downloading'),
      ),
    ],
    ['clients-downloading', 'Clients', steps('Clients')],
    ['centers-downloading', 'Centers', steps(home, 'Centers', see('Still downloading'))],
    [
      'document-failed',
      'Client',
      steps(
        ({context}) => context.unrouteAll({behavior: 'ignoreErrors'}),
        phone => phone.restart(),
        see('Last sync'),
        ({context}) =>
          context.route('**/documents**', route =>
            route.fulfill({
              status: 413,
              json: {
                code: 'fileTooLarge',
                error: 'This file is too large.',
                params: {name: '1', max: 10},
              },
            }),
          ),
        openBorrower,
        tab('Documents'),
        'Add document',
        'Camera',
        photograph,
        see('Failed'),
      ),
    ],
    [
      'home-clock-wrong',
      'Main',
      steps(
        ({page}) => page.evaluate(async () => void (await navigator.serviceWorker.ready)),
        offline,
        ({page}) => page.clock.setSystemTime(60_000),
        phone => phone.restart(),
        see('clock is wrong'),
      ),
    ],
    [
      'sheet-unavailable',
      'Sheet',
      steps(phone => openSheet(phone, 'Rampur East'), see('cannot be opened')),
    ],
  ],
};

const officerLeaves: Leg = {
  title: 'an officer leaves the branch',
  async begin(openPhone, server) {
    await addLakeside(server);
    return openPhone('priya');
  },
  stops: [
    ['officer-deactivate', 'Officer', steps(drawer('Officers'), 'Meera', 'Deactivate')],
    ['officer-inactive', 'Officer', steps('Deactivate', see('need another officer'))],
    ['center-no-officer', 'Center', steps('Lakeside', see('has been deactivated'))],
    [
      'officers-stale',
      'Officers',
      steps(home, offline, drawer('Officers'), see('Showing what was last loaded')),
    ],
    [
      'sheet-no-rows',
      'Sheet',
      steps(
        online,
        back,
        'Collections',
        'New sheet',
        tap(/^Center:/),
        'Lakeside',
        phone => phone.field('Meeting date').fill(toTypedDate(addDaysTo(branchToday(), -10), 'IN')),
        'Open sheet',
        see('Nothing to collect'),
      ),
    ],
  ],
};

export const OUTAGE_LEGS = [poorPhone, officerLeaves];
