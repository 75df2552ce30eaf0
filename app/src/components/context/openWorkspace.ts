import type {Profile} from '@field/core/branch';
import {dayOf} from '@field/core/values/dates';
import {syncTransport} from '@field/offline/http/syncTransport';
import type {Session} from '@field/offline/session/session';
import {Store} from '@field/offline/store/store';
import {startSchedule} from '@field/offline/sync/schedule';
import {Syncer} from '@field/offline/sync/syncer';
import {watchConnectivity} from '../../device/connectivity';
import {setCrashOfficer} from '../../device/crashReports';
import {holdStore} from '../../device/exclusiveTab';
import {onForeground} from '../../device/foreground';
import {randomBytes} from '../../device/random';
import {openStorage} from '../../device/storage';
import {reportError} from '../reportError';
import {createSignal} from '../signal';
import type {Workspace} from './workspace';

const DATE_CHECK_MS = 20_000;

type OpenWorkspace = {workspace: Workspace; close(): Promise<void>};

/** It becomes a file name, so anything but letters, digits and dashes is spelled out. */
const safeName = (owner: string) =>
  owner.replace(/[^A-Za-z0-9-]/g, character => `_${character.charCodeAt(0).toString(16)}`);

type Options = {takeOver: boolean; onLost(): void};

/** Opens the officer's own store and starts syncing. Gives nothing if another browser tab has it. */
export async function openWorkspace(
  session: Session,
  profile: Profile,
  {takeOver, onLost}: Options,
): Promise<OpenWorkspace | undefined> {
  const {api, now, owner = ''} = session;
  const name = safeName(owner);
  const hold = await holdStore(name, onLost, {takeOver});
  if (!hold) return undefined;
  const storage = openStorage(name);
  const store = await Store.open({storage, owner: profile, now, randomBytes}).catch(error => {
    hold.release();
    throw error;
  });
  setCrashOfficer(profile.id);
  const syncer = new Syncer(store, syncTransport(api), reportError);
  const readDate = () => dayOf(now(), profile.branch.timeZone);
  const [hasNetwork, today] = [createSignal(true), createSignal(readDate())];
  const updateDate = () => today.set(readDate());
  const timer = setInterval(updateDate, DATE_CHECK_MS);

  let {status} = session.state;
  const stops = [
    () => clearInterval(timer),
    () => setCrashOfficer(undefined),
    startSchedule(store, syncer),
    syncer.subscribe(updateDate),
    session.subscribe(updateDate),
    onForeground(() => {
      updateDate();
      void syncer.sync();
    }),
    watchConnectivity(api.serverUrl, isOnline => {
      const hasReturned = isOnline && (!hasNetwork.get() || syncer.status.trouble !== undefined);
      hasNetwork.set(isOnline);
      if (hasReturned) void session.check().then(syncer.sync);
    }),
    // A new sign-in lets the queue go up; a revoked one makes the sync drop the records.
    session.subscribe(() => {
      const hasChanged = status !== session.state.status && owner === session.owner;
      status = session.state.status;
      if (hasChanged) void syncer.sync();
    }),
  ];

  return {
    workspace: {name, profile, api, store, syncer, hasNetwork, today},
    async close() {
      stops.forEach(stop => stop());
      await store.close();
      hold.release();
    },
  };
}
