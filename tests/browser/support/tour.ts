import type {BrowserContextOptions} from '@playwright/test';
import type {Phone} from './phone';
import type {SampleServer} from './server';
import {settle} from './settle';
import {ADMIN_LEGS} from './tourAdmin';
import {CALENDAR_LEGS} from './tourCalendar';
import {CASH_LEGS} from './tourCash';
import {CARD_LEGS} from './tourCards';
import {HELD_WORK_LEGS} from './tourHeldWork';
import {LOCK_LEGS} from './tourLock';
import {LOAN_LEGS} from './tourLoans';
import {OFFICER_LEGS} from './tourOfficer';
import {OUTAGE_LEGS} from './tourOutages';
import {PHONE_LEGS} from './tourPhones';
import {REFUSAL_LEGS} from './tourRefusals';
import {REGISTER_LEGS} from './tourRegister';
import {REPORT_LEGS} from './tourReports';
import {SIGN_IN_LEGS} from './tourSignIn';
import {STORAGE_LEGS} from './tourStorage';
import {TROUBLE_LEGS} from './tourTrouble';

type OpenPhone = (username?: string, options?: BrowserContextOptions) => Promise<Phone>;

/** A name for its picture, the route on top, and the way there from the stop before. */
export type Stop = [
  name: string,
  route: string,
  reach: (phone: Phone, server: SampleServer) => Promise<unknown>,
];

/** Stops that one phone visits in order, on a server of its own. */
export type Leg = {
  title: string;
  begin(openPhone: OpenPhone, server: SampleServer): Promise<Phone>;
  stops: Stop[];
};

/** Every screen, tab and dialog. The accessibility test and the screenshots both walk it. */
export const TOUR: Leg[] = [
  ...OFFICER_LEGS,
  ...ADMIN_LEGS,
  ...REGISTER_LEGS,
  ...REPORT_LEGS,
  ...CASH_LEGS,
  ...LOAN_LEGS,
  ...CARD_LEGS,
  ...CALENDAR_LEGS,
  ...TROUBLE_LEGS,
  ...REFUSAL_LEGS,
  ...HELD_WORK_LEGS,
  ...OUTAGE_LEGS,
  ...SIGN_IN_LEGS,
  ...LOCK_LEGS,
  ...PHONE_LEGS,
  ...STORAGE_LEGS,
];

export const SMALL_PHONE = {width: 360, height: 640};

export async function walk(
  leg: Leg,
  {openPhone, server}: {openPhone: OpenPhone; server: SampleServer},
  atStop: (phone: Phone, name: string) => Promise<void>,
  viewport = SMALL_PHONE,
) {
  const phone = await leg.begin(
    (username, options) => openPhone(username, {...options, viewport}),
    server,
  );
  for (const [name, , reach] of leg.stops) {
    await reach(phone, server);
    await phone.page.mouse.move(0, 0);
    await settle(phone);
    await atStop(phone, name);
  }
}
