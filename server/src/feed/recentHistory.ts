import {carryOver} from '@field/core/cash/cashEntry';
import {changeoverDaysOf} from '@field/core/centers/meetings';
import {sheetKey} from '@field/core/collections/collectionSheet';
import {COLLECTION_DAYS} from '@field/core/protocol/recentHistory';
import {type Row, toRow} from '@field/core/protocol/sync';
import type {EntityName} from '@field/core/records/record';
import {addDaysTo, type IsoDate, startOfDay} from '@field/core/values/dates';
import {fromCents} from '@field/core/values/money';
import {type RawBuilder, sql, type SqlBool} from 'kysely';
import type {Caller} from '../auth/caller';
import {selectRecords} from '../store/records';
import type {Db} from '../store/tables';
import {centerIdOf, officerIdOf, officerScope} from './scopes';

/** A pull that asks only for what a phone holds. `agedOutTest` in `core` is the same rule. */
export class RecentHistory {
  /** Only for an administrator. */
  readonly collectionsFrom?: IsoDate;
  /** Whether a row of `feed` is wanted. */
  readonly condition: RawBuilder<SqlBool>;

  constructor(
    private readonly db: Db,
    private readonly caller: Caller,
    historyFrom: IsoDate,
    today: IsoDate,
    timeZone: string,
  ) {
    if (caller.role === 'admin') this.collectionsFrom = addDaysTo(today, -COLLECTION_DAYS);
    const firstInstant = startOfDay(historyFrom, timeZone);
    const {collectionsFrom = ''} = this;
    const has = (entity: EntityName, condition: RawBuilder<unknown>, id = sql`feed.id`) =>
      sql`exists (select 1 from ${sql.table(entity)} own
        where own."branchId" = feed."branchId" and own.id = ${id} and (${condition}))`;
    const isCallers = sql`own."officerId" = ${caller.id}`;
    const sheetOfRow = sql`substr(feed.bundle, 2)`;
    this.condition = sql`case feed.entity
      when 'collectionSheet' then ${has(
        'collectionSheet',
        sql`own."meetingDate" >= ${historyFrom} or own."submittedAt" >= ${firstInstant}`,
      )}
      when 'visit' then ${has('visit', sql`own."at" >= ${firstInstant}`)}
      when 'cashEntry' then feed.scope = ${officerScope(caller.id)}
        or ${has('cashEntry', sql`own."date" >= ${collectionsFrom}`)}
      when 'collectionEntry' then feed."postedOn" >= ${collectionsFrom}
        or ${has('collectionSheet', isCallers, sheetOfRow)}
      when 'ledgerLine' then feed."postedOn" >= ${collectionsFrom}
        or ${has('ledgerLine', sql`own.kind <> 'collection' or ${isCallers}`)}
      else true end`;
  }

  /** Adds to a page what the phone still needs of the history that is left out of these scopes. */
  async addStandIns(page: Row[], scopes: string[]): Promise<void> {
    const rows = await this.changeoverSheetsOf(scopes.flatMap(scope => centerIdOf(scope) ?? []));
    for (const officerId of scopes.flatMap(scope => officerIdOf(scope) ?? []))
      rows.push(...(await this.cashCarriedOverBy(officerId)));
    const isNew = (row: Row) =>
      !page.some(({entity, id}) => id === row.id && entity === row.entity);
    page.push(...rows.filter(isNew));
  }

  /** However old, they decide which meetings a center had, and so what its clients owe. */
  private async changeoverSheetsOf(centerIds: string[]): Promise<Row[]> {
    const {db, caller} = this;
    const centers = await selectRecords(db, caller.branchId, 'center', 'id', centerIds);
    const keys = centers.flatMap(center =>
      changeoverDaysOf(center).map(day => sheetKey(center.id, day)),
    );
    const sheets = await selectRecords(db, caller.branchId, 'collectionSheet', 'uniqueKey', keys);
    return sheets.map(sheet => toRow('collectionSheet', sheet));
  }

  private async cashCarriedOverBy(officerId: string): Promise<Row[]> {
    const {db, caller, collectionsFrom} = this;
    if (!collectionsFrom || officerId === caller.id) return [];
    const {cents} = await db
      .selectFrom('cashEntry')
      .select(sql<number | null>`sum(amount)`.as('cents'))
      .where('branchId', '=', caller.branchId)
      .where('officerId', '=', officerId)
      .where('date', '<', collectionsFrom)
      .executeTakeFirstOrThrow();
    if (cents === null) return [];
    const through = addDaysTo(collectionsFrom, -1);
    return [toRow('cashEntry', carryOver(officerId, fromCents(Number(cents)), through))];
  }
}
