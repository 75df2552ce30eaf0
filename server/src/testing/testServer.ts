import type {Role} from '@field/core/branch/branch';
import {DAY_MS} from '@field/core/values/dates';
import {storeOfficer} from '../auth/accounts';
import {hashPassword} from '../auth/passwords';
import {startSession} from '../auth/sessions';
import {addBranch} from '../store/branches';
import type {Db} from '../store/tables';
import type {Caller} from '../auth/caller';
import {type FakeOptions, startFakeServer} from './fakeServer';

export const TEST_PASSWORD = 'a test password';

/** Made once, since hashing is slow by design. */
let passwordHash: string | undefined;

/** Wednesday 10 March 2027, 10:00 in the test branch. */
export const TEST_START = Date.UTC(2027, 2, 10, 4, 30);

export const TEST_BRANCH = {name: 'Gaya', country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'};

/** `token` outlasts any move of the test's clock. */
export type TestUser = Caller & {name: string; username: string; token: string};

export async function addTestUser(
  db: Db,
  person: Pick<TestUser, 'branchId' | 'name' | 'role'>,
  now: number,
): Promise<TestUser> {
  const user = {...person, username: person.name.toLowerCase()};
  passwordHash ??= await hashPassword(TEST_PASSWORD);
  const id = await storeOfficer(db, user, passwordHash, now);
  const {sessionToken} = await startSession(db, id, now, 36_500 * DAY_MS);
  return {...user, id, active: true, token: sessionToken};
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The fake with a branch, an administrator and two officers. Set `clock.now` to move time. */
export async function startTestServer(options: Omit<FakeOptions, 'now'> = {}) {
  const clock = {now: TEST_START};
  const fake = await startFakeServer({requestsPerMinute: 1e9, ...options, now: () => clock.now});
  const {db} = fake.database;
  const branch = await addBranch(db, TEST_BRANCH);

  const addUser = (name: string, role: Role, branchId = branch.id) =>
    addTestUser(db, {branchId, name, role}, clock.now);

  /** One call over HTTP, with JSON both ways. */
  async function call(
    user: {token: string} | undefined,
    method: string,
    path: string,
    body?: unknown,
  ) {
    const reply = await fetch(fake.url + path, {
      method,
      headers: {
        ...(user && {authorization: `Bearer ${user.token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    return {
      status: reply.status,
      headers: reply.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  return {
    ...fake,
    clock,
    branch,
    admin: await addUser('Priya', 'admin'),
    officer: await addUser('Ravi', 'officer'),
    colleague: await addUser('Meera', 'officer'),
    addUser,
    /** Adds another branch, and returns its administrator. */
    addOtherBranch: async (adminName = 'Zara') =>
      addUser(adminName, 'admin', (await addBranch(db, {...TEST_BRANCH, name: 'Patna'})).id),
    call,
  };
}
