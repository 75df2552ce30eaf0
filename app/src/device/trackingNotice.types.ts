export interface TrackingNoticeText {
  title: string;
  body: string;
  /** What the system's settings call this kind of notification. */
  channelName: string;
}

/**
 * Call it while the app is in view and after location is granted. With `failed`, tracking works
 * only while the app stays in view. iOS shows its own indicator, and a browser has none to show.
 */
export type ShowTrackingNotice = (
  text: TrackingNoticeText,
) => Promise<'shown' | 'notNeeded' | 'failed'>;
