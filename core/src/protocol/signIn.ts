import {z} from 'zod';
import {profileSchema, ROLES} from '../branch/branch';
import {idField, nameField} from '../records/fields';
import {DAY_MS} from '../values/dates';
import {plainText} from '../values/text';

/** A session lasts this long from when the server last issued it. */
export const SESSION_MS = 7 * DAY_MS;

export const OAUTH_CLIENT_ID = 'loan-officer-field';
export const PHONE_REDIRECT = 'org.loanofficerfield.app:/signed-in';
export const SERVER_TIME_HEADER = 'x-server-time';

export const AUTH_PATHS = {
  page: '/auth/authorize',
  token: '/auth/token',
  refresh: '/auth/refresh',
  signOut: '/auth/sign-out',
  handIn: '/auth/hand-in',
} as const;

const DEVICE_NAME_LENGTH = 60;

export const tokenField = z.string().max(500);

export const authorizationSchema = z.object({
  code: tokenField,
  codeVerifier: tokenField,
  redirectUri: tokenField,
});

export const tokenRequestSchema = authorizationSchema.extend({
  phoneId: idField.optional().describe('From an earlier grant on this phone.'),
  deviceName: z
    .string()
    .overwrite(name => plainText(name).slice(0, DEVICE_NAME_LENGTH))
    .optional(),
});

export const issuedTokenSchema = z.object({
  sessionToken: z.string(),
  sessionTokenExpiresAt: z.number(),
});

export const grantSchema = issuedTokenSchema.extend({
  refreshToken: z.string().optional().describe('A browser gets it in an HttpOnly cookie instead.'),
  phoneId: z.string(),
  revokedAs: z
    .literal('deactivated')
    .optional()
    .describe('The session only puts work into review.'),
  profile: profileSchema,
  serverTime: z.number(),
});

/** What the sign-in page hands back, to be exchanged for a session. */
export type Authorization = z.output<typeof authorizationSchema>;
export type IssuedToken = z.output<typeof issuedTokenSchema>;
export type Grant = z.output<typeof grantSchema>;

export const foldUsername = (typed: string) => plainText(typed).normalize('NFKC').toLowerCase();

const USERNAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._@-]{1,63}$/u;

export const newOfficerSchema = z.object({
  name: nameField,
  username: z.string().overwrite(foldUsername).regex(USERNAME_PATTERN, 'notAUsername'),
  role: z.enum(ROLES).default('officer'),
});

export const officerEditSchema = z.object({name: nameField, role: z.enum(ROLES)});

export const officerSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  username: z.string(),
  active: z.boolean(),
  centerIds: z.array(z.string()),
  lastSyncAt: z.number().optional(),
});

export const officerListSchema = z.object({officers: z.array(officerSummarySchema)});
export const officerReplySchema = z.object({officer: officerSummarySchema});
export const passwordReplySchema = officerReplySchema.extend({oneTimePassword: z.string()});

/** What the administrator sees of an officer. */
export type OfficerSummary = z.output<typeof officerSummarySchema>;
export type OfficerList = z.output<typeof officerListSchema>;
export type IssuedPassword = z.output<typeof passwordReplySchema>;
