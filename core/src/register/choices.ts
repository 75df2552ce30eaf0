import {accept} from '../problems/problem';
import {foldForSearch} from '../values/text';
import {choiceReader, type Reader} from './cells';
import {textOf} from './sheet';

export const readGender = choiceReader([
  ['female', 'Female, F, woman, महिला, स्त्री, মহিলা, নারী, mwanamke, ke'],
  ['male', 'Male, M, man, पुरुष, পুরুষ, mwanaume, me'],
  ['other', 'Other, O, transgender, T, TG, अन्य'],
]);

export const readStatus = choiceReader([
  ['active', 'Active'],
  ['pending', 'Pending'],
  ['closed', 'Closed, dropout, drop out, left'],
]);

export const readYesOrNo = choiceReader([
  [true, 'Yes, Y, true'],
  [false, 'No, N, false'],
]);

export const readMeetsEvery = choiceReader<1 | 2 | 4 | 'month'>([
  [1, 'Week, weekly, 1 week, 1, 7 days'],
  [2, '2 weeks, two weeks, 2, fortnight, fortnightly, biweekly, bi-weekly, 14 days'],
  [4, '4 weeks, four weeks, 4, 28 days'],
  ['month', 'Month, monthly, 1 month'],
]);

/** `week` is given for a monthly center, as in "2nd Wednesday". */
export type MeetingDay = {weekday: number; week?: 1 | 2 | 3 | 4 | -1};

export const WEEK_NAMES = new Map<NonNullable<MeetingDay['week']>, string[]>([
  [1, ['1st', 'first']],
  [2, ['2nd', 'second']],
  [3, ['3rd', 'third']],
  [4, ['4th', 'fourth']],
  [-1, ['Last']],
]);

/** As the template and exports write them, in every language. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const OTHER_WEEKDAY_NAMES = [
  'Mon, सोमवार, সোমবার, Jumatatu',
  'Tue, Tues, मंगलवार, মঙ্গলবার, Jumanne',
  'Wed, बुधवार, বুধবার, Jumatano',
  'Thu, Thur, Thurs, गुरुवार, বৃহস্পতিবার, Alhamisi',
  'Fri, शुक्रवार, শুক্রবার, Ijumaa',
  'Sat, शनिवार, শনিবার, Jumamosi',
  'Sun, रविवार, রবিবার, Jumapili',
];

const readWeekday = choiceReader(
  WEEKDAY_NAMES.map((name, index) => [index + 1, `${name}, ${OTHER_WEEKDAY_NAMES[index]}`]),
);

export const readMeetingDay: Reader<MeetingDay> = cell => {
  const [first = '', ...rest] = foldForSearch(textOf(cell)).split(' ');
  const [week] =
    [...WEEK_NAMES].find(([, names]) => names.map(foldForSearch).includes(first)) ?? [];
  const read = readWeekday(week ? rest.join(' ') : cell);
  if (!read.ok) return read;
  return accept(read.value === undefined ? undefined : {weekday: read.value, week});
};
