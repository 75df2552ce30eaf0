import type {Kysely} from 'kysely';
import {createTable} from './createTable';

// prettier-ignore
export const createTracks = (db: Kysely<unknown>) =>
  createTable(db, 'trackPoint', {
    columns: {
      branchId: 'text', officerId: 'text', dayDate: 'text', id: 'text',
      lat: 'real', lng: 'real', accuracyM: 'real', at: 'int',
    },
    key: ['branchId', 'officerId', 'dayDate', 'id'],
    references: {officerId: 'officer'},
  });
