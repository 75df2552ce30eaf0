import {StyleSheet} from 'react-native';
import {useTranslation} from '../../locales/useTranslation';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Column, Row as Line} from '../layout';
import {Text} from '../Text';
import {space, type Tone} from '../theme';
import {Touchable} from '../Touchable';
import type {TableColumn} from './columns';
import type {RowsProps} from './rowsProps';

type Cell = Pick<TableColumn<unknown>, 'title' | 'isFigure' | 'needsRoom' | 'onPhone'> & {
  text?: string;
  tone?: Tone;
};

function PhoneRow({cells: [first, ...others], onPress}: {cells: Cell[]; onPress?(): void}) {
  const {t} = useTranslation();
  const trailing = others.find(cell => cell.onPhone === 'trailing');
  const details = others.filter(cell => cell.text && !cell.onPhone && !cell.needsRoom);
  const names = details.flatMap(cell => (cell.isFigure ? [] : cell.text)).join(' · ');
  const labelled = ({title, text = ''}: Cell) => t('common.labelled', {label: title, value: text});
  const content = (
    <Line gap="xs" style={styles.row}>
      <Column grow gap="none">
        <Line wrap spread gap="none" style={styles.spaced}>
          <Text variant="strong">{first?.text}</Text>
          {trailing && (
            <Text variant="strong" tone={trailing.tone}>
              {trailing.text}
            </Text>
          )}
        </Line>
        {!!names && <Text variant="detail">{names}</Text>}
        <Line wrap gap="none" style={styles.spaced}>
          {details
            .filter(cell => cell.isFigure)
            .map(cell => (
              <Text key={cell.title} variant="detail" tone={cell.tone}>
                {labelled(cell)}
              </Text>
            ))}
        </Line>
      </Column>
      {onPress && <Icon name="chevron-right" />}
    </Line>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export function PhoneRows<Row>({label, columns, rows, keyOf, onOpen}: RowsProps<Row>) {
  const {t} = useTranslation();
  const cellsOf = (row: Row) =>
    columns.map(column => ({...column, text: column.text(row), tone: column.tone?.(row)}));
  const totals = columns.map((column, index) => ({
    ...column,
    text: index === 0 ? t('common.table.total') : column.total,
    tone: undefined,
  }));
  return (
    <Card divided role="group" aria-label={label}>
      {rows.map(row => (
        <PhoneRow key={keyOf(row)} cells={cellsOf(row)} onPress={onOpen && (() => onOpen(row))} />
      ))}
      {columns.some(column => column.total) && <PhoneRow cells={totals} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10},
  spaced: {columnGap: space.md},
});
