import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'kysely';
import {connectDatabase} from '../store/database';
import {giveWay} from './giveWay';

test("a job notices another connection's writes, and not its own", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'give-way-'));
  const connect = async () => (await connectDatabase({file: join(folder, 'field.sqlite')})).db;
  const [job, server] = [await connect(), await connect()];
  await sql`create table notes (text)`.execute(job);
  await giveWay(job);

  const seen = [];
  for (const writer of [job, server, job]) {
    await sql`insert into notes values ('a note')`.execute(writer);
    seen.push((await giveWay(job)).isContended);
  }
  expect(seen).toEqual([false, true, false]);
  await Promise.all([job.destroy(), server.destroy()]);
  rmSync(folder, {recursive: true});
});
