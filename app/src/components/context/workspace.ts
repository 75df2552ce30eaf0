import {createContext, useContext} from 'react';
import type {Profile} from '@field/core/branch/branch';
import type {ClientSearch} from '@field/core/clients/search';
import type {IsoDate} from '@field/core/values/dates';
import {formatsFor} from '@field/core/values/formats';
import type {Api} from '@field/offline/http/api';
import type {Store} from '@field/offline/store/store';
import type {Syncer} from '@field/offline/sync/syncer';
import type {Tracker} from '@field/offline/tracking/tracker';
import type {Uploader} from '@field/offline/uploads/uploader';
import type {PinLock} from '@field/offline/vault/pinLock';
import type {Vault} from '@field/offline/vault/vault';
import type {FileFolder} from '../../device/files.types';
import {useTranslation} from '../../locales/useTranslation';
import type {TrackingProblem} from '../../startup/followPosition';
import type {Downloads} from '../files/downloads';
import {type Signal, useSignal} from '../signal';
import {useSessionState} from './session';

/** All that belongs to the signed-in person on this phone. It keeps its identity until she leaves. */
export type Workspace = {
  profile: Profile;
  api: Api;
  vault: Vault;
  pinLock: PinLock;
  store: Store;
  syncer: Syncer;
  hasNetwork: Signal<boolean>;
  today: Signal<IsoDate>;
  searchClients: ClientSearch;
  folder: FileFolder;
  uploader: Uploader;
  downloads: Downloads;
  tracker: Tracker;
  trackingProblem: Signal<TrackingProblem | undefined>;
};

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in officer.');
  return workspace;
}

export const useProfile = () => useWorkspace().profile;

/** An administrator may correct it while the workspace is open. */
export const useOwnName = () => useSessionState().profile?.name ?? '';

export const useIsAdmin = () => useProfile().role === 'admin';

export const useBranch = () => useProfile().branch;

export const useFormats = () => formatsFor(useBranch(), useTranslation().t);

/** The branch's date, by the corrected clock. */
export const useToday = () => useSignal(useWorkspace().today);
