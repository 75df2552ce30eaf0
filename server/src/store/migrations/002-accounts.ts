import type {Kysely} from 'kysely';
import {createTable, type TableShape} from './createTable';

// prettier-ignore
const TABLES: Record<string, TableShape> = {
  account: {
    columns: {
      id: 'text', branchId: 'text?', username: 'text', passwordHash: 'text',
      mustChangePassword: 'flag', lastSyncAt: 'int?',
    },
    key: ['id'],
    references: {id: 'officer'},
    unique: [['username']],
  },
  session: {
    columns: {
      id: 'text', branchId: 'text', officerId: 'text', rotationKey: 'text', refreshHash: 'text',
      formerRefreshHash: 'text?', issuedAt: 'int', lost: 'flag',
    },
    key: ['id'],
    references: {officerId: 'officer'},
    indexes: [['officerId']],
  },
  sessionToken: {
    columns: {hash: 'text', sessionId: 'text', expiresAt: 'int'},
    key: ['hash'],
    indexes: [['expiresAt']],
  },
  signInTicket: {
    columns: {
      hash: 'text', purpose: 'text', accountId: 'text', challenge: 'text', redirectUri: 'text',
      expiresAt: 'int',
    },
    key: ['hash'],
  },
  signInAttempt: {
    columns: {id: 'text', usernameHash: 'text', addressHash: 'text', at: 'int'},
    key: ['id'],
    indexes: [['usernameHash'], ['addressHash'], ['at']],
  },
};

export async function createAccounts(db: Kysely<unknown>) {
  for (const [name, shape] of Object.entries(TABLES)) await createTable(db, name, shape);
}
