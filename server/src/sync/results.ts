import type {Rejected} from '@field/core/protocol/sync';
import type {Problem} from '@field/core/problems/problem';
import {problemText} from '../problemText';

export const rejected = (id: string, problem: Problem): Rejected => ({
  id,
  status: 'rejected',
  ...problem,
  error: problemText(problem),
});

export const waiting = (id: string) => rejected(id, {code: 'waiting'});
