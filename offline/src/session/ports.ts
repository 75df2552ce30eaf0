import type {Authorization} from '@field/core/protocol/signIn';
import {z} from 'zod';
import type {GzipBody} from '../http/link';
import type {KeyValueStorage} from '../store/disk';

export const tokensSchema = z.object({
  /** The server and officer that they belong to. */
  owner: z.string(),
  sessionToken: z.string(),
  sessionTokenExpiresAt: z.number(),
  refreshToken: z.string().optional(),
});

export type Tokens = z.output<typeof tokensSchema>;

export type TokenVault = {
  /** In a browser, where the refresh token is out of the app's reach. */
  usesCookie: boolean;
  load(): Promise<unknown>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
};

type Returned = (Authorization & {serverUrl?: string}) | undefined;

/** Shows the server's sign-in page. */
export type SignInPage = {
  /** Gives nothing when the user backs out, and in a browser, which leaves the app for the page. */
  open(serverUrl: string): Promise<Authorization | undefined>;
  /** What has come back from the page to an app that was ended meanwhile, once. */
  takeReturned(): Returned | Promise<Returned>;
};

export type SessionPorts = {
  /** A store of the session's own, apart from any officer's records. */
  storage: Pick<KeyValueStorage, 'getMany' | 'setMany'>;
  tokens: TokenVault;
  signInPage: SignInPage;
  gzipBody: GzipBody;
  /** Offered until the user signs in to another. May be empty. */
  defaultServerUrl: string;
  /** Shown to the administrator. */
  deviceName?: string;
  phoneTime?: () => number;
};
