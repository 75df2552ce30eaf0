import type {Profile} from '@field/core/branch/branch';
import {settingsOf} from '@field/core/branch/branchSettings';
import {createClientSearch} from '@field/core/clients/search';
import {dayOf} from '@field/core/values/dates';
import {syncTransport} from '@field/offline/http/syncTransport';
import type {Session} from '@field/offline/session/session';
import {Store} from '@field/offline/store/store';
import {startSchedule} from '@field/offline/sync/schedule';
import {Syncer} from '@field/offline/sync/syncer';
import {Tracker} from '@field/offline/tracking/tracker';
import {Uploader} from '@field/offline/uploads/uploader';
import {keyRecoveryOf, superviseKey} from '@field/offline/vault/keyRecovery';
import {PinLock} from '@field/offline/vault/pinLock';
import {Vault} from '@field/offline/vault/vault';
import {watchConnectivity} from '../device/connectivity';
import {setCrashOfficer} from '../device/crashReports';
import {cryptoPort} from '../device/crypto';
import {holdStore} from '../device/exclusiveTab';
import {onForeground} from '../device/foreground';
import {randomBytes} from '../device/random';
import type {Workspace} from '../components/context/workspace';
import {createDownloads} from '../components/files/downloads';
import {reportError} from '../components/reportError';
import {createSignal} from '../components/signal';
import {openFiles} from '../device/files';
import {groupNumbersAs} from '../locales/i18n';
import {keepIndexesBuilt} from './buildIndexes';
import {followPosition, type TrackingProblem} from './followPosition';
import {storeNameOf, vaultPortsOf} from './vaults';

const DATE_CHECK_MS = 20_000;
const IDLE_CHECK_MS = 5000;

type OpenWorkspace = {workspace: Workspace; close(): Promise<void>};

type Options = {takeOver: boolean; onLost(): void};

function isPinRequired({book, pullState: {cursor, lastSyncAt}}: Store) {
  const hasSettings = cursor !== undefined || lastSyncAt !== undefined;
  return hasSettings ? settingsOf(book).requiresPin : undefined;
}

async function openSealed(name: string, session: Session, owner: Profile) {
  const vault = await Vault.open(vaultPortsOf(name), keyRecoveryOf(session));
  const {storage} = vault;
  const store = await Store.open({storage, owner, now: session.now, randomBytes});
  const pinLock = await PinLock.open({
    storage,
    crypto: cryptoPort,
    phoneTime: () => Date.now(),
    isRequired: () => isPinRequired(store),
    passwordAt: () => session.state.passwordAt,
  });
  return {vault, store, pinLock};
}

/**
 * Opens the officer's own store and starts sync, uploads, tracking and index building.
 * Gives nothing if another browser tab has the store.
 */
export async function openWorkspace(
  session: Session,
  profile: Profile,
  {takeOver, onLost}: Options,
): Promise<OpenWorkspace | undefined> {
  const {api, now, owner = ''} = session;
  const name = storeNameOf(owner);
  const hold = await holdStore(name, onLost, {takeOver});
  if (!hold) return undefined;
  const {vault, store, pinLock} = await openSealed(name, session, profile).catch(error => {
    hold.release();
    throw error;
  });
  setCrashOfficer(profile.id);
  groupNumbersAs(profile.branch);
  const syncer = new Syncer(store, syncTransport(api), reportError);
  const readDate = () => dayOf(now(), profile.branch.timeZone);
  const [hasNetwork, today] = [createSignal(true), createSignal(readDate())];
  const updateDate = () => today.set(readDate());
  const timer = setInterval(updateDate, DATE_CHECK_MS);
  const idleTimer = setInterval(pinLock.check, IDLE_CHECK_MS);
  const folder = openFiles(vault.files);
  const trackingProblem = createSignal<TrackingProblem | undefined>(undefined);
  const services = {store, syncer, api, onUnexpected: reportError};
  const workspace: Workspace = {
    profile,
    api,
    vault,
    pinLock,
    store,
    syncer,
    hasNetwork,
    today,
    folder,
    trackingProblem,
    searchClients: createClientSearch(),
    uploader: new Uploader({...services, folder}),
    downloads: createDownloads(store, api, folder),
    tracker: new Tracker({...services, follow: take => followPosition(take, trackingProblem.set)}),
  };

  let {status} = session.state;
  const stops = [
    () => clearInterval(timer),
    () => setCrashOfficer(undefined),
    () => clearInterval(idleTimer),
    ...[store.subscribe, session.subscribe, onForeground].map(follow => follow(pinLock.check)),
    superviseKey(vault, {session, store, syncer}).stop,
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
    workspace.uploader.start(),
    workspace.downloads.keepTidy(reportError),
    workspace.tracker.open(),
    onForeground(workspace.tracker.check),
    keepIndexesBuilt(workspace),
  ];

  return {
    workspace,
    async close() {
      stops.forEach(stop => stop());
      await store.close();
      hold.release();
    },
  };
}
