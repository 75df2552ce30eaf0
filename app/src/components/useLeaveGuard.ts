import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useUnloadGuard} from '../device/unloadGuard';
import {confirmDiscard} from './dialog/confirm';

/**
 * Asks before the screen is left with unsaved edits. Returns `leave`, for after a save: it goes
 * back, or runs the navigation it is given, without asking.
 */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);

  useUnloadGuard(dirty);
  usePreventRemove(dirty, async ({data}) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (go: () => void = navigation.goBack) => {
    saved.current = true;
    go();
  };
}
