import notifee, {AndroidForegroundServiceType, AndroidImportance} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import {requestNotifications} from 'react-native-permissions';
import {locationPermission} from './locationSource';
import type {ShowTrackingNotice, TrackingNoticeText} from './trackingNotice.types';

const NOTICE_ID = 'tracking';

/** Counts calls, so that a notice still waiting on a prompt does not appear after Stop Day. */
let latestCall = 0;

/** Called once from the entry file. The task only keeps the process alive for the watch. */
export function registerTrackingService(): void {
  if (Platform.OS === 'android') {
    notifee.registerForegroundService(() => new Promise(() => {}));
    notifee.onBackgroundEvent(async () => {});
  }
}

async function startService({title, body, channelName}: TrackingNoticeText) {
  const thisCall = ++latestCall;
  // Android kills an app that starts a location service from the background or without the
  // permission, and the library does not catch that.
  if (AppState.currentState === 'background' || (await locationPermission(false)) === 'denied') {
    return 'failed';
  }
  // A refusal hides the notification, but the service still runs.
  await requestNotifications();
  const channelId = await notifee.createChannel({
    id: NOTICE_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  if (thisCall !== latestCall) {
    return 'notNeeded';
  }
  await notifee.displayNotification({
    id: NOTICE_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      smallIcon: 'ic_tracking',
      pressAction: {id: 'default'},
    },
  });
  return 'shown';
}

export const showTrackingNotice: ShowTrackingNotice = async text =>
  Platform.OS === 'android' ? startService(text).catch(() => 'failed' as const) : 'notNeeded';

export async function hideTrackingNotice(): Promise<void> {
  latestCall++;
  if (Platform.OS === 'android') {
    await Promise.allSettled([
      notifee.stopForegroundService(),
      notifee.cancelNotification(NOTICE_ID),
    ]);
  }
}
