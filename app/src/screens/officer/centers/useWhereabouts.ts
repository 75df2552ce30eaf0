import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {toast} from '../../../components/toast/toast';
import {requestLocation, watchPosition} from '../../../device/location';
import type {Fix, LocationProblem} from '../../../device/location.types';
import {openSettings} from '../../../device/settings';
import {useTranslation} from '../../../locales/useTranslation';

/** Follows the phone while the screen is on top. It prompts for permission only on `allow`. */
export function useWhereabouts() {
  const {t} = useTranslation();
  const [state, setState] = useState<{fix?: Fix; problem?: LocationProblem}>({});
  const [grants, setGrants] = useState(0);

  useFocusEffect(
    useCallback(
      () =>
        watchPosition(
          fix => setState({fix}),
          // The last position outlasts a gap in the signal.
          problem => setState(({fix}) => (problem === 'noSignal' ? {fix, problem} : {problem})),
        ),
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a new grant restarts the watch
      [grants],
    ),
  );

  async function allow() {
    const access = await requestLocation();
    if (access === 'granted') {
      setState({});
      setGrants(grants + 1);
    } else if (!(await openSettings(access === 'switchedOff' ? 'location' : 'app'))) {
      toast.error(t('centers.pin.allowInSettings'));
    }
  }

  return {...state, allow};
}
