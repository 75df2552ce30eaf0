import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {filterByName} from '@field/core/clients/search';
import {useTranslation} from '../../locales/useTranslation';
import {Divider} from '../Card';
import {ListRow} from '../rows';
import {SearchField} from '../SearchField';
import {Text} from '../Text';
import {space} from '../theme';
import {Dialog} from './Dialog';

export type Option<Value = string> = {value: Value; label: string; detail?: string};

/** A longer list than this gets a search field. */
const SHORT_LIST = 8;

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** The dialog closes once this has succeeded. */
  onChoose: (value: Value) => unknown;
  onClose: () => void;
  /** Shown when there are no options. */
  emptyText?: string;
};

export function Chooser<Value extends string | number>(props: Props<Value>) {
  const {title, options, value, onChoose, onClose, emptyText} = props;
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const shown = filterByName(options, query, ({label, detail = ''}) => `${label} ${detail}`);

  async function choose(option: Option<Value>) {
    await onChoose(option.value);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose} scroll={false}>
      {options.length > SHORT_LIST && (
        <View style={[styles.padded, styles.search]}>
          <SearchField label={t('common.search')} value={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={shown}
        keyExtractor={option => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text tone="neutral">
            {options.length > 0 ? t('common.noMatch') : (emptyText ?? t('common.noChoices'))}
          </Text>
        }
        renderItem={({item}) => (
          <ListRow
            title={item.label}
            detail={item.detail}
            icon={item.value === value ? 'radiobox-marked' : 'radiobox-blank'}
            iconTone={item.value === value ? 'primary' : 'neutral'}
            trailing={<View />}
            onPress={() => choose(item)}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  padded: {paddingHorizontal: 20},
  search: {paddingBottom: space.sm},
});
