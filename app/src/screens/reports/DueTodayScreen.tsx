import type {Standing} from '@field/core/reports/portfolio';
import {FigureCard, FigureCards} from '../../components/FigureCard';
import {figureColumn} from '../../components/table/columns';
import {useTranslation} from '../../locales/useTranslation';
import type {ScreenProps} from '../../navigation/SignedInStack';
import {Breakdown} from './Breakdown';
import {useLevels} from './scope';
import {useFigureFormats} from './useFigureFormats';

export function DueTodayScreen({navigation, route: {params}}: ScreenProps<'DueToday'>) {
  const {t} = useTranslation();
  const {money, cardMoney} = useFigureFormats();
  const {levels, ...chosen} = useLevels(params);
  const sheetsIn = ({sheetsToday: done, meetingsToday: total}: Standing) =>
    t('reports.today.sheetsOf', {done, total});
  return (
    <Breakdown
      title={t('reports.today.title')}
      scope={params}
      // A meeting's clients are on its sheet.
      levels={levels.filter(level => level !== 'client')}
      {...chosen}
      onNarrow={({centerId, officerId}) =>
        centerId ? navigation.push('Center', {centerId}) : navigation.push('DueToday', {officerId})
      }
      countedBy="meetingsToday"
      empty={{
        icon: 'calendar-blank',
        title: t('reports.today.empty'),
        detail: t('reports.today.emptyDetail'),
      }}
      renderSummary={total => (
        <FigureCards>
          <FigureCard label={t('reports.today.due')} value={cardMoney(total.dueToday)} />
          <FigureCard
            label={t('reports.today.collected')}
            value={cardMoney(total.collectedToday)}
            tone="success"
          />
        </FigureCards>
      )}
      columns={[
        {
          title: t('reports.today.sheets'),
          text: sheetsIn,
          sortBy: each => each.sheetsToday / each.meetingsToday,
          tone: each => (each.sheetsToday < each.meetingsToday ? 'warning' : 'success'),
          isFigure: true,
        },
        figureColumn(t('reports.today.due'), each => each.dueToday, money),
        figureColumn(t('reports.today.collected'), each => each.collectedToday, money),
      ]}
      sortedBy={t('reports.today.due')}
    />
  );
}
