import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type RowFigures, shortfallOf} from '@field/core/collections/sheet';
import type {IsoDate} from '@field/core/values/dates';
import {sumAmounts} from '@field/core/values/money';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Column, Row} from '../../../components/layout';
import {relativeText} from '../../../components/records/clientName';
import {Text} from '../../../components/Text';
import {NARROW_TEXT_SCALE, space, TOUCH_TARGET} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** A long amount takes room from the name beside it, and is never cut. */
export const columnStyles = StyleSheet.create({
  collected: {minWidth: 80, textAlign: 'right', flexShrink: 0},
  savings: {minWidth: 60, textAlign: 'right', flexShrink: 0},
});

/** Columns are narrow, so an amount has no symbol, and decimals only where it has cents. */
export function useBareAmount() {
  const {number, amount} = useFormats();
  return (value: number) => (Number.isInteger(value) ? number(value) : amount(value));
}

export function ColumnHeads({date}: {date: IsoDate}) {
  const {t} = useTranslation();
  const {shortDate} = useFormats();
  return (
    <Row gap="sm" style={styles.heads}>
      <Column grow>
        <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {t('collections.presentOn', {date: shortDate(date)})}
        </Text>
      </Column>
      <Text
        variant="detail"
        maxFontSizeMultiplier={NARROW_TEXT_SCALE}
        style={columnStyles.collected}>
        {t('collections.collected')}
      </Text>
      <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE} style={columnStyles.savings}>
        {t('collections.savings')}
      </Text>
    </Row>
  );
}

type GroupProps = {name?: string; total: ReactNode; children: ReactNode};

export function GroupCard({name, total, children}: GroupProps) {
  const {t} = useTranslation();
  return (
    <Card divided style={styles.card}>
      <Row spread style={styles.groupHead}>
        <Text variant="heading" role="heading" aria-level={2}>
          {name ?? t('collections.noGroup')}
        </Text>
        <Text variant="label" tone="neutral" style={styles.groupTotal}>
          {total}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

type Asked = {loanAccountId?: string; arrearsAmount?: number; savingsDue?: number};

type RowProps = {
  name: string;
  relativeName?: string;
  asked: Asked;
  figures: RowFigures;
  /** An amount that cannot be read is not short. */
  isInvalid?: boolean;
  attendance: ReactNode;
  amounts: ReactNode;
  notes?: ReactNode;
};

/** One client's line, on an open or a submitted sheet. */
export function RowLayout({
  name,
  relativeName,
  asked,
  figures,
  isInvalid,
  attendance,
  amounts,
  notes,
}: RowProps) {
  const {t} = useTranslation();
  const bare = useBareAmount();
  const {loanAccountId, arrearsAmount = 0, savingsDue} = asked;
  const [stack, loan] = [useStack(), useRecord('loanAccount', loanAccountId)];
  const installment = sumAmounts([figures.dueAmount, -arrearsAmount]);
  const withArrears = installment > 0 ? 'dueWithArrears' : 'arrearsOnly';
  const loanDue = t(`collections.row.${arrearsAmount > 0 ? withArrears : 'due'}`, {
    due: bare(installment),
    arrears: bare(arrearsAmount),
  });
  const short = isInvalid ? 0 : shortfallOf(figures);
  return (
    <View style={styles.row}>
      <View style={styles.attendance}>{attendance}</View>
      <Touchable
        style={styles.client}
        onPress={() => stack.push('Client', {clientId: figures.clientId})}>
        <Text variant="strong" maxFontSizeMultiplier={NARROW_TEXT_SCALE} style={styles.line}>
          {name}
        </Text>
        {!!relativeName && (
          <Text variant="caption" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
            {relativeText({relativeName})}
          </Text>
        )}
        <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {loanAccountId ? loanDue : t('collections.row.noLoan')}
        </Text>
        {loan && (
          <Text variant="caption" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
            {t('payment.owes', {amount: bare(loan.outstanding)})}
          </Text>
        )}
        {!!savingsDue && (
          <Text variant="caption" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
            {t('collections.row.savingsDue', {amount: bare(savingsDue)})}
          </Text>
        )}
        {short > 0 && (
          <Text
            variant="detail"
            tone="warning"
            maxFontSizeMultiplier={NARROW_TEXT_SCALE}
            style={styles.line}>
            {t('collections.row.short', {amount: bare(short)})}
          </Text>
        )}
      </Touchable>
      {amounts}
      {!!notes && <View style={styles.line}>{notes}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  heads: {paddingHorizontal: space.md, paddingBottom: space.xs},
  card: {paddingHorizontal: space.md},
  groupHead: {minHeight: 44, paddingVertical: space.xs},
  groupTotal: {flexShrink: 0},
  // Lines wrap in place of nesting views, of which a sheet would have hundreds.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
  client: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
  },
  line: {width: '100%'},
  attendance: {
    width: TOUCH_TARGET,
    marginLeft: -space.md,
    marginRight: -space.sm,
    alignItems: 'center',
  },
});
