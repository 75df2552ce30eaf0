import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {WatchConnectivity} from './connectivity.types';
import {onForeground} from './foreground';

const watchers = new Set<(state: NetInfoState) => void>();
let probedServer: string | undefined;

/** Left alone, NetInfo would probe a Google host. Configuring it drops every listener. */
function probe(serverUrl: string) {
  probedServer = serverUrl;
  NetInfo.configure({
    reachabilityUrl: `${serverUrl.replace(/\/+$/, '')}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async response => response.ok,
    reachabilityShortTimeout: 10_000,
    // A replaced configuration can still start probing, if it was waiting for its first state.
    reachabilityShouldRun: () => watchers.size > 0 && serverUrl === probedServer,
    useNativeReachability: false,
  });
  watchers.forEach(watcher => NetInfo.addEventListener(watcher));
}

export const watchConnectivity: WatchConnectivity = (serverUrl, listener) => {
  let reported: boolean | undefined;
  const watcher = ({isConnected, isInternetReachable}: NetInfoState) => {
    // Null means that a probe is under way: keep the last answer, and start out hopeful.
    const isOnline = isConnected !== false && (isInternetReachable ?? reported ?? true);
    if (watchers.has(watcher) && isOnline !== reported) {
      reported = isOnline;
      listener(isOnline);
    }
  };

  watchers.add(watcher);
  if (serverUrl !== probedServer) {
    probe(serverUrl);
  }
  const unsubscribe = NetInfo.addEventListener(watcher);
  // iOS misses changes that happen in the background.
  const stopRefreshing = onForeground(() => void NetInfo.refresh());

  return () => {
    watchers.delete(watcher);
    unsubscribe();
    stopRefreshing();
    if (watchers.size === 0) {
      // NetInfo asks whether to go on probing only when its state is refreshed.
      void NetInfo.refresh();
      probedServer = undefined;
    }
  };
};
