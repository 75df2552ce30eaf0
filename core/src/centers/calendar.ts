import {sheetKey} from '../collections/collectionSheet';
import type {Frequency} from '../lending/terms';
import type {Book} from '../records/book';
import type {IsoDate} from '../values/dates';
import {lastDayOf, type Month, monthOf, weekdaysIn} from '../values/months';
import {compareText} from '../values/order';
import type {Center} from './center';
import {type Holiday, holidayAmong} from './holiday';
import type {MeetingChange} from './meetingChange';
import {
  changeoverDaysOf,
  type DatedSchedule,
  isInCycle,
  isRegularDay,
  schedulesOf,
} from './meetings';

export type Meeting = {
  /** The day on which it takes place, or would have. */
  date: IsoDate;
  /** Its day by the schedule, which differs from `date` once it is moved. */
  regularDay: IsoDate;
  /** Only at a monthly center: the last day of the month that it stands for. */
  monthEnd?: IsoDate;
  /** It falls on the day on which its schedule was set, so nobody is at fault if it is not held. */
  isOptional?: boolean;
  /** Called off, or on a holiday. */
  isOff?: boolean;
  change?: MeetingChange;
  holiday?: Holiday;
};

const byDate = (a: Meeting, b: Meeting) =>
  compareText(a.date, b.date) || compareText(a.regularDay, b.regularDay);

/** The latest due date that a meeting asks for, of a loan with this frequency. */
export const lastDueDateAt = ({regularDay, monthEnd}: Meeting, frequency: Frequency): IsoDate =>
  (frequency === 'monthly' && monthEnd) || regularDay;

const meetingBy = ({meetingWeekOfMonth}: DatedSchedule, date: IsoDate): Meeting => ({
  date,
  regularDay: date,
  monthEnd: meetingWeekOfMonth ? lastDayOf(monthOf(date)) : undefined,
});

/**
 * A center's meetings: its schedules past and present, less holidays, with each change applied.
 * It has no beginning, because a loan can be older than its center's record.
 */
export class Calendar {
  private readonly months = new Map<Month, Meeting[]>();
  private readonly collectionDays: Partial<Record<Frequency, Map<IsoDate, IsoDate>>> = {};
  private readonly changes: Map<IsoDate, MeetingChange>;
  private readonly moved: Meeting[];

  constructor(
    private readonly schedules: readonly DatedSchedule[],
    private readonly holidays: readonly Holiday[],
    changes: readonly MeetingChange[],
    /** The days on which the schedule was changed and a sheet was entered. */
    private readonly heldChangeovers: readonly IsoDate[],
  ) {
    this.changes = new Map(changes.map(change => [change.date, change]));
    this.moved = changes.flatMap(change => this.movedBy(change) ?? []).sort(byDate);
  }

  /** More than one only on the day of a rescheduling. */
  private schedulesOn(date: IsoDate): DatedSchedule[] {
    return this.schedules.filter(
      ({since}, index, all) =>
        (index === 0 || since <= date) && date <= (all[index + 1]?.since ?? date),
    );
  }

  private scheduledOn(date: IsoDate): Meeting | undefined {
    const inForce = this.schedulesOn(date);
    const agreeing = inForce.filter(schedule =>
      (date < schedule.since ? isInCycle : isRegularDay)(schedule, date),
    );
    const [schedule] = agreeing;
    if (!schedule) return undefined;
    const meeting = meetingBy(schedule, date);
    if (agreeing.length === inForce.length || this.heldChangeovers.includes(date)) return meeting;
    return agreeing.at(-1) === inForce.at(-1) ? {...meeting, isOptional: true} : undefined;
  }

  /** Completes a meeting that has just been made. */
  private amended(meeting: Meeting, change?: MeetingChange): Meeting {
    const holiday = this.holidayOn(meeting.date);
    const isOff = !!holiday || (!!change && !change.movedTo);
    return Object.assign(meeting, {change, holiday, isOff});
  }

  private movedBy(change: MeetingChange): Meeting | undefined {
    const {date, movedTo} = change;
    if (!movedTo) return undefined;
    // A meeting that was brought forward still stands if the center is rescheduled after it.
    const schedule = this.schedulesOn(movedTo).find(each => isRegularDay(each, date));
    const meeting = this.scheduledOn(date) ?? (schedule && meetingBy(schedule, date));
    return meeting && this.amended({...meeting, date: movedTo, isOptional: false}, change);
  }

  private meetingsIn(month: Month): Meeting[] {
    let meetings = this.months.get(month);
    if (!meetings) {
      const weekdays = new Set(this.schedules.map(schedule => schedule.meetingWeekday));
      meetings = [...weekdays]
        .flatMap(weekday => weekdaysIn(month, weekday))
        .flatMap(date => this.regularOn(date) ?? [])
        .filter(meeting => !meeting.change?.movedTo)
        .concat(this.moved.filter(meeting => monthOf(meeting.date) === month))
        .sort(byDate);
      this.months.set(month, meetings);
    }
    return meetings;
  }

  /** Always ends, since holidays and changes do and the schedule does not. */
  private firstFrom(date: IsoDate, isWanted: (meeting: Meeting) => boolean): Meeting {
    for (let month = monthOf(date); ; month++) {
      const meeting = this.meetingsIn(month).find(isWanted);
      if (meeting) return meeting;
    }
  }

  holidayOn(date: IsoDate): Holiday | undefined {
    return holidayAmong(this.holidays, date);
  }

  /** The meeting that the schedule puts on this day, whatever has become of it. */
  regularOn(date: IsoDate): Meeting | undefined {
    const change = this.changes.get(date);
    if (change?.movedTo) return this.moved.find(meeting => meeting.change === change);
    const meeting = this.scheduledOn(date);
    return meeting && this.amended(meeting, change);
  }

  /** The meeting that takes place on this day. */
  on(date: IsoDate): Meeting | undefined {
    return this.meetingsIn(monthOf(date)).find(meeting => meeting.date === date && !meeting.isOff);
  }

  /** The first meeting that takes place on or after this day. */
  next(date: IsoDate): Meeting {
    return this.firstFrom(date, meeting => meeting.date >= date && !meeting.isOff);
  }

  /** Oldest first, with both ends, and with those that are off. */
  between(from: IsoDate, to: IsoDate): Meeting[] {
    const meetings: Meeting[] = [];
    for (let [month, last] = [monthOf(from), monthOf(to)]; month <= last; month++) {
      meetings.push(...this.meetingsIn(month));
    }
    return meetings.filter(({date}) => from <= date && date <= to);
  }

  /** The first meetings on or after this day, with those that are off. */
  from(date: IsoDate, count: number): Meeting[] {
    const meetings: Meeting[] = [];
    for (let month = monthOf(date); meetings.length < count; month++) {
      meetings.push(...this.meetingsIn(month).filter(meeting => meeting.date >= date));
    }
    return meetings.slice(0, count);
  }

  /** The day of the first meeting after `after` that asks for an installment. */
  collectionDay(dueOn: IsoDate, frequency: Frequency, after: IsoDate): IsoDate {
    // A center's loans share their due dates, and `after` seldom changes the answer.
    const known = (this.collectionDays[frequency] ??= new Map());
    let day = known.get(dueOn);
    if (!day) known.set(dueOn, (day = this.findCollectionDay(dueOn, frequency, '')));
    return day > after ? day : this.findCollectionDay(dueOn, frequency, after);
  }

  private findCollectionDay(dueOn: IsoDate, frequency: Frequency, after: IsoDate): IsoDate {
    const asks = (meeting: Meeting) =>
      !meeting.isOff &&
      !meeting.isOptional &&
      meeting.date > after &&
      lastDueDateAt(meeting, frequency) >= dueOn;
    const {date} = this.firstFrom(dueOn, asks);
    const moved = this.moved.find(asks);
    return moved && moved.date < date ? moved.date : date;
  }
}

// Records are immutable, so a calendar holds for as long as it is made of the same ones.
const known = new WeakMap<Center, {sources: unknown[]; calendar: Calendar}>();

/** Reads only by key, so that it serves the server's rules as well as a phone. */
export function calendarOf(book: Book, center: Center): Calendar {
  const holidays = book.find('holiday', 'branchId', center.branchId);
  const changes = book.find('meetingChange', 'centerId', center.id);
  const heldChangeovers = changeoverDaysOf(center).filter(
    date => book.find('collectionSheet', 'uniqueKey', sheetKey(center.id, date)).length,
  );
  const sources = [...holidays, ...changes, ...heldChangeovers];
  const kept = known.get(center);
  if (kept?.sources.length === sources.length && sources.every((s, at) => s === kept.sources[at])) {
    return kept.calendar;
  }
  const calendar = new Calendar(schedulesOf(center), holidays, changes, heldChangeovers);
  known.set(center, {sources, calendar});
  return calendar;
}

/** A closed center holds none. */
export const meetingOn = (book: Book, center: Center, date: IsoDate): Meeting | undefined =>
  center.closed ? undefined : calendarOf(book, center).on(date);

export const nextMeetingOf = (book: Book, center: Center, today: IsoDate): IsoDate | undefined =>
  center.closed ? undefined : calendarOf(book, center).next(today).date;
