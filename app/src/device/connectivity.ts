import NetInfo from '@react-native-community/netinfo';
import {requestHeaders} from '@field/offline/http/headers';
import type {WatchConnectivity} from './connectivity.types';
import {onForeground} from './foreground';
import {nullAfter} from './nullAfter';

const PROBE_DEADLINE_MS = 15_000;
const RECHECK_ONLINE_MS = 60_000;
const RECHECK_OFFLINE_MS = 10_000;

// NetInfo is asked only whether there is a network. Its own probe goes to a Google host, and when
// aimed elsewhere, Android's verdict on the wider internet still overwrites the result.
NetInfo.configure({reachabilityShouldRun: () => false});

async function isAnswering(serverUrl: string): Promise<boolean> {
  const request = new AbortController();
  const url = `${serverUrl.replace(/\/+$/, '')}/health`;
  const reply = await nullAfter(
    PROBE_DEADLINE_MS,
    fetch(url, {method: 'HEAD', headers: requestHeaders(), signal: request.signal}),
  );
  request.abort();
  // A captive portal answers too, but with a page.
  return reply?.status === 204;
}

export const watchConnectivity: WatchConnectivity = (serverUrl, listener) => {
  let reported: boolean | undefined;
  let recheck: ReturnType<typeof setTimeout> | undefined;
  let latestCheck = 0;
  let isStopped = false;

  function supersedeChecks() {
    clearTimeout(recheck);
    return ++latestCheck;
  }

  async function check(hasNetwork: boolean) {
    const thisCheck = supersedeChecks();
    const isOnline = hasNetwork && (await isAnswering(serverUrl));
    if (thisCheck !== latestCheck) {
      return;
    }
    if (hasNetwork) {
      recheck = setTimeout(() => check(true), isOnline ? RECHECK_ONLINE_MS : RECHECK_OFFLINE_MS);
    }
    if (isOnline !== reported) {
      reported = isOnline;
      listener(isOnline);
    }
  }

  // A weak signal sends a stream of events, and restarting on each would never finish a probe.
  let network: string | undefined;
  const unsubscribe = NetInfo.addEventListener(({type, isConnected}) => {
    if (!isStopped && network !== `${type} ${isConnected}`) {
      network = `${type} ${isConnected}`;
      void check(isConnected !== false);
    }
  });
  // iOS misses changes that happen in the background.
  const stopRefreshing = onForeground(() => {
    network = undefined;
    void NetInfo.refresh();
  });

  return () => {
    isStopped = true;
    supersedeChecks();
    unsubscribe();
    stopRefreshing();
  };
};
