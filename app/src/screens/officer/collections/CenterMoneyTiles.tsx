import type {Standing} from '@field/core/reports/portfolio';
import {useFormats} from '../../../components/context/workspace';
import {StatRow, StatTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';

export function CenterMoneyTiles({standing}: {standing: Standing}) {
  const {t} = useTranslation();
  const {shortMoney} = useFormats();
  const {outstanding, arrears, savings} = standing;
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
