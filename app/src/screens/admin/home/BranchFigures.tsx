import {Unread} from '../../../components/api/ReadState';
import {FigureCard, FigureCards} from '../../../components/FigureCard';
import {ShareBar} from '../../../components/ShareBar';
import {colors} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {FiguresAge} from '../../reports/FiguresAge';
import {RiskCard} from '../../reports/RiskCard';
import {useFigureFormats} from '../../reports/useFigureFormats';
import {usePortfolio} from '../../reports/usePortfolio';
import {CashWithOfficers} from './CashWithOfficers';
import {PortfolioBanner} from './PortfolioBanner';

export function BranchFigures() {
  const {t} = useTranslation();
  const [{portfolio, isFromServer, read}, {cardMoney}, stack] = [
    usePortfolio(),
    useFigureFormats(),
    useStack(),
  ];
  if (!portfolio) return <Unread read={read} />;
  const {dueToday, collectedToday, meetingsToday} = portfolio;
  return (
    <>
      <FiguresAge at={portfolio.at} />
      <FigureCards>
        <PortfolioBanner standing={portfolio} />
        <RiskCard standing={portfolio} onPress={() => stack.navigate('Arrears')} />
        <FigureCard
          label={t('reports.today.title')}
          value={cardMoney(collectedToday)}
          detail={
            meetingsToday > 0
              ? t('reports.today.ofDue', {amount: cardMoney(dueToday)})
              : t('reports.today.empty')
          }
          onPress={() => stack.navigate('DueToday')}>
          <ShareBar parts={[{amount: collectedToday, color: colors.success}]} whole={dueToday} />
        </FigureCard>
        <CashWithOfficers isFromServer={isFromServer} />
      </FigureCards>
    </>
  );
}
