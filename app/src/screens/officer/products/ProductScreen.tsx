import {revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {isSaved, useRecord, useStore} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {StatusPill} from '../../../components/Pill';
import {FactRow, ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {CostCalculator} from './CostCalculator';
import {productText} from './productText';

export function ProductScreen({navigation, route: {params}}: ScreenProps<'Product'>) {
  const {t} = useTranslation();
  const [formats, isAdmin, store] = [useFormats(), useIsAdmin(), useStore()];
  const product = useRecord('loanProduct', params.productId);
  if (!product) {
    return (
      <Screen title={t('products.one')}>
        <EmptyState icon="tag-outline" title={t('problems.productInactive')} />
      </Screen>
    );
  }
  const {id, name, active, feePct} = product;
  const {amounts, terms} = productText(product, formats);

  async function toggle() {
    const question = {
      title: t('products.deactivateTitle', {name}),
      detail: t('products.deactivateDetail'),
      confirmLabel: t('products.deactivate'),
      tone: 'danger',
    } as const;
    if (active && !(await confirm(question))) return;
    isSaved(await store.save([revision('loanProduct', id, {active: !active})]));
  }

  return (
    <Screen
      title={t('products.one')}
      actions={
        isAdmin && (
          <IconButton
            icon="pencil"
            label={t('products.edit')}
            onPress={() => navigation.navigate('ProductForm', params)}
          />
        )
      }>
      <LeftOutNotices about={id} entities={['loanProduct']} />
      <Card dense>
        <ListRow title={name} trailing={<StatusPill status={active ? 'active' : 'inactive'} />} />
        <FactRow
          icon="percent"
          label={t('products.rate')}
          value={t('products.rateValue', {rate: formats.number(product.annualRatePct)})}
        />
        <FactRow icon="cash" label={t('products.amount')} value={amounts} />
        <FactRow icon="calendar-range" label={t('products.term')} value={terms} />
        <FactRow
          icon="calendar-sync"
          label={t('products.frequency')}
          value={t(`words.frequency.${product.frequency}`)}
        />
        <FactRow
          icon="cash-minus"
          label={t('products.fee')}
          value={feePct ? t('products.feeValue', {fee: formats.number(feePct)}) : t('common.none')}
        />
        {!!product.roundingStep && (
          <FactRow
            icon="cash-multiple"
            label={t('loans.rounding.label')}
            value={t('loans.rounding.value', {step: formats.money(product.roundingStep)})}
          />
        )}
      </Card>
      <CostCalculator product={product} />
      {isAdmin && (
        <Button
          variant="outline"
          tone={active ? 'danger' : 'success'}
          label={t(active ? 'products.deactivate' : 'products.activate')}
          onPress={toggle}
        />
      )}
    </Screen>
  );
}
