import {dateField, idField} from '@field/core/records/fields';
import {dayPathSchema, TRACKING, trackPointSchema} from '@field/core/paths/tracks';
import {z} from 'zod';
import {ApiError} from '../http/errors';
import {selectRecords} from '../store/records';
import {dayPathOf, savePoints} from '../tracks/dayPaths';
import {type Routes, serializerCompiler} from './routes';

const forbidden = (message: string) => new ApiError(403, 'forbidden', message);

export const trackRoutes: Routes = (api, {database}) => {
  api.post(
    '/tracks',
    {
      schema: {
        summary: "Add points to the caller's own path; a repeat adds nothing",
        body: z.object({points: z.array(trackPointSchema).max(TRACKING.perBatch)}),
        response: {200: z.object({received: z.int()})},
      },
      config: {openToDeactivated: true},
    },
    async ({caller, body: {points}}) => {
      if (points.some(({officerId = caller.id}) => officerId !== caller.id)) {
        throw forbidden('You can add only to your own path.');
      }
      await savePoints(database.db, caller, points);
      return {received: points.length};
    },
  );

  api.get(
    '/tracks',
    {
      schema: {
        summary: "Read an officer's day, in order of time",
        querystring: z.object({officerId: idField.optional(), date: dateField}),
        response: {200: dayPathSchema},
      },
      serializerCompiler,
    },
    async ({caller, query: {officerId = caller.id, date}}) => {
      if (officerId !== caller.id && caller.role !== 'admin') {
        throw forbidden('You can read only your own path.');
      }
      const [officer] = await selectRecords(database.db, caller.branchId, 'officer', 'id', [
        officerId,
      ]);
      if (!officer) throw new ApiError(404, 'notFound', 'Your branch has no such officer.');
      return database.snapshot(db => dayPathOf(db, caller, officerId, date));
    },
  );
};
