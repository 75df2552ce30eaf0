import {useContext, type ReactElement} from 'react';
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
  onRefresh?: Action;
  onEndReached?: () => void;
};

/** A list that draws only what is near the viewport. Put it in a `Screen` with `scroll={false}`. */
export function List<Item>({items, keyOf, renderItem, rowHeight, onRefresh, ...rest}: Props<Item>) {
  const {fontScale} = useWindowDimensions();
  const refresh = useAction(onRefresh);
  const paddingBottom = space.xs + useContext(BottomClearance);
  const height = rowHeight && Math.ceil(rowHeight * Math.max(1, fontScale)) + space.md;
  return (
    <FlatList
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
      initialNumToRender={10}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingTop: space.md},
  cell: {paddingBottom: space.md},
});
