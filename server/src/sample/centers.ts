import type {Random} from '@field/core/testing/random';
import {type IsoDate, weekdayOf} from '@field/core/values/dates';
import type {SampleAuthor} from './author';
import {MEETING_PLACES, QUARTERS, SURNAMES, VILLAGES, WOMEN} from './names';
import {madeUpPhone, near, type Place} from './people';

const GAYA = {lat: 24.79, lng: 85.0};
const MEETING_TIMES = ['09:30', '11:00', '14:00', '15:30', '08:00'];
/** Centers meet on five days of the week, one of which is today. */
const MEETING_DAYS = 5;

export type SampleCenter = Place & {meetingWeekday: number; officer: SampleAuthor};

function nameOf(index: number, village: string) {
  const round = Math.floor(index / VILLAGES.length);
  const quarter = QUARTERS[round % QUARTERS.length];
  if (round >= QUARTERS.length) return `${village} ${quarter} ${round}`;
  return index === 0 || round > 0 ? `${village} ${quarter}` : village;
}

type Founding = {index: number; officer: SampleAuthor; today: IsoDate; random: Random};

export function addCenter(
  admin: SampleAuthor,
  {index, officer, today, random}: Founding,
): SampleCenter {
  const village = VILLAGES[index % VILLAGES.length] ?? '';
  const meetingWeekday = ((weekdayOf(today) - 1 + (index % MEETING_DAYS)) % 7) + 1;
  const pin = near(GAYA, 0.3, random);
  const centerId = admin.startUnit().create('center', {
    name: nameOf(index, village),
    village,
    officerId: officer.caller.id,
    meetingWeekday,
    meetingTime: MEETING_TIMES[Math.floor(index / MEETING_DAYS) % MEETING_TIMES.length],
    meetingPlace: random.pick(MEETING_PLACES),
    contactName: `${random.pick(WOMEN)} ${random.pick(SURNAMES)}`,
    contactPhone: madeUpPhone(random),
    accuracyM: random.int(5, 20),
    ...pin,
  });
  return {
    ...pin,
    centerId,
    village,
    district: index % 4 === 3 ? 'Nawada' : 'Gaya',
    meetingWeekday,
    officer,
  };
}
