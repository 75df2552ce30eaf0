import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ENTITY_NAMES, entityOf} from '@field/core/entities';
import {Book} from '@field/core/records/book';
import {selectAll} from '@field/server/register/branchRecords';
import type {TestServer, TestUser} from '@field/server/testing/testServer';
import {parse} from 'csv-parse/sync';

const fileNamed = (name: string) => readFileSync(join(__dirname, 'files', name), 'utf8');

export const CLEAN = fileNamed('clean.csv');
export const AS_KEPT = fileNamed('as-kept.csv');

/** What both files hold. */
export const TOTALS = {
  centers: 2,
  groups: 3,
  clients: 4,
  loans: 4,
  outstanding: 112_158,
  savings: 1650,
};

const PRODUCT = {name: 'Weekly 52', annualRatePct: 24, frequency: 'weekly', feePct: 1};
const LIMITS = {minAmount: 1000, maxAmount: 20_000, minTerm: 10, maxTerm: 50};

/** A branch that has only its people and one product, as its administrator reaches it. */
export async function branchOf(server: TestServer, admin: TestUser = server.admin) {
  async function push(user: TestUser, ...changes: object[]) {
    const unit = randomUUID();
    const whole = changes.map(change => ({
      id: randomUUID(),
      recordId: randomUUID(),
      op: 'create',
      baseVersion: 0,
      unit,
      ...change,
    }));
    const {body} = await server.call(user, 'POST', '/sync/push', {changes: whole});
    expect(body.results.filter(({status}) => status !== 'ok')).toEqual([]);
    return whole[0].recordId;
  }

  const request = (path: string, body?: FormData) =>
    fetch(`${server.url}/register/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {authorization: `Bearer ${admin.token}`},
      body,
    });

  function upload(path: string, content: string | Buffer, choices = {}) {
    const form = new FormData();
    form.append('choices', JSON.stringify(choices));
    form.append('file', new Blob([content]), 'register');
    return request(path, form);
  }

  const bytesOf = async (reply: Promise<Response>) =>
    Buffer.from(await (await reply).arrayBuffer());
  const exported = (query: string) => bytesOf(request(`export?${query}`));

  return {
    productId: await push(admin, {entity: 'loanProduct', payload: {...PRODUCT, ...LIMITS}}),
    push,
    preview: async (content, choices?) => (await upload('preview', content, choices)).json(),
    import: async (content, choices?) => (await upload('import', content, choices)).json(),
    problemFile: (content, format: string) => bytesOf(upload(`problems?format=${format}`, content)),
    exported,
    exportedRows: async (query: string): Promise<any[]> =>
      parse(await exported(`format=csv&${query}`), {bom: true, columns: true}),
    async book() {
      const book = new Book({entityOf});
      for (const entity of ENTITY_NAMES) {
        for (const record of await selectAll(server.database.db, admin.branchId, entity))
          book.put(entity, record);
      }
      return book;
    },
  };
}

export type TestBranch = Awaited<ReturnType<typeof branchOf>>;
