import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useRef, useState} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from '../../locales/useTranslation';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {colors, space, TOUCH_TARGET} from '../theme';
import {Touchable} from '../Touchable';
import type {Sorting, TableColumn} from './columns';
import type {RowsProps} from './rowsProps';

const ROOMY_WIDTH = 1260;

type Sortable<Row> = {sorting?: Sorting; onSort(column: TableColumn<Row>): void};

const cellStyle = <Row,>({share = 1, isFigure}: TableColumn<Row>) => [
  styles.cell,
  {flex: share},
  isFigure && styles.figureCell,
];

const textStyle = <Row,>({isFigure}: TableColumn<Row>) => isFigure && styles.figure;

function Heading<Row>({column, sorting, onSort}: Sortable<Row> & {column: TableColumn<Row>}) {
  const own = sorting?.title === column.title ? sorting : undefined;
  return (
    <View
      role="columnheader"
      aria-sort={own && (own.isDescending ? 'descending' : 'ascending')}
      style={cellStyle(column)}>
      <Touchable
        onPress={() => onSort(column)}
        style={[styles.control, column.isFigure && styles.figureControl]}>
        <Text variant="label" tone={own ? 'plain' : 'neutral'} style={textStyle(column)}>
          {column.title}
        </Text>
        {own && <Icon name={own.isDescending ? 'arrow-down' : 'arrow-up'} size={16} tone="plain" />}
      </Touchable>
    </View>
  );
}

/** A pointer opens it anywhere. A keyboard and a screen reader use the button in its first cell. */
function OpeningRow({onPress, children}: {onPress(): void; children: ReactNode}) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={({pressed}) => [styles.row, styles.ruled, (pressed || isHovered) && styles.shaded]}>
      {children}
    </Pressable>
  );
}

function BodyRow<Row>({
  row,
  columns,
  onOpen,
}: Pick<RowsProps<Row>, 'columns' | 'onOpen'> & {row: Row}) {
  const [navigation, button] = [useNavigation(), useRef<View>(null)];

  function openAndReturnFocus() {
    const stop = navigation.addListener('focus', () => {
      stop();
      button.current?.focus();
    });
    onOpen?.(row);
  }

  const open = onOpen && openAndReturnFocus;
  const cells = columns.map((column, index) => {
    const onPress = index === 0 ? open : undefined;
    const content = column.cell?.(row) ?? (
      <Text
        variant={index === 0 ? 'label' : 'detail'}
        tone={column.tone?.(row) ?? (onPress ? 'primary' : 'plain')}
        style={textStyle(column)}>
        {column.text(row)}
      </Text>
    );
    return (
      <View key={column.title} role="cell" style={cellStyle(column)}>
        {onPress ? (
          <Touchable ref={button} onPress={onPress} style={styles.control}>
            {content}
          </Touchable>
        ) : (
          content
        )}
      </View>
    );
  });
  if (open) return <OpeningRow onPress={open}>{cells}</OpeningRow>;
  return (
    <View role="row" style={[styles.row, styles.ruled]}>
      {cells}
    </View>
  );
}

export function DeskRows<Row>(props: RowsProps<Row> & Sortable<Row>) {
  const {label, rows, keyOf, onOpen, sorting, onSort} = props;
  const {t} = useTranslation();
  const hasRoom = useWindowDimensions().width >= ROOMY_WIDTH;
  const columns = props.columns.filter(({needsRoom}) => hasRoom || !needsRoom);
  return (
    <Card role="table" aria-label={label} style={styles.table}>
      <View role="row" style={[styles.row, styles.shaded]}>
        {columns.map(column => (
          <Heading key={column.title} {...{column, sorting, onSort}} />
        ))}
      </View>
      {rows.map(row => (
        <BodyRow key={keyOf(row)} {...{row, columns, onOpen}} />
      ))}
      {columns.some(column => column.total) && (
        <View role="row" style={[styles.row, styles.ruled, styles.shaded]}>
          {columns.map((column, index) => (
            <View key={column.title} role="cell" style={cellStyle(column)}>
              <Text variant="label" style={[textStyle(column), styles.total]}>
                {index === 0 ? t('common.table.total') : column.total}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: {gap: 0, padding: 0, overflow: 'hidden'},
  row: {flexDirection: 'row', minHeight: TOUCH_TARGET, paddingHorizontal: space.sm},
  ruled: {borderTopWidth: 1, borderTopColor: colors.divider},
  shaded: {backgroundColor: colors.input},
  cell: {flexDirection: 'row', alignItems: 'center', minWidth: 0, paddingHorizontal: space.sm},
  figureCell: {justifyContent: 'flex-end'},
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
  figureControl: {flexDirection: 'row-reverse'},
  figure: {textAlign: 'right', fontVariant: ['tabular-nums']},
  total: {fontWeight: '700'},
});
