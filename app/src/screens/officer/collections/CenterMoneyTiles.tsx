import {centerFigures} from '@field/core/lending/dues';
import {useBook} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {StatRow, StatTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';

export function CenterMoneyTiles({centerId}: {centerId: string}) {
  const {t} = useTranslation();
  const [{shortMoney}, today] = [useFormats(), useToday()];
  const {outstanding, arrears, savings} = useBook(
    book => centerFigures(book, centerId, today),
    [centerId, today],
  );
  return (
    <StatRow>
      <StatTile label={t('collections.outstanding')} value={shortMoney(outstanding)} />
      <StatTile
        label={t('collections.arrears')}
        value={shortMoney(arrears)}
        tone={arrears > 0 ? 'danger' : 'success'}
      />
      <StatTile label={t('collections.savings')} value={shortMoney(savings)} />
    </StatRow>
  );
}
