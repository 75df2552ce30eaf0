import type {Standing} from '@field/core/reports/portfolio';
import {FigureCard} from '../../components/FigureCard';
import {useTranslation} from '../../locales/useTranslation';
import {AgeBar} from './AgeBreakdown';
import {useFigureFormats} from './useFigureFormats';

export function RiskCard({standing, onPress}: {standing: Standing; onPress(): void}) {
  const {t} = useTranslation();
  const {percent} = useFigureFormats();
  const {par0, par30, principalOutstanding} = standing;
  return (
    <FigureCard
      label={t('reports.home.atRisk')}
      value={percent(par30, principalOutstanding)}
      detail={t('reports.home.atRiskDetail', {percent: percent(par0, principalOutstanding)})}
      tone={par30 > 0 ? 'danger' : 'success'}
      onPress={onPress}>
      <AgeBar standing={standing} whole={principalOutstanding} />
    </FigureCard>
  );
}
