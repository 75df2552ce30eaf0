import {createHash} from 'node:crypto';
import {type AppliedStep, applyChange, checkUnit} from '@field/core/changes/apply';
import type {Change} from '@field/core/changes/change';
import {idSeries} from '@field/core/changes/ids';
import {holdsUnit} from '@field/core/changes/reviewOrder';
import type {Context} from '@field/core/entities/entity';
import type {ReviewItem} from '@field/core/entities/reviewItem';
import {applyDifferingRow, applyHeldCash} from '@field/core/lending/heldCash';
import type {Problem} from '@field/core/problems/problem';
import {dayOf} from '@field/core/values/dates';

type Outcome = {steps: AppliedStep[]; problem?: Problem};

/** The administrator has seen the records as they are now, so versions are not compared. */
function applyHeldUnit(work: Change[], context: Context): Outcome {
  const steps: AppliedStep[] = [];
  for (const held of work) {
    const current = context.book.peek(held.entity, held.recordId);
    if (!current && held.op === 'update') return {steps, problem: {code: 'notFound'}};
    const step = applyChange({...held, baseVersion: current?.version ?? 0}, context);
    if (step) steps.push(step);
  }
  const refused = checkUnit(steps, context);
  return {steps, problem: refused && {code: refused.refusal.code, params: refused.refusal.params}};
}

/** Carries out the work that an item holds: in its officer's name, with an administrator's reach. */
export function applyReview(item: ReviewItem, decision: Change, decided: Context): Outcome {
  const context: Context = {...decided, actor: {id: item.officerId, role: 'admin'}};
  const {kind, reason, at, work = []} = item;
  const [held] = work;
  if (!held || holdsUnit(item)) {
    return applyHeldUnit(work, {...context, at, today: dayOf(at, context.branch.timeZone)});
  }
  // A push is judged again after each load, and must come to the same ids every time.
  const digest = createHash('sha256').update(`${item.id}/${decision.id}`).digest();
  const newId = idSeries(count => digest.subarray(0, count));
  const apply = kind === 'differingRow' ? applyDifferingRow : applyHeldCash;
  return {steps: [], problem: apply({held, reason, newId}, context)};
}
