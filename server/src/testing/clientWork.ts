import {randomBytes} from 'node:crypto';
import type {Result, Row} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import {idSeries} from '@field/core/records/ids';
import type {EntityName, Fields} from '@field/core/records/record';
import {newClient} from '@field/core/testing/newClient';
import {selectRecords} from '../store/records';
import type {TestServer, TestUser} from './testServer';

type Draft = Omit<Change, 'id' | 'baseVersion'> & {baseVersion?: number};

/** Requests about clients and centers as any HTTP client would write them, with no phone's checks. */
export function clientWork(server: TestServer) {
  const newId = idSeries(randomBytes);

  const create = (entity: EntityName, payload: Fields): Draft => ({
    op: 'create',
    entity,
    recordId: newId(),
    payload,
  });

  const edit = ({entity, id, version}: Omit<Row, 'data'>, payload?: Fields): Draft => ({
    op: payload ? 'update' : 'delete',
    entity,
    recordId: id,
    baseVersion: version,
    payload,
  });

  /** Pushes one unit. Its outcome is `ok`, or the code of the change that was not taken. */
  async function push(user: TestUser, ...drafts: Draft[]) {
    const unit = newId();
    const changes = drafts.map(draft => ({baseVersion: 0, ...draft, id: newId(), unit}));
    const {results}: {results: Result[]} = (
      await server.call(user, 'POST', '/sync/push', {changes})
    ).body;
    const codes = results.flatMap(result => (result.status === 'ok' ? [] : result.code));
    return {results, outcome: codes.find(code => code !== 'waiting') ?? codes[0] ?? 'ok'};
  }

  async function add(user: TestUser, first: Draft, ...rest: Draft[]) {
    const {outcome} = await push(user, first, ...rest);
    if (outcome !== 'ok') throw new Error(`Refused: ${outcome}`);
    return first.recordId;
  }

  async function find(entity: EntityName, column: string, key: string) {
    const {database, branch} = server;
    const records = await selectRecords(database.db, branch.id, entity, column as 'id', [key]);
    return records.map(record => ({...record, entity}));
  }

  async function read(entity: EntityName, id: string) {
    const [record] = await find(entity, 'id', id);
    if (!record) throw new Error(`No ${entity} ${id}`);
    return record;
  }

  const addCenter = (name: string, officer: TestUser) =>
    add(
      server.admin,
      create('center', {name, officerId: officer.id, meetingWeekday: 3, meetingTime: '09:30'}),
    );

  /** A pending client with one passport and a home address. */
  async function onboard(user: TestUser, centerId: string, passport: string) {
    const [clientId, identifierId, homeId] = [newId(), newId(), newId()];
    const creates = newClient([clientId, identifierId, homeId], {centerId}, {value: passport});
    await add(user, ...creates);
    return {clientId, identifierId, homeId};
  }

  /** Updates a record as it now is, or with no payload deletes it. */
  const change = async (user: TestUser, entity: EntityName, id: string, payload?: Fields) =>
    (await push(user, edit(await read(entity, id), payload))).outcome;

  return {create, edit, push, add, find, read, addCenter, onboard, change};
}
