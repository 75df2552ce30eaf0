import {ROLES} from '@field/core/branch';
import {z} from 'zod';
import {clockSchema, UNSET_CLOCK} from './clock';
import type {SessionRecord} from './state';

const text = z.string();

const profileSchema = z.looseObject({
  id: text,
  name: text,
  role: z.enum(ROLES),
  branchId: text,
  centerIds: z.array(text),
  branch: z.looseObject({id: text, name: text, country: text, currency: text, timeZone: text}),
});

const recordSchema = z.looseObject({
  version: z.literal(1),
  serverUrl: text,
  clock: clockSchema,
  signedIn: z
    .object({
      profile: profileSchema,
      issuedAt: z.number(),
      ended: z.enum(['refused', 'deactivated', 'signedOut']).optional(),
    })
    .optional(),
  owesSignOut: z.boolean().optional(),
});

/** A damaged record costs an online sign-in. The officer's work is in a store of its own. */
export function readSessionRecord(stored: string, defaultServerUrl: string): SessionRecord {
  try {
    return recordSchema.parse(JSON.parse(stored));
  } catch {
    return {version: 1, serverUrl: defaultServerUrl, clock: UNSET_CLOCK};
  }
}
