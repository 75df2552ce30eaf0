import {z} from 'zod';
import type {Branch} from '../branch/branch';
import {type Pin, pinColumns} from '../clients/addressForm';
import {schemaByInput, unused} from '../clients/formSchema';
import {textsForm, toTypedTexts} from '../clients/optionalTexts';
import {type Center, centerTexts} from './center';
import {labelField} from '../records/fields';
import type {IsoDate} from '../values/dates';
import {typedCoordinates, typedTime} from '../values/typed';
import {MEETING_INTERVALS, WEEKS_OF_MONTH} from './meetings';
import {meetingDaysFor, rhythmOf} from './rescheduling';

/** `opened` is the center being edited. */
export type CenterSetting = {branch: Pick<Branch, 'country'>; today: IsoDate; opened?: Center};

/** Gives a center's fields, for a creation or a revision. The pin has a form of its own. */
export const centerForm = ({branch, today, opened}: CenterSetting) =>
  z
    .object({
      name: labelField,
      meetingWeekday: z.number().min(1, 'notAChoice'),
      meetingTime: typedTime(),
      everyWeeks: z.number(),
      turn: z.number(),
      officerId: z.string().min(1, 'notAChoice'),
      ...textsForm(centerTexts, branch, opened).shape,
    })
    .transform(({everyWeeks, turn, ...fields}) => {
      const days = meetingDaysFor({...fields, everyWeeks, turn}, today, opened);
      return {
        ...fields,
        meetingEveryWeeks: MEETING_INTERVALS.find(each => each === days.meetingEveryWeeks) ?? null,
        meetingWeekOfMonth: WEEKS_OF_MONTH.find(each => each === days.meetingWeekOfMonth) ?? null,
        firstMeetingOn: days.firstMeetingOn ?? null,
      };
    });

export type TypedCenter = z.input<ReturnType<typeof centerForm>>;
export type CleanCenter = z.output<ReturnType<typeof centerForm>>;

export const toTypedCenter = ({branch, today, opened}: CenterSetting): TypedCenter => ({
  name: opened?.name ?? '',
  meetingTime: opened?.meetingTime ?? '',
  ...(opened ? rhythmOf(opened, today) : {meetingWeekday: 0, everyWeeks: 1, turn: 0}),
  officerId: opened?.officerId ?? '',
  ...toTypedTexts(centerTexts, opened, branch),
});

export const PIN_SOURCES = ['here', 'typed', 'none'] as const;

export type TypedPin = {
  source: (typeof PIN_SOURCES)[number];
  pin: Pin | null;
  coordinates: string;
};

const pinBySource = {
  here: z
    .custom<{pin: Pin}>(typed => (typed as TypedPin).pin, 'pinNotTaken')
    .transform(({pin}) => pin),
  typed: z.object({coordinates: typedCoordinates()}).transform(({coordinates}) => coordinates),
  none: unused,
};

/** Gives a center's three pin fields. Typed coordinates have no accuracy. */
export const pinForm = schemaByInput<TypedPin, Pin | null>(
  ({source}) => pinBySource[source],
).transform(pinColumns);
