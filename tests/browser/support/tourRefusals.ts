import {newcomer, onboard, fillWizard, photograph, submit, WITH_CAMERA_AND_GPS} from './onboarding';
import {addZoya, openProfile} from './profile';
import type {Leg} from './tour';
import {
  back,
  chip,
  dismiss,
  drawer,
  home,
  menuItem,
  offline,
  online,
  see,
  steps,
  switchTo,
  tap,
  type,
} from './tourSteps';
import {handOver} from './centers';

const refused: Leg = {
  title: 'the server refuses a number and a move',
  async begin(openPhone, server) {
    const {center} = await addZoya(server);
    const payload = {centerId: center.id, name: 'Neem'};
    const [recordId] = await server.push('ravi', {entity: 'group', payload});
    const [taken] = (await server.book('meera')).find('identifier', 'type', 'nationalId');
    const phone = await openPhone('ravi');
    const move = steps('More actions', menuItem('Move to another group or center'), chip(/^Neem/));
    await phone.goOffline();
    await openProfile(phone);
    await steps(move, 'Save', see('Not synced'), home)(phone, server);
    await onboard(phone, newcomer(1, {id: taken.value}));
    await server.push('priya', {entity: 'group', recordId, op: 'delete', baseVersion: 1});
    await phone.goOnline();
    return phone;
  },
  stops: [
    ['sync-failed', 'Sync', steps(home, see('2 to decide'), tap(/pending change/), see('Failed'))],
    ['sync-correction', 'Sync', tap('Correct')],
    ['sync-discard', 'Sync', steps(dismiss, 'Discard')],
    ['sync-number', 'Sync', steps('Discard', see('1 pending change'))],
    ['sync-number-form', 'Sync', tap('Keep mine')],
    ['sync-number-unchanged', 'Sync', steps('Resend', see('The number is unchanged'))],
  ],
};

const newPhone = ({id, version}: {id: string; version: number}, phone: string) => ({
  op: 'update',
  entity: 'client',
  recordId: id,
  baseVersion: version,
  payload: {phone},
});

const movedOn: Leg = {
  title: 'records change under an officer',
  async begin(openPhone, server) {
    await addZoya(server);
    return openPhone('ravi', WITH_CAMERA_AND_GPS);
  },
  stops: [
    [
      'changed-meanwhile',
      'EditClient',
      steps(
        phone => openProfile(phone),
        offline,
        'Edit personal details',
        type('Phone', '81234 22222'),
        async (_, server) => {
          const other = (await server.book('ravi'))
            .all('client')
            .find(({id}) => id !== 'client-zoya')!;
          await server.push(
            'priya',
            newPhone({id: 'client-zoya', version: 1}, '8123411111'),
            newPhone(other, '8123422222'),
          );
        },
        online,
        // The form's only sign that the sync has finished.
        see('This phone is also used by'),
        'Save',
        see('081234 11111'),
      ),
    ],
    [
      'sync-uploads',
      'Sync',
      steps(
        'Keep editing',
        back,
        'Discard',
        home,
        offline,
        'New client',
        phone => fillWizard(phone, newcomer(1)),
        phone => photograph(phone),
        submit,
        'Add another',
        phone => fillWizard(phone, newcomer(12)),
        'Close and keep the draft',
        home,
        tap(/pending change/),
      ),
    ],
    [
      'client-gone',
      'Client',
      steps(
        phone => openProfile(phone),
        (_, server) => handOver(server, 'ravi', 'meera'),
        online,
        see('not on this phone'),
      ),
    ],
    [
      'sync-in-review',
      'Sync',
      steps(home, see('0 pending changes'), tap(/pending change/), see('In review')),
    ],
    [
      'onboarding-lost-center',
      'Onboarding',
      steps(home, 'Foja Virkey', see('no longer open to you')),
    ],
    [
      'reviews-held-client',
      'Reviews',
      steps(
        'Close and keep the draft',
        switchTo('priya'),
        drawer('Review list'),
        see('New client: Doja Tirkey'),
        see('Document added: Doja Tirkey'),
      ),
    ],
  ],
};

export const REFUSAL_LEGS = [refused, movedOn];
