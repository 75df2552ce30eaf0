import {workingDayIn} from '@field/offline/tracking/tracker';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Card';
import {isSaved, useStoreValue} from '../../../components/context/storeHooks';
import {
  useFormats,
  useIsAdmin,
  useProfile,
  useToday,
  useWorkspace,
} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {ListRow} from '../../../components/rows';
import {useSignal} from '../../../components/signal';
import {Text} from '../../../components/Text';
import {HomeTile} from '../../../components/tiles';
import {toast} from '../../../components/toast/toast';
import {requestLocation} from '../../../device/location';
import {openSettings} from '../../../device/settings';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import type {TrackingProblem} from '../../../startup/followPosition';
import {useDayPath} from './useDayPath';

/** Home asks the server once a day: the phone has all that it has recorded since. */
const useTodaysPath = () => useDayPath(useProfile().id, useToday(), {staleTime: Infinity});

export function PathTile() {
  const {t} = useTranslation();
  const [stack, {distance}, isAdmin] = [useStack(), useTodaysPath(), useIsAdmin()];
  return (
    <HomeTile
      icon="map-marker-path"
      label={t('path.title')}
      value={isAdmin ? t('path.review') : distance}
      onPress={() => stack.navigate('Path')}
    />
  );
}

export function DayToggle() {
  const {t} = useTranslation();
  const [formats, day] = [useFormats(), useStoreValue(workingDayIn)];
  const {distance, points} = useTodaysPath();
  const {tracker, trackingProblem} = useWorkspace();
  const shownProblem = useSignal(trackingProblem);

  async function start() {
    const access = await requestLocation();
    trackingProblem.set(access === 'granted' ? undefined : access);
    if (access === 'granted') isSaved(await tracker.startDay());
  }

  const stop = () => tracker.stopDay().then(isSaved);
  const progress =
    shownProblem === 'noSignal' ? t('path.problem.noSignal') : t('path.soFar', {km: distance});
  return (
    <>
      <Divider />
      <ListRow
        icon="map-marker-path"
        iconTone={day ? 'success' : 'neutral'}
        title={
          day
            ? t('path.started', {time: formats.time(day.startedAt)})
            : t(points.length > 0 ? 'path.stopped' : 'path.notStarted')
        }
        detail={day ? progress : t('path.notTracked')}
        action={
          day ? (
            <Button variant="outline" label={t('path.stop')} onPress={stop} />
          ) : (
            <Button label={t('path.start')} onPress={start} />
          )
        }
      />
      {shownProblem && shownProblem !== 'noSignal' && <Explanation problem={shownProblem} />}
    </>
  );
}

function Explanation({problem}: {problem: TrackingProblem}) {
  const {t} = useTranslation();

  async function toSettings() {
    const isOpen = await openSettings(problem === 'switchedOff' ? 'location' : 'app');
    if (!isOpen) toast.error(t('path.byHand'));
  }

  return (
    <Column gap="none" role="alert">
      <Text variant="label" tone="warning">
        {t(`path.problem.${problem}`)}
      </Text>
      <Button variant="link" icon="cog" label={t('path.openSettings')} onPress={toSettings} />
    </Column>
  );
}
