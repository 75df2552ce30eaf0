import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useRecords} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {HomeTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {productsInOrder, productText} from './productText';

export function ProductsScreen() {
  const {t} = useTranslation();
  const [formats, isAdmin, stack] = [useFormats(), useIsAdmin(), useStack()];
  const products = useBook(productsInOrder, []);
  return (
    <Screen
      title={t('products.title')}
      scroll={false}
      footer={
        isAdmin && (
          <Button
            tone="success"
            icon="plus"
            label={t('products.add')}
            onPress={() => stack.navigate('ProductForm', {})}
          />
        )
      }>
      <List
        items={products}
        keyOf={product => product.id}
        empty={
          <EmptyRecords
            icon="tag-outline"
            title={t('products.empty')}
            detail={t(isAdmin ? 'products.emptyDetailForAdmin' : 'products.emptyDetail')}
          />
        }
        renderItem={product => {
          const {summary, amounts} = productText(product, formats);
          return (
            <Card dense>
              <ListRow
                icon="tag"
                iconTone={product.active ? 'primary' : 'neutral'}
                title={product.name}
                detail={summary}
                trailing={!product.active && <StatusPill status="inactive" />}
                onPress={() => stack.navigate('Product', {productId: product.id})}>
                <Text variant="detail">{amounts}</Text>
              </ListRow>
            </Card>
          );
        }}
      />
    </Screen>
  );
}

export function ProductsTile() {
  const {t} = useTranslation();
  const stack = useStack();
  const offered = useRecords('loanProduct').filter(product => product.active);
  return (
    <HomeTile
      icon="tag-multiple"
      label={t('products.title')}
      value={offered.length}
      onPress={() => stack.navigate('Products')}
    />
  );
}
