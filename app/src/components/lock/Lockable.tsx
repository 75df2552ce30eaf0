import {type ReactNode, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {HideableView} from '../../device/HideableView';
import {createSignal} from '../signal';
import {colors} from '../theme';
import {useIsTopmost} from '../useIsTopmost';
import {noteActivity, screenLock} from './screenLock';

const windows = createSignal<string[]>([]);

/**
 * The content of one window. While the app is locked it is hidden and stays mounted, so that a form
 * keeps what was typed. Each window hides itself, so none can open on top of the lock.
 */
export function Lockable({children}: {children: ReactNode}) {
  const cover = useSyncExternalStore(screenLock.subscribe, () => screenLock.get().cover);
  const isTopmost = useIsTopmost(windows);
  return (
    <>
      <HideableView isHidden={!!cover} onActivity={noteActivity}>
        {children}
      </HideableView>
      {cover && <View style={[StyleSheet.absoluteFill, styles.cover]}>{isTopmost && cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {backgroundColor: colors.signIn},
});
