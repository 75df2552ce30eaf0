import {useContext, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from '../../locales/useTranslation';
import {useFormats} from '../context/workspace';
import {IconButton} from '../IconButton';
import {Row as Line} from '../layout';
import {Reveal} from '../Page';
import {Text} from '../Text';
import {useIsDesk} from '../useIsDesk';
import {type Sorting, sortingBy, sortRows, type TableColumn} from './columns';
import {DeskRows} from './DeskRows';
import {PhoneRows} from './PhoneRows';
import type {RowsProps} from './rowsProps';

const ROWS_PER_PAGE = 50;

type Props<Row> = RowsProps<Row> & {
  /** The title of the column that it starts sorted by. Without it, rows start in their own order. */
  sortedBy?: string;
  /** Whenever this changes, the table goes back to its first page. */
  subject?: string;
};

/** Sortable columns at a desk, and the same rows as a list on a phone. It goes in a `Page`. */
export function Table<Row>({sortedBy, subject, ...props}: Props<Row>) {
  const {rows, columns} = props;
  const {t} = useTranslation();
  const [formats, isDesk, reveal] = [useFormats(), useIsDesk(), useContext(Reveal)];
  const frame = useRef<View>(null);
  const [chosen, setChosen] = useState<Sorting>();
  const [place, setPlace] = useState({subject, page: 0});
  const sorting = useMemo(() => {
    const first = columns.find(({title}) => title === sortedBy);
    return columns.some(({title}) => title === chosen?.title) ? chosen : first && sortingBy(first);
  }, [columns, chosen, sortedBy]);
  const sorted = useMemo(() => sortRows(rows, columns, sorting), [rows, columns, sorting]);

  const lastPage = Math.max(0, Math.ceil(rows.length / ROWS_PER_PAGE) - 1);
  const page = place.subject === subject ? Math.min(place.page, lastPage) : 0;
  const start = page * ROWS_PER_PAGE;
  const shown = sorted.slice(start, start + ROWS_PER_PAGE);

  function sort(column: TableColumn<Row>) {
    const isAgain = sorting?.title === column.title;
    setChosen(isAgain ? {...sorting, isDescending: !sorting.isDescending} : sortingBy(column));
    setPlace({subject, page: 0});
  }

  function turnTo(next: number) {
    setPlace({subject, page: next});
    if (frame.current) reveal(frame.current);
  }

  return (
    <View ref={frame} collapsable={false}>
      {isDesk ? (
        <DeskRows {...props} rows={shown} sorting={sorting} onSort={sort} />
      ) : (
        <PhoneRows {...props} rows={shown} />
      )}
      {lastPage > 0 && (
        <Line spread>
          <IconButton
            icon="chevron-left"
            label={t('common.table.previous')}
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <Text variant="detail" aria-live="polite">
            {t('common.table.range', {
              first: formats.number(start + 1),
              last: formats.number(start + shown.length),
              total: formats.number(rows.length),
            })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('common.table.next')}
            disabled={page === lastPage}
            onPress={() => turnTo(page + 1)}
          />
        </Line>
      )}
    </View>
  );
}
