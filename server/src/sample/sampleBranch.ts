import type {Branch, Role} from '@field/core/branch/branch';
import {SETTINGS_ID} from '@field/core/branch/branchSettings';
import {createRandom, type Random} from '@field/core/testing/random';
import {addDaysTo, DAY_MS, dayOf, type IsoDate, weekdayOf} from '@field/core/values/dates';
import {addBranch, withBranchLock} from '../store/branches';
import type {Database} from '../store/database';
import {saveOfficer} from '../auth/saveOfficer';
import {SampleAuthor, seededIds} from './author';
import {addCenter, type SampleCenter} from './centers';
import {
  addProducts,
  applyForLoan,
  disburse,
  holdMeeting,
  type Member,
  openSavings,
  takeAllCash,
} from './lending';
import {GROUP_NAMES, VISIT_NOTES} from './names';
import {near, onboard} from './people';

export type SampleOptions = {
  /** The first officer's clients. A colleague has one small center besides. */
  clients: number;
  /** How many past meetings each center has had. */
  weeks?: number;
  seed: number;
  now: number;
  /** Called for each past day, the oldest first, once its meetings are held. */
  afterDay?: (sample: SampleBranch, daysAgo: number) => Promise<void>;
};

export type SampleOfficer = {id: string; name: string; role: Role; username: string};

/** `officers` are the first officer, the colleague and the administrator. */
export type SampleBranch = {branch: Branch; officers: SampleOfficer[]};

const CLIENTS_PER_CENTER = 30;
const CLIENTS_PER_GROUP = 5;
const COLLEAGUE_CLIENTS = 10;

const DETAILS = {name: 'Gaya', country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'};

const STAFF = [
  {name: 'Ravi Ranjan', role: 'officer', username: 'ravi'},
  {name: 'Meera Joshi', role: 'officer', username: 'meera'},
  {name: 'Priya Nair', role: 'admin', username: 'priya'},
] as const;

type Scene = {random: Random; today: IsoDate; productId: string; weeks: number; at: number};

/** Onboards a center's clients. The last is still pending, and another has a loan to be decided. */
function fillCenter(center: SampleCenter, serials: number[], scene: Scene): Member[] {
  const {officer, centerId} = center;
  const {random, at} = scene;
  const members: Member[] = [];
  let groupId = '';
  serials.forEach((serial, index) => {
    const isLeader = index % CLIENTS_PER_GROUP === 0;
    const name = GROUP_NAMES[index / CLIENTS_PER_GROUP];
    if (isLeader) groupId = officer.startUnit().create('group', {centerId, name});
    const clientId = onboard(officer, {...scene, serial, place: center, groupId});
    if (index > 0 && index === serials.length - 1) return;
    officer.update('client', clientId, 1, {status: 'active'});
    if (isLeader) {
      officer.update('group', groupId, 1, {leaderClientId: clientId});
      const note = random.pick(VISIT_NOTES);
      officer.create('visit', {
        clientId,
        purpose: 'followUp',
        at,
        note,
        ...near(center, 0.01, random),
      });
    }
    const member = openSavings(officer, clientId, random);
    const loan = index % 15 === 7 ? undefined : applyForLoan(officer, {...scene, clientId});
    members.push({...member, loan: index === 8 ? undefined : loan});
  });
  return members;
}

/** Adds a branch of made-up people. All of it goes through the same push as a phone's work. */
export async function addSampleBranch(
  database: Database,
  {clients, weeks = 4, seed, now, afterDay}: SampleOptions,
): Promise<SampleBranch> {
  const random = createRandom(seed);
  const today = dayOf(now, DETAILS.timeZone);
  const daysAgo = (days: number) => now - days * DAY_MS;
  const founded = daysAgo(7 * weeks + 7);
  const branch = await addBranch(database.db, DETAILS, `b${seededIds(random)()}`);
  const officers = STAFF.map(person => ({...person, id: `o${seededIds(random)()}`}));
  const authors: SampleAuthor[] = [];
  for (const {id, name, role} of officers) {
    await withBranchLock(database.db, branch.id, (db, locked) =>
      saveOfficer(db, locked, {id, name, role, active: true}, {changedBy: id, changedAt: founded}),
    );
    authors.push(new SampleAuthor(database, {id, role, branchId: branch.id, active: true}, random));
  }
  const [officer, colleague, admin] = authors as [SampleAuthor, SampleAuthor, SampleAuthor];
  const pushAll = async (at: number, ...order: SampleAuthor[]) => {
    for (const author of order) await author.push(at);
  };

  const scene = {random, today, weeks, productId: addProducts(admin), at: founded};
  const centerCount = Math.ceil(clients / CLIENTS_PER_CENTER);
  const centers = Array.from({length: centerCount + 1}, (_, index) => {
    const isVisible = index < centerCount;
    const center = addCenter(admin, {
      index,
      officer: isVisible ? officer : colleague,
      today,
      random,
    });
    const first = index * CLIENTS_PER_CENTER;
    const size = isVisible ? Math.min(CLIENTS_PER_CENTER, clients - first) : COLLEAGUE_CLIENTS;
    const members = fillCenter(
      center,
      Array.from({length: size}, (_n, n) => first + n),
      scene,
    );
    // From 1 to 7, so that today's meeting is still to be held.
    const sinceLastMeeting = ((weekdayOf(today) - center.meetingWeekday + 6) % 7) + 1;
    return {...center, members, sinceLastMeeting};
  });
  await pushAll(founded, admin, officer, colleague);

  for (const {members, sinceLastMeeting} of centers) {
    const firstMeeting = addDaysTo(today, -sinceLastMeeting - 7 * (weeks - 1));
    for (const {loan} of members) if (loan) disburse(admin, loan.id, firstMeeting);
  }
  await admin.push(daysAgo(7 * weeks));

  for (let days = 7 * weeks; days > 0; days--) {
    const meetingDate = addDaysTo(today, -days);
    for (const center of centers) {
      if ((days - center.sinceLastMeeting) % 7 !== 0) continue;
      holdMeeting(center.officer, {...center, meetingDate, random});
    }
    await pushAll(daysAgo(days), officer, colleague);
    await afterDay?.({branch, officers}, days);
  }
  await takeAllCash(database.db, admin, addDaysTo(today, -1));
  admin.startUnit().create('branchSettings', {requiresPin: false}, SETTINGS_ID);
  const fair = addDaysTo(today, 42);
  admin.startUnit().create('holiday', {name: 'District fair', from: fair, to: addDaysTo(fair, 1)});
  await admin.push(daysAgo(1));
  return {branch, officers};
}
