import {z} from 'zod';

/** The one release whose requests name no version. */
export const FIRST_APP_VERSION = '0.1.0';

const figure = z.coerce.number().min(0).max(1e13);

/** What a phone holds that the server lacks. A pull carries the figures that are not 0. */
export const unsentSchema = z.object({
  unsentChanges: figure.int().optional(),
  unsentFiles: figure.int().optional(),
  unsentSheets: figure.int().optional().describe('Filled in, and not submitted.'),
  unsentCash: figure.optional(),
});

export const phoneSummarySchema = z.object({
  id: z.string(),
  officerId: z.string(),
  isBrowser: z.boolean(),
  deviceName: z.string().optional(),
  appVersion: z.string(),
  status: z
    .enum(['signedIn', 'needsSignIn', 'signedOut', 'lost'])
    .describe("`signedOut` is the officer's own doing, and `lost` an administrator's."),
  signedInAt: z.number(),
  lastSyncAt: z.number().optional(),
  unsent: unsentSchema.optional().describe('As of `lastSyncAt`. Release 0.1.0 does not say.'),
  lockedAt: z.number().optional().describe('When the phone learned that it had lost its access.'),
});

export const phoneListSchema = z.object({phones: z.array(phoneSummarySchema)});

export type Unsent = z.output<typeof unsentSchema>;
export type PhoneSummary = z.output<typeof phoneSummarySchema>;
export type PhoneList = z.output<typeof phoneListSchema>;

/** Such a phone works out wrong dues for rounded or imported loans, holidays and monthly centers. */
export const mustUpdate = ({appVersion, status, lockedAt}: PhoneSummary) =>
  appVersion === FIRST_APP_VERSION && status !== 'lost' && status !== 'signedOut' && !lockedAt;

/** Release 0.1.0 is listed anew at each sign-in, so an ended session counts only if there is no other. */
export function officersWhoMustUpdate(phones: readonly PhoneSummary[]): Set<string> {
  const signedIn = phones.filter(({status}) => status === 'signedIn');
  const isInUse = (phone: PhoneSummary) =>
    signedIn.includes(phone) || signedIn.every(({officerId}) => officerId !== phone.officerId);
  return new Set(
    phones
      .filter(mustUpdate)
      .filter(isInUse)
      .map(({officerId}) => officerId),
  );
}
