import {i18n} from '@field/core/locales/translator';
import {isAccurate} from '@field/core/paths/tracks';
import {onForeground} from '../device/foreground';
import {watchPosition} from '../device/location';
import type {Fix, LocationProblem} from '../device/location.types';
import {hideTrackingNotice, showTrackingNotice} from '../device/trackingNotice';
import {t} from '../locales/i18n';

export type TrackingProblem = LocationProblem | 'foregroundOnly';

/** Runs the position watch and its notification together. Returns the way to end both. */
export function followPosition(
  onFix: (fix: Fix) => void,
  onProblem: (problem: TrackingProblem | undefined) => void,
): () => void {
  let hasNoService = false;

  async function showNotice() {
    hasNoService = false;
    const outcome = await showTrackingNotice(t('path.notice', {returnObjects: true}));
    hasNoService = outcome === 'failed';
  }

  function take(fix: Fix) {
    const whenAccurate = hasNoService ? 'foregroundOnly' : undefined;
    onProblem(isAccurate(fix) ? whenAccurate : 'noSignal');
    onFix(fix);
  }

  void showNotice();
  // Android starts the service only while the app is in view and location is granted.
  const stopRetrying = onForeground(() => hasNoService && void showNotice());
  const stopWatching = watchPosition(take, onProblem);
  const reword = () => void showNotice();
  i18n.on('languageChanged', reword);
  return () => {
    i18n.off('languageChanged', reword);
    stopRetrying();
    stopWatching();
    onProblem(undefined);
    void hideTrackingNotice();
  };
}
