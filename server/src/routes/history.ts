import {historyPageSchema} from '@field/core/protocol/history';
import {idField} from '@field/core/records/fields';
import {z} from 'zod';
import {ApiError} from '../http/errors';
import {problemText} from '../problemText';
import {readHistory} from '../store/history';
import {reachRecord} from '../auth/reach';
import type {Routes} from './routes';

export const historyRoutes: Routes = (api, {database: {db}}) => {
  api.get(
    '/history/:entity/:id',
    {
      schema: {
        summary: 'Read who changed what about a client or a center, newest first',
        params: z.object({entity: z.enum(['client', 'center']), id: idField}),
        querystring: z.object({before: z.coerce.number().int().min(0).optional()}),
        response: {200: historyPageSchema},
      },
    },
    async ({caller, params, query}) => {
      const {reach} = await reachRecord(db, caller, params);
      if (reach !== 'now') throw new ApiError(404, 'notFound', problemText({code: 'notFound'}));
      return readHistory(db, {...params, branchId: caller.branchId}, query.before);
    },
  );
};
