import {createContext, useCallback, useContext, useRef, type ReactNode} from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {space} from './theme';
import {useAction, type Action} from './useAction';

/** Room at the end of scrolling content, for the home bar. */
export const BottomClearance = createContext(0);

/** Scrolls a part of the page into view. */
export const Reveal = createContext<(part: HostInstance) => void>(() => {});

const ROOM_FOR_LABEL = 48;

type Props = {children: ReactNode; onRefresh?: Action; style?: StyleProp<ViewStyle>};

/** Padded, scrolling content. `Screen` has one built in; a tab inside a screen brings its own. */
export function Page({children, onRefresh, style}: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const refresh = useAction(onRefresh);
  const paddingBottom = space.lg + useContext(BottomClearance);

  const reveal = useCallback((part: HostInstance) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({y: Math.max(0, top - ROOM_FOR_LABEL)}),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      // A keyboard can then scroll a page that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} />
      }>
      <View ref={content} collapsable={false} style={[styles.content, {paddingBottom}, style]}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md},
});
