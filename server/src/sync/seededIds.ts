import {createHash} from 'node:crypto';
import {idSeries} from '@field/core/records/ids';

/** A push is judged again after each load, and must come to the same ids every time. */
export const seededIds = (seed: string) =>
  idSeries(count => createHash('sha256').update(seed).digest().subarray(0, count));
