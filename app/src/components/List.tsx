import {
  type ReactElement,
  useCallback,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {FlatList, type ListRenderItem, StyleSheet, useWindowDimensions, View} from 'react-native';
import {BottomClearance} from './Page';
import {space} from './theme';
import {useAction, type Action} from './useAction';

type Props<Item> = {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /**
   * For thousands of rows of one height, which grows with text size. They need no measuring, and a
   * drawn row is reused for the item that takes its place, so it must hold no state of its own.
   */
  rowHeight?: number;
  /** Whenever this changes, the list goes back to its top. */
  subject?: string;
  onRefresh?: Action;
  onEndReached?: () => void;
};

/** With these, the first frame has just enough rows to fill the screen. */
const [CHROME_HEIGHT, LEAST_ROW_HEIGHT] = [120, 80];

const positionOf = (_item: unknown, index: number) => String(index);

type CellProps<Item> = Pick<Props<Item>, 'renderItem'> & {
  item: Item;
  height?: number;
  isUrgent: boolean;
};

/** A reused row that is out of sight takes its new item a moment after those in sight. */
function Cell<Item>({item, renderItem, height, isUrgent}: CellProps<Item>) {
  const lagging = useDeferredValue(item);
  const shown = isUrgent ? item : lagging;
  return useMemo(
    () => <View style={[styles.cell, {height}]}>{renderItem(shown)}</View>,
    [shown, renderItem, height],
  );
}

/** A list that draws only what is near the viewport. Put it in a `Screen` with `scroll={false}`. */
export function List<Item>({items, keyOf, renderItem, rowHeight, onRefresh, ...rest}: Props<Item>) {
  const {fontScale, height: windowHeight} = useWindowDimensions();
  const list = useRef<FlatList<Item>>(null);
  const shownSubject = useRef(rest.subject);
  useEffect(() => {
    if (shownSubject.current !== rest.subject)
      list.current?.scrollToOffset({offset: 0, animated: false});
    shownSubject.current = rest.subject;
  }, [rest.subject]);
  const refresh = useAction(onRefresh);
  const paddingBottom = space.xs + useContext(BottomClearance);
  const height = rowHeight && Math.ceil(rowHeight * Math.max(1, fontScale)) + space.md;
  const inSight = Math.ceil((windowHeight - CHROME_HEIGHT) / (height ?? LEAST_ROW_HEIGHT));
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({item, index}) => (
      <Cell {...{item, renderItem, height}} isUrgent={!height || index < inSight} />
    ),
    [renderItem, height, inSight],
  );
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={height ? positionOf : keyOf}
      renderItem={renderCell}
      getItemLayout={
        height ? (_, index) => ({length: height, offset: height * index, index}) : undefined
      }
      ListEmptyComponent={rest.empty}
      ListHeaderComponent={rest.header}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={rest.footer}
      ListFooterComponentStyle={styles.cell}
      onEndReached={rest.onEndReached}
      onRefresh={onRefresh && refresh.run}
      refreshing={refresh.busy}
      initialNumToRender={inSight}
      windowSize={height ? 3 : 5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingTop: space.md},
  cell: {paddingBottom: space.md},
});
