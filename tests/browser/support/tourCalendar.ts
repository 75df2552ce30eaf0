import {addDaysTo, DAY_MS, dayOf} from '@field/core/values/dates';
import {toTypedDate} from '@field/core/values/typedDates';
import {noDialog, openCenter} from './centers';
import {openSheet, submitSheet} from './lending';
import type {Phone} from './phone';
import type {SampleServer} from './server';
import type {Leg} from './tour';
import {back, chip, drawer, home, menuItem, scrollTo, see, steps, tap, type} from './tourSteps';

export const typeDaysAhead =
  (label: string, days: number) => (phone: Phone, server: SampleServer) => {
    const today = dayOf(Date.now() + server.clock.aheadMs, server.branch.timeZone);
    return phone.field(label).fill(toTypedDate(addDaysTo(today, days), server.branch.country));
  };

const changeMeeting = (position: number) => (phone: Phone) =>
  phone.page
    .getByRole('button', {name: /^Move or call off/})
    .nth(position)
    .click();

const rampurEast = (phone: Phone) => openCenter(phone, 'Rampur East');

const officer: Leg = {
  title: 'an officer comes back to missed meetings',
  begin(openPhone, server) {
    server.clock.aheadMs = 21 * DAY_MS;
    return openPhone('ravi');
  },
  stops: [
    ['home-missed', 'Main', see('3 missed meetings')],
    ['missed-meetings', 'MissedMeetings', tap('See missed meetings')],
    [
      'meeting-call-off',
      'MissedMeetings',
      steps(changeMeeting(0), chip('Call off'), type('Reason', 'The road was flooded')),
    ],
    [
      'home-progress',
      'Main',
      steps(
        tap('Save'),
        noDialog,
        home,
        phone => openSheet(phone, 'Rampur East'),
        submitSheet,
        home,
        scrollTo('My centers'),
        see('1 of 1 meeting done'),
      ),
    ],
    [
      'meeting-move',
      'CenterCalendar',
      steps(
        rampurEast,
        tap('Calendar'),
        changeMeeting(0),
        'New day',
        'Tomorrow',
        type('Reason', 'A wedding'),
      ),
    ],
    ['center-calendar', 'CenterCalendar', steps(tap('Save'), noDialog)],
    ['center-calendar-past', 'CenterCalendar', scrollTo('Recent meetings')],
    [
      'center-history',
      'History',
      steps(back, 'More actions', menuItem('History'), see(/called off/)),
    ],
  ],
};

const admin: Leg = {
  title: 'an administrator sets a holiday and splits a center',
  begin: openPhone => openPhone('priya'),
  stops: [
    [
      'holiday-form',
      'HolidayForm',
      steps(
        drawer('Holidays'),
        'New holiday',
        type('Name', 'Chhath Puja'),
        typeDaysAhead('First day', 0),
        typeDaysAhead('Last day', 3),
        see('2 meetings fall on it'),
      ),
    ],
    ['holidays', 'Holidays', steps(tap('Save'), see('Holidays'))],
    ['center-on-holiday', 'Center', rampurEast],
    [
      'move-groups',
      'MoveGroups',
      steps('More actions', menuItem('Move groups'), phone =>
        phone.page.getByRole('checkbox').nth(1).click(),
      ),
    ],
  ],
};

export const CALENDAR_LEGS = [officer, admin];
