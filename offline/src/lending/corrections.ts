import type {PushReply} from '@field/core/changes/change';
import type {NewId} from '@field/core/changes/ids';
import type {LedgerLine} from '@field/core/entities/ledgerLine';
import {isProblemCode} from '@field/core/problems/texts';
import type {Api} from '../http/api';
import {creation, type Edit} from '../store/edits';
import type {Outcome, Store} from '../store/store';

export type Correction = {loanAmount: number; savingsAmount: number; reason: string};

/** Reverses a line and, unless the right amounts are 0, posts them in its place. */
function correctionOf(line: LedgerLine, right: Correction, newId: NewId): Edit[] {
  const {id, clientId, date} = line;
  const {loanAmount, savingsAmount, reason} = right;
  const common = {clientId, date, reason};
  const reversal = creation('ledgerLine', newId(), {...common, kind: 'reversal', reversesId: id});
  if (!loanAmount && !savingsAmount) return [reversal];
  return [
    reversal,
    creation('ledgerLine', newId(), {
      ...common,
      kind: line.kind === 'withdrawal' ? 'withdrawal' : 'payment',
      correctsId: id,
      ...(loanAmount > 0 && {loanAccountId: line.loanAccountId, loanAmount}),
      ...(savingsAmount > 0 && {savingsAccountId: line.savingsAccountId, savingsAmount}),
    }),
  ];
}

/** A line too old to be on the phone cannot be judged there, so its correction goes online. */
export async function correctLine(
  {store, api}: {store: Store; api: Pick<Api, 'post'>},
  line: LedgerLine,
  right: Correction,
): Promise<Outcome> {
  if (store.book.get('ledgerLine', line.id)) {
    return store.save(newId => correctionOf(line, right, newId));
  }
  const newId = store.newIds();
  const unit = newId();
  const changes = correctionOf(line, right, newId).map(({fields: payload, ...edit}) => ({
    ...edit,
    id: newId(),
    payload,
    baseVersion: 0,
    unit,
  }));
  const {results} = await api.post<PushReply>('/sync/push', {changes});
  const [code] = results.flatMap(result =>
    result.status === 'ok' || result.code === 'waiting' ? [] : result.code,
  );
  if (code) return {ok: false, problems: [{code: isProblemCode(code) ? code : 'invalid'}]};
  return {ok: true, recordIds: changes.map(change => change.recordId)};
}
