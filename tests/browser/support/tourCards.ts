import {choosePictureOf, denseSecureCode} from './cards';
import {newcomer, onboard, WITH_CAMERA_AND_GPS} from './onboarding';
import type {Leg} from './tour';
import {chip, home, menuItem, openMenu, search, see, steps, switchTo, tap, type} from './tourSteps';

const picture = (code: string) => phone => choosePictureOf(phone, code);

const scanning: Leg = {
  title: 'a client is onboarded from her cards, and her group is activated',
  begin: openPhone => openPhone('ravi', WITH_CAMERA_AND_GPS),
  stops: [
    [
      'scan-card',
      'Onboarding',
      steps('New client', 'Scan the card', phone => phone.page.locator('video').waitFor()),
    ],
    ['scan-filled', 'Onboarding', steps(picture(denseSecureCode()), see('Card read'))],
    [
      'scan-masked',
      'Onboarding',
      steps('Next', see('ends in 7058'), 'Keep only the last 4', 'Next', see('cannot be the only')),
    ],
    [
      'scan-number',
      'Onboarding',
      steps(tap('Back'), 'Scan the card', picture('ABC1234567'), see('Use this as')),
    ],
    [
      'scan-recap',
      'Onboarding',
      steps(
        'Use the number',
        'Next',
        see('Identifier 2'),
        'Next',
        see('Village'),
        'Next',
        'New group',
        type('Group name', 'Sunrise'),
        tap('Add'),
        see(/^Sunrise/),
      ),
    ],
    [
      'group-pending',
      'Group',
      steps(
        'Submit',
        see('Client saved'),
        home,
        'Centers',
        tap(/Rampur East/),
        tap(/^Sunrise/),
        see('1 member is pending'),
      ),
    ],
    [
      'group-activated',
      'Group',
      steps('Activate', see('Activate this member?'), tap('Activate'), see('1 member activated')),
    ],
  ],
};

const duplicates: Leg = {
  title: 'an officer asks for a transfer, and the administrator merges a duplicate',
  async begin(openPhone, server) {
    const [taken] = (await server.book('meera')).find('identifier', 'type', 'nationalId');
    const phone = await openPhone('ravi');
    await onboard(phone, newcomer(1, {id: taken.value}));
    await phone.backToHome();
    await onboard(phone, newcomer(2));
    return phone;
  },
  stops: [
    [
      'transfer-asked',
      'Sync',
      steps(
        home,
        see('1 to decide'),
        tap(/pending change/),
        'Ask for a transfer',
        see('Transfer asked for'),
        see('1 pending change'),
      ),
    ],
    [
      'transfer-review',
      'Reviews',
      steps(switchTo('priya'), '1 item to review', see('Transfer: Doja Tirkey')),
    ],
    [
      'merge-find',
      'Merge',
      steps(
        'Move client',
        see('move with her'),
        'Move client',
        see('Nothing to review'),
        home,
        'Clients',
        search('Foja'),
        tap(/Foja Tirkey/),
        openMenu,
        menuItem('Merge a duplicate'),
        search('Devi'),
      ),
    ],
    [
      'merge-refused',
      'Merge',
      steps(
        phone => phone.page.getByRole('button', {name: /owed/}).first().click(),
        chip('Keep this: Foja Tirkey'),
        see('cannot be closed'),
      ),
    ],
    [
      'merge-question',
      'Merge',
      steps(chip(/^Keep this: (?!Foja)/), tap('Merge'), see('cannot be undone')),
    ],
    [
      'merged-client',
      'Client',
      steps(
        tap('Merge'),
        see(/^Merged/),
        home,
        'Clients',
        search('Foja'),
        tap(/Foja Tirkey/),
        see('was a duplicate'),
      ),
    ],
  ],
};

export const CARD_LEGS = [scanning, duplicates];
