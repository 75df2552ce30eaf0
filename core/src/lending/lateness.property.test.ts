import fc from 'fast-check';
import {calendarOf, meetingOn} from '../centers/calendar';
import {daysToMoveTo} from '../centers/calendarForms';
import {meetingDaysFor} from '../centers/rescheduling';
import {sheetOn} from '../collections/pastMeetings';
import {generateRows} from '../collections/sheet';
import {
  BRANCH,
  CENTER,
  create,
  FIELDS,
  MemoryBranch,
  OTHER_CENTER,
  update,
} from '../testing/memoryBranch';
import {addDaysTo, dayOf, nextMidnight, startOfDay} from '../values/dates';
import {collectionScheduleOf, latenessOf} from './lateness';

const [CLIENT, LOAN] = ['client-gita', 'loan-of-gita'];
/** Two of these skip or repeat midnight when their clocks change. */
const ZONES = ['Asia/Kolkata', 'America/Santiago', 'Africa/Cairo', 'Pacific/Kiritimati'];

const between = (min, max) => fc.noBias(fc.integer({min, max}));
const anyRhythm = fc.record({
  meetingWeekday: between(1, 7),
  everyWeeks: fc.constantFrom(1, 1, 2, 4, 0, 0),
  turn: between(0, 4),
});

const anyStory = (...kinds) =>
  fc.record({
    timeZone: fc.constantFrom(...ZONES),
    start: between(0, 365).map(days => addDaysTo('2027-04-01', days)),
    rhythm: anyRhythm,
    frequency: fc.constantFrom('weekly', 'biweekly', 'monthly'),
    events: fc.array(
      fc.record({
        kind: fc.constantFrom(...kinds),
        day: between(0, 70),
        isAfterMeeting: fc.boolean(),
        pick: between(0, 999),
        rhythm: anyRhythm,
      }),
      {minLength: 5, maxLength: 25},
    ),
  });

function scheduling(centerId, rhythm, today) {
  const cleared = {meetingEveryWeeks: null, meetingWeekOfMonth: null, firstMeetingOn: null};
  return update('center', centerId, {...cleared, ...meetingDaysFor(rhythm, today)});
}

function editFor({kind, pick, rhythm}, book, center, today) {
  const id = `${kind}-${today}-${pick}`;
  if (kind === 'reschedule') return scheduling(center.id, rhythm, today);
  if (kind === 'transfer') {
    return update('client', CLIENT, {centerId: center.id === CENTER ? OTHER_CENTER : CENTER});
  }
  if (kind === 'holiday') {
    const from = addDaysTo(today, 1 + (pick % 20));
    return create('holiday', id, {name: 'Fair', from, to: addDaysTo(from, pick % 11)});
  }
  const meeting = calendarOf(book, center).from(today, 2)[pick % 2];
  const days = daysToMoveTo(book, center, meeting, {role: 'admin', today}).filter(d => d >= today);
  const fields = {movedTo: kind === 'move' ? days[pick % days.length] : null, reason: 'Flood'};
  return meeting.change
    ? update('meetingChange', meeting.change.id, fields)
    : create('meetingChange', id, {centerId: center.id, date: meeting.regularDay, ...fields});
}

/** Lends 500 in five installments, and lives through each day in the branch's zone. */
function live({timeZone, start, rhythm, frequency, events}, eachDay) {
  const branch = new MemoryBranch();
  const {book} = branch;
  const when = at => ({at, today: dayOf(at, timeZone), branch: {...BRANCH, timeZone}});
  let morning = startOfDay(start, timeZone);
  for (const edit of [
    scheduling(CENTER, rhythm, start),
    create('loanProduct', 'product-any', {...FIELDS.loanProduct, frequency}),
    create('loanAccount', LOAN, {
      clientId: CLIENT,
      productId: 'product-any',
      principal: 500,
      termCount: 5,
    }),
    update('loanAccount', LOAN, {status: 'approved'}),
    update('loanAccount', LOAN, {status: 'disbursed', disbursedOn: start}),
  ]) {
    branch.save([edit], when(morning));
  }
  const loan = () => book.get('loanAccount', LOAN);
  const center = () => book.get('center', book.get('client', CLIENT).centerId);

  for (let day = 0; ; day++, morning = nextMidnight(morning, timeZone)) {
    const {today} = when(morning);
    const happen = isAfterMeeting => {
      const setting = when(isAfterMeeting ? nextMidnight(morning, timeZone) - 1 : morning);
      for (const event of events) {
        if (event.day !== day || event.isAfterMeeting !== isAfterMeeting) continue;
        branch.attempt([editFor(event, book, center(), setting.today)], setting);
      }
    };
    /** Gives what the client was asked for, of which `share` is paid. */
    const meet = share => {
      const centerId = center().id;
      if (!meetingOn(book, center(), today) || sheetOn(book, centerId, today)) return 0;
      const row = generateRows(book, centerId, today).find(each => each.loanAccountId === LOAN);
      const sheetId = `${centerId}-${today}`;
      const entry = {...row, sheetId, collectedAmount: share * row.dueAmount, attended: true};
      const sheet = create('collectionSheet', sheetId, {centerId, meetingDate: today});
      branch.save([sheet, create('collectionEntry', sheetId, entry)], when(morning));
      return row.dueAmount;
    };
    const lateness = () => latenessOf(book, loan(), today);
    const goesOn = eachDay({day, today, happen, meet, lateness, loan});
    if (!goesOn) return collectionScheduleOf(book, loan(), today);
  }
}

/** Gives the day on which each installment was asked for, and the schedule as it stands at the end. */
function payAtEveryMeeting(story) {
  const askedOn = [];
  const schedule = live(story, ({day, today, happen, meet, lateness, loan}) => {
    const pay = () => askedOn.push(...Array(meet(1) / 100).fill(today));
    for (const step of [() => {}, () => happen(false), pay, () => happen(true), pay]) {
      step();
      if (lateness().arrears > 0) throw new Error(`In arrears on ${today}`);
    }
    return loan().outstanding > 0 && day < 1000;
  });
  return {askedOn, collectedOn: schedule.map(installment => installment.collectedOn)};
}

const holds = (story, check) => fc.assert(fc.property(story, check), {seed: 1, numRuns: 60});

test('each installment is asked for once, on its scheduled day, and whoever pays is never late', () =>
  holds(anyStory('holiday', 'move', 'move', 'callOff', 'reschedule'), story => {
    const {askedOn, collectedOn} = payAtEveryMeeting(story);
    expect(askedOn).toEqual(collectedOn);
  }));

test('a client who also changes centers is asked once for each, by its day, and is never late', () =>
  holds(anyStory('holiday', 'move', 'callOff', 'reschedule', 'transfer'), story => {
    const {askedOn, collectedOn} = payAtEveryMeeting(story);
    expect(askedOn.map((day, index) => day <= collectedOn[index])).toEqual(Array(5).fill(true));
  }));

test('for a client who does not pay, no rescheduling or transfer changes how late the loan is', () =>
  holds(anyStory('holiday', 'move', 'reschedule', 'reschedule', 'transfer'), story => {
    let last;
    live(story, ({day, happen, meet, lateness}) => {
      for (const isAfterMeeting of [false, true]) {
        if (isAfterMeeting && day % 2) meet(0);
        last = lateness();
        happen(isAfterMeeting);
        if (story.events.some(event => event.day === day)) expect(lateness()).toEqual(last);
      }
      return day < 70 || (last.daysLate === 0 && day < 1000);
    });
    expect(last.daysLate).toBeGreaterThan(0);
  }));
