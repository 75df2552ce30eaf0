import {createContext, useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header, type HeaderProps} from './Header';
import {Column} from './layout';
import {BottomClearance, Page} from './Page';
import {colors, COLUMN_WIDTH, space, WIDE_COLUMN_WIDTH} from './theme';
import type {Action} from './useAction';

/** What every screen shows under its header: the connection's state, once signed in. */
export const ScreenBanner = createContext<ReactNode>(null);

type Props = HeaderProps & {
  children: ReactNode;
  /** False when the content scrolls by itself, as a `List` or tabs do. */
  scroll?: boolean;
  /** Stays under the header, padded: a search field and its filters. */
  toolbar?: ReactNode;
  /** Stays under the header, on white: a profile's summary or a wizard's steps. */
  summary?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard, and covers no content. */
  footer?: ReactNode;
  /** Takes the width of a desk, as a `Table` needs. */
  wide?: boolean;
  banner?: boolean;
  onRefresh?: Action;
};

export function Screen(props: Props) {
  const {children, scroll = true, toolbar, summary, footer, banner = true} = props;
  const {bottom, left, right} = useSafeAreaInsets();
  const bannerNode = useContext(ScreenBanner);
  const column = props.wide ? styles.wideColumn : styles.column;
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <Header title={props.title} leading={props.leading} actions={props.actions} />
      {banner && bannerNode}
      {!!summary && (
        <View style={styles.white}>
          <Column style={[column, styles.summary]}>{summary}</Column>
        </View>
      )}
      {!!toolbar && (
        <Column gap="sm" style={[column, styles.toolbar]}>
          {toolbar}
        </Column>
      )}
      <View style={[styles.body, !scroll && column]}>
        <BottomClearance value={footer ? 0 : bottom}>
          {scroll ? (
            <Page onRefresh={props.onRefresh} style={column}>
              {children}
            </Page>
          ) : (
            children
          )}
        </BottomClearance>
      </View>
      {!!footer && (
        <View style={[styles.white, styles.ruled]}>
          <Column
            gap="sm"
            style={[styles.column, styles.footer, {paddingBottom: Math.max(space.md, bottom)}]}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1},
  column: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  wideColumn: {width: '100%', maxWidth: WIDE_COLUMN_WIDTH, alignSelf: 'center'},
  white: {backgroundColor: colors.card},
  ruled: {borderTopWidth: 1, borderTopColor: colors.divider},
  summary: {paddingHorizontal: space.lg, paddingVertical: space.md},
  toolbar: {paddingHorizontal: space.lg, paddingTop: space.md},
  footer: {paddingHorizontal: space.lg, paddingTop: space.md},
});
