// What the fixtures hold, as 0.1.0 stored it. These figures never change.
import {JPEG_BYTES} from '@field/server/testing/oneClient';
import type {Server} from './server';

export const photoOf = (name: string) =>
  Buffer.concat([JPEG_BYTES, Buffer.from(`photo of ${name}`)]);

export const AT_BACKUP = {
  clients: 'Asha Bina Devi Gita Hema Indu Kala Lata Nila Rani Uma Veda Yami Zoya',
  owed: {
    ...{asha: 800, bina: 800, 'bina-2': 400, gita: 800, devi: 0},
    ...{uma: 800, veda: 929.5, yami: 900, rani: 1000, hema: 0, indu: 0},
  },
  saved: {
    ...{asha: 40, 'asha-2': 20, gita: 40, devi: 40, veda: 20, yami: 20, zoya: 0},
    ...{hema: 90, indu: 20, kala: 20, lata: 0, nila: 20},
  },
  /** Repayments and deposits. */
  sheets: {
    'Atri 2026-12-24': [0, 20],
    'Belaganj 2026-12-24': [200, 80],
    'Dobhi 2026-12-24': [100, 40],
    'Konch 2026-12-24': [100, 20],
    'Rampur 2026-12-24': [310, 70],
    'Tekari 2026-12-24': [100, 0],
    'Rampur 2026-12-31': [390, 70],
    'Tekari 2026-12-31': [100, 0],
  },
  reviews: [
    'deactivated applied',
    'deactivated open',
    'differingRow applied',
    'differingRow dismissed',
    'differingRow open',
    'leftBehind dismissed',
    'leftBehind open',
    'overpayment applied',
    'overpayment open',
    'staleRow applied',
    'staleRow open',
  ],
  counts: {identifier: 14, address: 14, collectionEntry: 22, ledgerLine: 39, visit: 10},
  photos: {Asha: [photoOf('Asha')]},
  trackPoints: 0,
};

/** Since the backup: the sheets of Rampur and Tekari, Sita with her photo, and part of a path. */
export const IN_DATA_FOLDER = {
  ...AT_BACKUP,
  clients: 'Asha Bina Devi Gita Hema Indu Kala Lata Nila Rani Sita Uma Veda Yami Zoya',
  owed: {...AT_BACKUP.owed, asha: 700, bina: 700, 'bina-2': 350, gita: 700, uma: 700},
  saved: {...AT_BACKUP.saved, asha: 60, 'asha-2': 30, gita: 60, devi: 60},
  sheets: {...AT_BACKUP.sheets, 'Rampur 2027-01-07': [350, 70], 'Tekari 2027-01-07': [100, 0]},
  counts: {identifier: 15, address: 15, collectionEntry: 29, ledgerLine: 46, visit: 13},
  photos: {...AT_BACKUP.photos, Sita: [photoOf('Sita')]},
  trackPoints: 3,
};

/** Only on the phone: the sheet of Konch, Tara with her photo, and the rest of the path. */
export const WITH_UNSENT_WORK = {
  ...IN_DATA_FOLDER,
  clients: 'Asha Bina Devi Gita Hema Indu Kala Lata Nila Rani Sita Tara Uma Veda Yami Zoya',
  owed: {...IN_DATA_FOLDER.owed, veda: 779.5},
  saved: {...IN_DATA_FOLDER.saved, veda: 50},
  sheets: {...IN_DATA_FOLDER.sheets, 'Konch 2027-01-07': [150, 30]},
  counts: {identifier: 16, address: 16, collectionEntry: 30, ledgerLine: 47, visit: 15},
  photos: {...IN_DATA_FOLDER.photos, Tara: [photoOf('Tara')]},
  trackPoints: 5,
};

/** Reads the same summary from a server, over HTTP. */
export async function booksOf(server: Server) {
  const admin = await server.signIn('priya');
  const records = await admin.pull();
  const all = (entity: string) => Object.values(records[entity]);
  const byHolder = (entity: string, field: string) =>
    Object.fromEntries(
      all(entity).map(account => [account.id.replace(/^(loan-of|savings)-/, ''), account[field]]),
    );

  const photos: Record<string, Buffer[]> = {};
  for (const {clientId, fileKey} of all('document')) {
    (photos[records.client[clientId].firstName] ??= []).push(
      await admin.get(`/documents/${fileKey}`),
    );
  }
  const ravi = all('officer').find(({name}) => name === 'Ravi');
  const {points} = await admin.get(`/tracks?officerId=${ravi.id}&date=2027-01-07`);

  return {
    clients: all('client')
      .map(({firstName}) => firstName)
      .sort()
      .join(' '),
    owed: byHolder('loanAccount', 'outstanding'),
    saved: byHolder('savingsAccount', 'balance'),
    sheets: Object.fromEntries(
      all('collectionSheet').map(({centerId, meetingDate, collectedTotal, savingsTotal}) => [
        `${records.center[centerId].name} ${meetingDate}`,
        [collectedTotal, savingsTotal],
      ]),
    ),
    reviews: all('reviewItem')
      .map(({kind, status}) => `${kind} ${status}`)
      .sort(),
    counts: Object.fromEntries(
      Object.keys(AT_BACKUP.counts).map(entity => [entity, all(entity).length]),
    ),
    photos,
    trackPoints: points.length,
  };
}
