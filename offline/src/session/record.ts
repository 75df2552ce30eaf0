import {profileSchema} from '@field/core/branch/branch';
import {z} from 'zod';
import {clockSchema, UNSET_CLOCK} from './clock';

const recordSchema = z.object({
  version: z.literal(1),
  serverUrl: z.string(),
  clock: clockSchema,
  /** By which the server knows this phone again at a later sign-in. */
  phoneId: z.string().optional(),
  signedIn: z
    .object({
      profile: profileSchema.extend({branch: profileSchema.shape.branch.loose()}).loose(),
      issuedAt: z.number(),
      ended: z.enum(['refused', 'deactivated', 'signedOut']).optional(),
    })
    .optional(),
  /** The server's time at the last sign-in with a password. */
  passwordAt: z.number().optional(),
  /** A browser signed out while offline, so its cookie is still good. */
  owesSignOut: z.boolean().optional(),
});

/** What the phone keeps, so that the app opens offline. It holds no secret. */
export type SessionRecord = z.output<typeof recordSchema>;

/** A damaged record costs an online sign-in. The officer's work is in a store of its own. */
export function readSessionRecord(stored: string, defaultServerUrl: string): SessionRecord {
  try {
    return recordSchema.loose().parse(JSON.parse(stored));
  } catch {
    return {version: 1, serverUrl: defaultServerUrl, clock: UNSET_CLOCK};
  }
}
