import {
  AUTH_PATHS,
  type Authorization,
  type Grant,
  type IssuedToken,
} from '@field/core/protocol/signIn';
import {memoize} from '@field/core/values/memoize';
import {noop} from 'es-toolkit/function/noop';
import {type Api, createApi} from '../http/api';
import {createLink, type Link} from '../http/link';
import {LinkError} from '../http/linkError';
import {createListeners} from '../listeners';
import {advance, setByServer, settleDoubt, timeBy} from './clock';
import {type SessionPorts, type Tokens, tokensSchema} from './ports';
import {readSessionRecord, type SessionRecord} from './record';
import {
  ownerOf,
  SessionNotSaved,
  type SessionState,
  type SignInProgress,
  signInProblemOf,
  stateOf,
} from './state';

const KEY = 'session';
/** A token this near its end is renewed first, so that a large push is not sent twice. */
const TOKEN_MARGIN_MS = 2 * 60_000;

/**
 * Who is signed in on this phone. Read `state` and `subscribe` to it, as with
 * `useSyncExternalStore`, and call `check` on foreground, on reconnect and each minute.
 */
export class Session {
  state: SessionState;
  private progress: SignInProgress = {isSigningIn: false};
  private tokens?: Tokens;
  private refreshing?: Promise<string>;
  /** Counts sign-ins and sign-outs, so that a late reply cannot touch a later session. */
  private turn = 0;
  private readonly listeners = createListeners();
  private readonly phoneTime: () => number;
  private readonly link: Link;

  /** Needs no network. In a browser just back from the sign-in page, `isSigningIn` is then set. */
  static async open(ports: SessionPorts): Promise<Session> {
    const saved = (await ports.storage.getMany([KEY]))[KEY];
    const session = new Session(ports, readSessionRecord(saved ?? '', ports.defaultServerUrl));
    // A keychain that has lost its key costs an online sign-in, and nothing else.
    const tokens = tokensSchema.safeParse(await ports.tokens.load().catch(noop)).data;
    if (tokens && tokens.owner === session.owner) session.tokens = tokens;
    const returned = await ports.signInPage.takeReturned();
    if (returned) {
      const {serverUrl = session.record.serverUrl, ...authorization} = returned;
      void session.attempt(() => session.exchange(serverUrl, authorization));
    }
    void session.check();
    return session;
  }

  private constructor(
    private readonly ports: SessionPorts,
    private record: SessionRecord,
  ) {
    this.phoneTime = ports.phoneTime ?? Date.now;
    this.state = stateOf(record, this.progress);
    this.link = createLink({
      gzipBody: ports.gzipBody,
      onServerTime: time => this.update({clock: setByServer(time, this.phoneTime())}),
    });
  }

  subscribe = this.listeners.subscribe;

  /** The phone's clock plus its last known offset from the server's. */
  now = (): number => timeBy(advance(this.record.clock, this.phoneTime()));

  /** Names the signed-in officer and her server, for example to name her store. */
  get owner(): string | undefined {
    const {serverUrl, signedIn} = this.record;
    return signedIn && ownerOf(serverUrl, signedIn.profile);
  }

  get refreshToken(): string | undefined {
    return this.tokens?.refreshToken;
  }

  /** The signed-in officer's API. It is hers alone: it never sends the next officer's token. */
  get api(): Api {
    return this.apiOf(this.owner ?? '');
  }

  private readonly apiOf = memoize((owner: string) =>
    createApi(this.link, this.record.serverUrl, {
      token: refused => this.tokenFor(owner, refused),
      onRevoked: async error => (owner === this.owner ? this.end(error) : undefined),
      revokedAs: () => (owner === this.owner ? this.state.revokedAs : undefined),
    }),
  );

  /** Takes a URL from `parseServerAddress`. It never throws: see `state.problem`. */
  signIn = (serverUrl = this.record.serverUrl): Promise<void> =>
    this.attempt(async () => {
      await this.link(serverUrl, {method: 'GET', path: '/health', timeoutMs: 15_000});
      const authorization = await this.ports.signInPage.open(serverUrl);
      if (authorization) await this.exchange(serverUrl, authorization);
    });

  /** Works offline, and leaves the queue on the phone for that officer's next sign-in. */
  signOut = async (): Promise<void> => {
    const refreshToken = this.tokens?.refreshToken;
    const {usesCookie} = this.ports.tokens;
    await this.commit({signedIn: undefined, owesSignOut: usesCookie}, undefined);
    await this.ports.tokens.clear().catch(noop);
    if (refreshToken || usesCookie) void this.tellSignedOut(refreshToken);
  };

  /** Reads the clock, which may lock the session. It never throws. */
  check = async (): Promise<void> => {
    this.update({clock: advance(this.record.clock, this.phoneTime())});
    await this.save().catch(noop);
    if (this.progress.isSigningIn) return;
    if (this.record.owesSignOut) await this.tellSignedOut();
    // Only the server can tell seven days from a clock that jumped ahead.
    if (this.state.status === 'locked') await this.refresh().catch(noop);
  };

  /** Takes the officer's word on which time is right: see `state.otherTimeMs`. */
  chooseTime = async (choice: 'shown' | 'other'): Promise<void> => {
    this.update({clock: settleDoubt(advance(this.record.clock, this.phoneTime()), choice)});
    await this.save().catch(noop);
  };

  private async attempt(signIn: () => Promise<void>) {
    if (this.progress.isSigningIn) return;
    this.update({}, {isSigningIn: true});
    const problem = await signIn().then(() => undefined, signInProblemOf);
    this.update({}, {isSigningIn: false, problem});
  }

  private async exchange(serverUrl: string, authorization: Authorization) {
    const body = {
      ...authorization,
      phoneId: this.record.phoneId,
      deviceName: this.ports.deviceName,
    };
    const grant = await this.link<Grant>(serverUrl, {method: 'POST', path: AUTH_PATHS.token, body});
    const tokens = tokensOf(serverUrl, grant);
    try {
      await this.ports.tokens.save(tokens);
      await this.commit(
        {
          serverUrl,
          phoneId: grant.phoneId,
          signedIn: signedInBy(grant),
          passwordAt: grant.serverTime,
          owesSignOut: false,
        },
        tokens,
      );
    } catch {
      throw new SessionNotSaved();
    }
  }

  private async tellSignedOut(refreshToken?: string) {
    const call = {method: 'POST', path: AUTH_PATHS.signOut, body: {refreshToken}} as const;
    await this.link(this.record.serverUrl, call).then(
      () => this.update({owesSignOut: false}),
      noop,
    );
  }

  private async tokenFor(owner: string, refused?: string): Promise<string> {
    if (owner !== this.owner) throw new LinkError('signIn');
    const {sessionToken, sessionTokenExpiresAt = 0} = this.tokens ?? {};
    const isUsable =
      sessionTokenExpiresAt - this.now() > TOKEN_MARGIN_MS && sessionToken !== refused;
    return sessionToken && isUsable ? sessionToken : this.refresh();
  }

  private refresh(): Promise<string> {
    const refreshing: Promise<string> =
      this.refreshing ??
      (this.state.revokedAs ? this.renewToHandIn() : this.renew()).finally(() => {
        if (this.refreshing === refreshing) this.refreshing = undefined;
      });
    return (this.refreshing = refreshing);
  }

  private async renew(): Promise<string> {
    const {turn, owner} = this;
    const {serverUrl} = this.record;
    // A session that was refused asks again, since it may by now have been revoked.
    const body = {refreshToken: this.tokens?.refreshToken};
    const grant = await this.link<Grant>(serverUrl, {
      method: 'POST',
      path: AUTH_PATHS.refresh,
      body,
    }).catch(async (error: LinkError) => {
      if (error.kind !== 'refused' && error.kind !== 'revoked') throw error;
      if (turn === this.turn) await this.end(error);
      throw error.kind === 'revoked' ? error : new LinkError('signIn', error.message, error.status);
    });
    if (turn !== this.turn) throw new LinkError('signIn');
    const tokens = tokensOf(serverUrl, grant);
    // A browser's cookie may by now be another officer's.
    if (tokens.owner !== owner) {
      await this.end(new LinkError('signIn'));
      throw new LinkError('signIn');
    }
    this.tokens = tokens;
    this.update({
      phoneId: grant.phoneId,
      signedIn: {...signedInBy(grant), ended: this.state.revokedAs},
    });
    // Unsaved, the new tokens still serve until the app closes.
    await Promise.allSettled([this.ports.tokens.save(tokens), this.save()]);
    return tokens.sessionToken;
  }

  /** Gets a token that only puts work into review. */
  private async renewToHandIn(): Promise<string> {
    const {turn, owner = '', tokens} = this;
    const {serverUrl, profile, revokedAs} = this.state;
    const body = {refreshToken: tokens?.refreshToken, officerId: profile?.id};
    const call = {method: 'POST', path: AUTH_PATHS.handIn, body} as const;
    const issued = await this.link<IssuedToken>(serverUrl, call).catch((error: LinkError) => {
      throw error.kind === 'refused' ? new LinkError('revoked', undefined, 401, revokedAs) : error;
    });
    if (turn !== this.turn) throw new LinkError('signIn');
    this.tokens = {...tokens, ...issued, owner};
    return issued.sessionToken;
  }

  /** The server has refused the session. The refresh token stays, since it still names the phone. */
  private async end({code}: LinkError) {
    const {signedIn} = this.record;
    const revokedAs = code === 'deactivated' || code === 'signedOut' ? code : undefined;
    const ended = revokedAs ?? signedIn?.ended ?? 'refused';
    if (!signedIn || signedIn.ended === ended || signedIn.ended === 'signedOut') return;
    this.tokens &&= {...this.tokens, sessionTokenExpiresAt: 0};
    this.update({signedIn: {...signedIn, ended}});
    await Promise.allSettled([this.save(), this.tokens && this.ports.tokens.save(this.tokens)]);
  }

  /** Changes who is signed in, once that is stored. */
  private async commit(change: Partial<SessionRecord>, tokens: Tokens | undefined) {
    await this.save({...this.record, ...change});
    this.turn++;
    this.refreshing = undefined;
    this.tokens = tokens;
    this.update(change);
    // A `check` during the first write has stored the former record.
    await this.save().catch(noop);
  }

  private save(record = this.record) {
    return this.ports.storage.setMany({[KEY]: JSON.stringify(record)});
  }

  private update(change: Partial<SessionRecord>, progress = this.progress) {
    this.record = {...this.record, ...change};
    this.progress = progress;
    const state = stateOf(this.record, progress);
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    this.state = state;
    this.listeners.notify();
  }
}

const signedInBy = ({profile, serverTime, revokedAs}: Grant) => ({
  profile,
  issuedAt: serverTime,
  ended: revokedAs,
});

const tokensOf = (serverUrl: string, grant: Grant): Tokens =>
  tokensSchema.parse({...grant, owner: ownerOf(serverUrl, grant.profile)});
