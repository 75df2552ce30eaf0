import {useContext, useEffect, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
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
  /** For thousands of rows of one height, which then need no measuring. It grows with text size. */
  rowHeight?: number;
  /** Whenever this changes, the list goes back to its top. */
  subject?: string;
  onRefresh?: Action;
  onEndReached?: () => void;
};

/** A list that draws only what is near the viewport. Put it in a `Screen` with `scroll={false}`. */
export function List<Item>({items, keyOf, renderItem, rowHeight, onRefresh, ...rest}: Props<Item>) {
  const {fontScale, height: windowHeight} = useWindowDimensions();
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [rest.subject]);
  const refresh = useAction(onRefresh);
  const paddingBottom = space.xs + useContext(BottomClearance);
  const height = rowHeight && Math.ceil(rowHeight * Math.max(1, fontScale)) + space.md;
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item}) => <View style={[styles.cell, {height}]}>{renderItem(item)}</View>}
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
      initialNumToRender={height ? Math.floor(windowHeight / height) : 10}
      windowSize={height ? 3 : 7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingTop: space.md},
  cell: {paddingBottom: space.md},
});
