import {z} from 'zod';
import {type Profile, ROLES} from './branch';
import {nameField} from './entities/fields';
import {DAY_MS} from './values/dates';
import {plainText} from './values/text';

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
} as const;

/** What the sign-in page hands back, to be exchanged for a session. */
export type Authorization = {code: string; codeVerifier: string; redirectUri: string};

export type Grant = {
  sessionToken: string;
  sessionTokenExpiresAt: number;
  /** A browser gets it in a cookie instead. */
  refreshToken?: string;
  profile: Profile;
  serverTime: number;
};

export const foldUsername = (typed: string) => plainText(typed).normalize('NFKC').toLowerCase();

const USERNAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._@-]{1,63}$/u;

export const newOfficerSchema = z.object({
  name: nameField,
  username: z.string().overwrite(foldUsername).regex(USERNAME_PATTERN, 'notAUsername'),
  role: z.enum(ROLES).default('officer'),
});

export const officerSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  username: z.string(),
  active: z.boolean(),
  centerIds: z.array(z.string()),
  lastSyncAt: z.number().optional(),
});

/** An officer as her administrator sees her. */
export type OfficerSummary = z.output<typeof officerSummarySchema>;
