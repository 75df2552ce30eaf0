import type {Center} from '@field/core/centers/center';
import {loanStandings} from '@field/core/reports/loanStandings';
import type {Standing} from '@field/core/reports/portfolio';
import {Card} from '../../components/Card';
import {useBook} from '../../components/context/storeHooks';
import {useToday} from '../../components/context/workspace';
import {FigureCard, FigureCards} from '../../components/FigureCard';
import {useClientName} from '../../components/records/useClientName';
import {ListRow} from '../../components/rows';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useTranslation} from '../../locales/useTranslation';
import {useStack} from '../../navigation/useStack';
import {RiskCard} from './RiskCard';
import {useFigureFormats} from './useFigureFormats';

const LATE_ROWS = 3;

/** What a center owes, how much of that is at risk, and who has been late the longest. */
export function CenterStanding({center, standing}: {center: Center; standing: Standing}) {
  const {t} = useTranslation();
  const [{money, cardMoney}, today, stack] = [useFigureFormats(), useToday(), useStack()];
  const nameOf = useClientName();
  const late = useBook(
    book =>
      loanStandings(book, [center], today)
        .filter(({arrears}) => arrears > 0)
        .sort((a, b) => b.daysLate - a.daysLate || b.arrears - a.arrears),
    [center, today],
  );
  if (standing.loans === 0) return null;
  const {principalOutstanding, borrowers} = standing;
  const openArrears = () => stack.push('Arrears', {centerId: center.id});
  return (
    <Section
      title={t('reports.standing.title')}
      link={
        late.length > LATE_ROWS
          ? {label: t('reports.standing.allLate'), onPress: openArrears}
          : undefined
      }>
      <FigureCards>
        <FigureCard
          label={t('reports.principalInShort')}
          value={cardMoney(principalOutstanding)}
          detail={t('reports.standing.owedBy', {count: borrowers})}
          onPress={() => stack.push('Portfolio', {centerId: center.id})}
        />
        <RiskCard standing={standing} onPress={openArrears} />
      </FigureCards>
      {late.length > 0 && (
        <Card divided>
          {late.slice(0, LATE_ROWS).map(({loan, client, arrears, daysLate}) => (
            <ListRow
              key={loan.id}
              title={nameOf(client)}
              detail={t('reports.arrears.late', {count: daysLate})}
              trailing={
                <Text variant="strong" tone="danger">
                  {money(arrears)}
                </Text>
              }
              onPress={() => stack.push('Loan', {loanId: loan.id})}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
