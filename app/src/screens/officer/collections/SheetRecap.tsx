import {cashInHand, type SheetTotals} from '@field/core/collections/sheet';
import {Divider} from '../../../components/Card';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {Column} from '../../../components/layout';
import {useTranslation} from '../../../locales/useTranslation';

export function SheetRecap({totals}: {totals: SheetTotals}) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const attendance = {present: totals.presentCount, count: totals.rowCount};
  return (
    <Column gap="sm">
      <FigureLine
        label={t('collections.present')}
        value={t('collections.recap.attendance', attendance)}
      />
      <FigureLine label={t('collections.due')} value={money(totals.dueTotal)} />
      <FigureLine
        label={t('collections.collected')}
        value={money(totals.collectedTotal)}
        tone={totals.collectedTotal < totals.dueTotal ? 'warning' : undefined}
      />
      <FigureLine label={t('collections.savings')} value={money(totals.savingsTotal)} />
      <Divider />
      <FigureLine
        isTotal
        tone="success"
        label={t('collections.cashInHand')}
        value={money(cashInHand(totals))}
      />
    </Column>
  );
}
