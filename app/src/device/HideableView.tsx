import {useEffect} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import type {HideableViewProps} from './hideableView.types';

export function HideableView({isHidden, onActivity, children}: HideableViewProps) {
  useEffect(() => {
    if (!isHidden) return undefined;
    Keyboard.dismiss();
    // The back button leaves the app, and not the hidden screen.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [isHidden]);

  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      onTouchStart={onActivity}
      style={[styles.fill, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, hidden: {opacity: 0, pointerEvents: 'none'}});
