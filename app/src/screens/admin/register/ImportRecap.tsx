import type {ImportReport, ImportTotals} from '@field/core/register/wire';
import {useState} from 'react';
import {Card, Divider} from '../../../components/Card';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {Notice} from '../../../components/Notice';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {StatRow, StatTile} from '../../../components/tiles';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {ImportedCenters} from './importTables';

const CENTERS_AT_FIRST = 20;
/** A note lists its rows, and some concern thousands. */
const NOTE_LINES = 6;

export function TotalsRecap({title, totals}: {title: string; totals: ImportTotals}) {
  const {t} = useTranslation();
  const {money, number} = useFormats();
  return (
    <Section title={title}>
      <StatRow>
        {(['centers', 'groups', 'clients'] as const).map(key => (
          <StatTile key={key} label={t(`register.preview.${key}`)} value={number(totals[key])} />
        ))}
      </StatRow>
      <Card>
        <FigureLine label={t('register.preview.loans')} value={number(totals.loans)} />
        <FigureLine label={t('register.preview.late')} value={number(totals.loansInArrears)} />
        <Divider />
        <FigureLine
          isTotal
          label={t('register.preview.outstanding')}
          value={money(totals.outstanding)}
        />
        <FigureLine isTotal label={t('register.preview.savings')} value={money(totals.savings)} />
        <Text variant="detail">{t('register.preview.notCash')}</Text>
      </Card>
    </Section>
  );
}

export function RecapDetails({report: {totals, centers, notes}}: {report: ImportReport}) {
  const {t} = useTranslation();
  const [{money}, isDesk] = [useFormats(), useIsDesk()];
  const [shown, setShown] = useState(CENTERS_AT_FIRST);
  const showAll = {
    label: t('register.preview.showAll', {count: centers.length}),
    onPress: () => setShown(centers.length),
  };
  return (
    <>
      {totals.loansInArrears > 0 && (
        <Notice
          title={t('register.preview.inArrears', {count: totals.loansInArrears})}
          detail={t('register.preview.arrearsDetail', {amount: money(totals.arrears)})}
        />
      )}
      {notes.length > 0 && (
        <Section title={t('register.preview.notes')}>
          <Card>
            {notes.map(note => (
              <Text key={note} variant="detail" tone="plain" numberOfLines={NOTE_LINES}>
                {note}
              </Text>
            ))}
          </Card>
        </Section>
      )}
      {centers.length > 0 && (
        <Section
          title={t('register.preview.byCenter')}
          link={!isDesk && centers.length > shown ? showAll : undefined}>
          {isDesk ? (
            <ImportedCenters centers={centers} />
          ) : (
            <Card divided>
              {centers
                .slice(0, shown)
                .map(({name, clients, loans, loansInArrears, outstanding, savings}) => (
                  <ListRow
                    key={name}
                    title={name}
                    detail={[
                      t('register.preview.centerClients', {count: clients}),
                      t('register.preview.centerLoans', {count: loans}),
                      t('register.preview.centerLate', {count: loansInArrears}),
                    ].join(' · ')}>
                    <Text variant="detail" tone="plain">
                      {t('register.preview.centerMoney', {
                        outstanding: money(outstanding),
                        savings: money(savings),
                      })}
                    </Text>
                  </ListRow>
                ))}
            </Card>
          )}
        </Section>
      )}
    </>
  );
}
