import {sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {draftTable} from '@field/offline/onboarding/drafts';
import {submissionOf} from '@field/offline/onboarding/submission';
import {chunkTable, pointsOn, unsentCount} from '@field/offline/tracking/points';
import {workingDayIn} from '@field/offline/tracking/tracker';
import {isUnsent, uploadTable} from '@field/offline/uploads/uploads';
import {booksOf, photoOf, WITH_UNSENT_WORK} from './support/books';
import {savesOf, upgradedPhone} from './support/phone';
import {restoredServer, upgradedServer} from './support/server';

const TODAY = '2027-01-07';

const ANSWERED_SAVES = [
  ['review', 'collectionSheet', 'Rampur'],
  ['review', 'client', 'Pia Devi'],
  ['review', 'collectionSheet', 'Manpur'],
  ['conflict', 'client', 'Gita Rao'],
  ['failed', 'loanAccount', 'Zoya Rao'],
];

const QUEUED_SAVES = [
  // The server has this one, and its reply was lost.
  ['queued', 'collectionSheet', 'Tekari'],
  ['queued', 'collectionSheet', 'Konch'],
  ['queued', 'client', 'Tara Devi'],
  ['queued', 'client', 'Tara Devi'],
  ['queued', 'client', 'Veda Rao'],
];

const clientNamed = (book, name: string) =>
  book.all('client').find(({firstName}) => firstName === name);

const draftsIn = store =>
  [...store.localTables.all(draftTable)].sort((a, b) => a.savedAt - b.savedAt);

test.each([1, 2])('a phone store of 0.1.0 holds everything at launch %d', async launch => {
  const server = await upgradedServer();
  const earlier = launch > 1 ? await upgradedPhone(server) : undefined;
  await earlier?.store.close();
  const {session, store, readFile} = await upgradedPhone(server, earlier?.device);
  const {book, localTables} = store;

  expect(session.state).toMatchObject({status: 'active', profile: {name: 'Ravi'}});
  expect(session.now()).toBe(server.now());
  expect(savesOf(store)).toEqual([...ANSWERED_SAVES, ...QUEUED_SAVES]);

  const names = book.all('client').map(({firstName}) => firstName);
  expect(names.sort().join(' ')).toBe('Asha Bina Devi Gita Sita Tara Uma Veda Yami Zoya');
  expect(clientNamed(book, 'Tara').phone).toBe('+919876500004');
  const owed = name => book.get('loanAccount', `loan-of-${name}`).outstanding;
  expect(['bina', 'bina-2', 'uma', 'veda'].map(owed)).toEqual([700, 350, 700, 779.5]);
  const saved = name => book.get('savingsAccount', `savings-${name}`).balance;
  expect(['asha', 'asha-2', 'veda'].map(saved)).toEqual([60, 30, 50]);

  const drafts = draftsIn(store);
  expect(drafts).toMatchObject([
    {
      step: 'placement',
      answers: {
        personal: {firstName: 'Jaya', lastName: 'Devi', dateOfBirth: '14/03/1992'},
        identifiers: [{type: 'passport', value: 'J4444444'}],
        address: {village: 'Dobhi', pin: {lat: 24.8, lng: 85.01}},
        placement: {centerId: 'center-dobhi'},
      },
    },
    {step: 'personal', answers: {personal: {firstName: 'माला', dateOfBirth: '14/0'}}},
  ]);
  expect(await readFile(drafts[0].answers.photo.name)).toEqual(photoOf('Jaya'));
  expect(localTables.all(sheetDrafts)).toMatchObject([
    {
      centerName: 'Dobhi',
      date: TODAY,
      rows: [
        {clientName: 'Yami Rao', collected: '120.50', savings: '0', attended: true},
        {clientName: 'Zoya Rao', attended: false},
      ],
    },
  ]);

  const waiting = localTables.all(uploadTable).filter(isUnsent);
  expect(await Promise.all(waiting.map(({file}) => readFile(file.name)))).toEqual([
    photoOf('Tara'),
  ]);
  expect(workingDayIn(store)).toMatchObject({date: TODAY});
  expect(pointsOn(localTables.all(chunkTable), TODAY)).toHaveLength(5);
  expect(unsentCount(localTables.all(chunkTable), store.pullState.epoch)).toBe(2);
  expect([...store.unreadable]).toEqual([]);
});

test('its unsent work arrives once, with no new sign-in', async () => {
  const server = await upgradedServer();
  const {store, sendAll} = await upgradedPhone(server);
  await sendAll();
  expect(await booksOf(server)).toEqual(WITH_UNSENT_WORK);
  expect(savesOf(store)).toEqual(ANSWERED_SAVES);
  expect(store.localTables.all(uploadTable).filter(isUnsent)).toEqual([]);
  expect(clientNamed(store.confirmedBook, 'Tara').phone).toBe('+919876500004');
  expect(clientNamed(store.confirmedBook, 'Veda').phone).toBe('+919876500005');

  // As if the phone had heard none of the replies.
  await (await upgradedPhone(server)).sendAll();
  expect(await booksOf(server)).toEqual(WITH_UNSENT_WORK);
});

test('its draft and open sheet can be submitted, and its stuck saves settled', async () => {
  const server = await upgradedServer();
  const {store, sendAll} = await upgradedPhone(server);
  const setting = {branch: store.owner.branch, today: TODAY, book: store.book};
  const stuck = (state: string) => store.pendingChanges.find(pending => pending.state === state);
  const outcomes = [
    await store.save(newId => submissionOf(draftsIn(store)[0], setting, {at: store.now()}, newId)),
    await submitSheet(store, store.localTables.all(sheetDrafts)[0]),
    await store.decide(stuck('conflict'), {kind: 'keepMine'}),
    await store.decide(stuck('failed'), {
      kind: 'correct',
      fields: {'loan-of-zoya': {principal: 3000}},
    }),
  ];
  expect(outcomes).toMatchObject(Array(4).fill({ok: true}));
  await sendAll();

  expect(await booksOf(server)).toMatchObject({
    owed: {...WITH_UNSENT_WORK.owed, yami: 779.5},
    saved: WITH_UNSENT_WORK.saved,
    sheets: {'Dobhi 2027-01-07': [120.5, 0]},
    photos: {Jaya: [photoOf('Jaya')]},
  });
  expect(clientNamed(store.confirmedBook, 'Gita').phone).toBe('+919876500003');
  expect(store.confirmedBook.get('loanAccount', 'loan-of-zoya')).toMatchObject({principal: 3000});
});

test('after a restore, it brings back what was done since the backup, once', async () => {
  const server = await restoredServer();
  const {session, store, sendAll} = await upgradedPhone(server);
  await session.signIn();
  await sendAll();
  expect(await booksOf(server)).toEqual(WITH_UNSENT_WORK);
  expect(savesOf(store)).toEqual(expect.arrayContaining(ANSWERED_SAVES.slice(-3)));
  expect(clientNamed(store.confirmedBook, 'Tara').phone).toBe('+919876500004');

  // Answers of 0.1.0 do not say which version an edit built on, so the officer may be asked.
  for (const pending of store.pendingChanges) {
    const isEdit = ['home-of-bina', 'client-veda'].includes(pending.changes[0].recordId);
    if (isEdit && pending.state === 'conflict') await store.decide(pending, {kind: 'keepMine'});
  }
  await sendAll();
  expect(store.confirmedBook.get('address', 'home-of-bina').landmark).toBe('Behind the school');
  expect(clientNamed(store.confirmedBook, 'Veda').phone).toBe('+919876500005');
  expect(await booksOf(server)).toEqual(WITH_UNSENT_WORK);
});
