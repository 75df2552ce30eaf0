import {StyleSheet, View} from 'react-native';
import {cashInHand} from '@field/core/collections/sheet';
import {addUp} from '@field/core/collections/totals';
import type {Week, WeeklyReport} from '@field/core/reports/weeks';
import {Card} from '../../../components/Card';
import {useFormats} from '../../../components/context/workspace';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Swatch} from '../../../components/Swatch';
import {Text} from '../../../components/Text';
import {chartColors, colors, NARROW_TEXT_SCALE, space} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

const TALLEST_BAR = {desk: 170, phone: 110};

const Caption = ({text}: {text: string}) => (
  <Text variant="caption" center maxFontSizeMultiplier={NARROW_TEXT_SCALE} style={styles.caption}>
    {text}
  </Text>
);

/** A phone has room for every third date, and for the amount of the best week. */
function Bars({weeks}: {weeks: Week[]}) {
  const [{shortMoney, shortDate}, isDesk] = [useFormats(), useIsDesk()];
  const most = Math.max(...weeks.map(cashInHand));
  const best = weeks.find(week => cashInHand(week) === most);
  const tallest = TALLEST_BAR[isDesk ? 'desk' : 'phone'];
  const heightOf = (amount: number) => (amount > 0 && most > 0 ? (tallest * amount) / most : 0);
  return (
    <Column aria-hidden gap="xs" style={styles.chart}>
      <View style={[styles.plot, {minHeight: tallest}]}>
        {weeks.map(week => (
          <View key={week.from} style={styles.week}>
            {cashInHand(week) > 0 && (isDesk || week === best) && (
              <Caption text={shortMoney(Math.round(cashInHand(week)))} />
            )}
            <View style={styles.bar}>
              <View style={[styles.saved, {height: heightOf(week.savingsTotal)}]} />
              <View style={[styles.repaid, {height: heightOf(week.collectedTotal)}]} />
            </View>
          </View>
        ))}
      </View>
      <Row gap="none">
        {weeks.map(({from}, index) => (
          <View key={from} style={styles.week}>
            {(isDesk || index % 3 === 2) && <Caption text={shortDate(from)} />}
          </View>
        ))}
      </Row>
    </Column>
  );
}

export function WeeksChart({report: {weeks, ...period}}: {report: WeeklyReport}) {
  const {t} = useTranslation();
  const [{money, shortDate}, stack] = [useFormats(), useStack()];
  const total = money(cashInHand(addUp(weeks)));
  const spoken = weeks.map(week =>
    t('reports.home.week', {date: shortDate(week.from), amount: money(cashInHand(week))}),
  );
  return (
    <Touchable
      aria-label={[
        t('common.labelled', {label: t('reports.home.weeks'), value: total}),
        ...spoken,
      ].join('. ')}
      onPress={() => stack.navigate('Totals', period)}
      style={styles.fill}>
      <Card style={styles.fill}>
        <Column gap="none">
          <Row spread>
            <Text variant="heading">{t('reports.home.weeks')}</Text>
            <Icon name="chevron-right" />
          </Row>
          <Row wrap spread gap="none">
            <Text variant="detail">{total}</Text>
            <Row>
              <Swatch color={chartColors.repaid} label={t('backOffice.totals.repayments')} />
              <Swatch color={chartColors.saved} label={t('backOffice.totals.savings')} />
            </Row>
          </Row>
        </Column>
        <Bars weeks={weeks} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  chart: {marginTop: 'auto'},
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  week: {flex: 1, minWidth: 0, alignItems: 'center'},
  bar: {
    width: '62%',
    overflow: 'hidden',
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
  },
  repaid: {backgroundColor: chartColors.repaid},
  saved: {backgroundColor: chartColors.saved},
  // Wider than its week, whose neighbors leave it the room.
  caption: {width: 80, flexShrink: 0},
});
