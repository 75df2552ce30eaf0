import {sql} from 'kysely';
import {openTestDatabase} from '../../testing/testDatabase';
import {migrate} from './migrate';

test('a database that a later release has upgraded is refused, with what to do', async () => {
  const {database, drop} = await openTestDatabase();
  const {db, engine} = database;
  await sql`insert into kysely_migration values ('999-later', '2200-01-01')`.execute(db);
  await expect(migrate(db, engine)).rejects.toThrow(/later release.*999-later.*Install that/);
  await drop();
});
