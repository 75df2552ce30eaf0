import {SYNC_LIMITS} from '@field/core/records/change';
import {OUTSIDE_CODES} from '@field/core/testing/outsideCodes';
import {creation, revision} from '@field/offline/store/edits';
import {sendUpload} from '@field/offline/uploads/transfer';
import {ATTEMPT_LIMITS} from '@field/server/auth/throttle';
import {call, documentForm, outcomesOf, push, unitOf} from '../server/support/calls';
import {openStockedBranch, RECORDS} from '../server/support/stockedBranch';
import {openPhone} from './rig';

let server, creations, phone;

beforeAll(async () => {
  ({server, creations} = await openStockedBranch());
  phone = await openPhone(server, server.officer);
  await phone.sync();
});
afterAll(() => server.close());

const pushing = async (changes, user = server.officer) =>
  outcomesOf(await push(server.url, user, changes)).at(-1);
const posting = async (path, body) =>
  outcomesOf(await call(server.url, server.admin, 'POST', path, body))[0];
const guessing = () =>
  posting('/account/password', {currentPassword: 'a guess', newPassword: 'a new password'});
const saving = async (...edits) => (await phone.store.save(edits)).problems?.[0].code;
const renaming = (lastName, seen?) => revision('client', RECORDS.client, {lastName}, seen);
const newGroup = name => unitOf(name, ...creations(name).group);

/** The rest of the table in core/src/problems/refusals.test.ts. */
const PROVOKE = {
  notAChange: () => pushing(['a text']),
  async unknownField() {
    const [change] = newGroup('later');
    const changes = [{...change, payload: {...change.payload, motto: 'Together'}}];
    return (await phone.api.post('/sync/push', {changes})).results[0].code;
  },
  waiting: () => pushing([{...newGroup('late')[0], after: ['change-never-sent']}]),
  staleEpoch: () => posting('/sync/push', {changes: newGroup('stale'), epoch: 'earlier'}),
  idTaken() {
    const [sheet, row] = unitOf('taken', ...creations('taken').collectionSheet);
    return pushing([sheet, {...row, id: RECORDS.reviewItem}], server.admin);
  },
  usernameTaken: () => posting('/officers', {name: 'Ravi', username: 'RAVI'}),
  lastAdministrator: () => posting(`/officers/${server.admin.id}`, {role: 'officer'}),
  wrongPassword: guessing,
  async tooManyPasswords() {
    for (let tries = 0; tries < ATTEMPT_LIMITS.pair; tries++) await guessing();
    return guessing();
  },
  documentIdTaken: () =>
    posting('/documents', documentForm({id: RECORDS.document, clientId: 'client-bina'})),
  async changedMeanwhile() {
    const opened = phone.store.book.get('client', RECORDS.client);
    await saving(renaming('Devi'));
    return saving(renaming('Kumari', {opened}));
  },
  alreadySaved: () =>
    saving(creation('group', RECORDS.group, {centerId: RECORDS.center, name: 'Lotus'})),
  saveFailed() {
    jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full.'));
    return saving(renaming('Sharma'));
  },
  unitTooLarge: () => saving(...Array(SYNC_LIMITS.changesPerPush + 1).fill(renaming('Singh'))),
  fileLost() {
    const emptyFolder = {upload: async () => ({kind: 'missing'})};
    const upload = {
      id: 'photo-lost',
      clientId: RECORDS.client,
      kind: 'photo',
      file: {name: 'a.jpg'},
    };
    return sendUpload(phone.api, emptyFolder, upload, {}).catch(error => error.code);
  },
};

test.each(OUTSIDE_CODES)('%s', async code => expect(await PROVOKE[code]()).toBe(code));
