import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {type RowFigures, shortfallOf} from '@field/core/lending/sheet';
import {sumAmounts} from '@field/core/values/money';
import {Card} from '../../../components/Card';
import {useFormats} from '../../../components/context/workspace';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {space, TOUCH_TARGET} from '../../../components/theme';

export const columnStyles = StyleSheet.create({
  collected: {width: 80, textAlign: 'right', flexShrink: 0},
  savings: {width: 60, textAlign: 'right', flexShrink: 0},
});

export function ColumnHeads() {
  const {t} = useTranslation();
  return (
    <Row gap="sm" aria-hidden style={styles.heads}>
      <Column grow>
        <Text variant="detail">{t('collections.present')}</Text>
      </Column>
      <Text variant="detail" style={columnStyles.collected}>
        {t('collections.collected')}
      </Text>
      <Text variant="detail" style={columnStyles.savings}>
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
        <Text variant="label" tone="neutral">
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
  asked: Asked;
  figures: RowFigures;
  /** An amount that cannot be read is not short. */
  isInvalid?: boolean;
  attendance: ReactNode;
  amounts: ReactNode;
  notes?: ReactNode;
};

/** One client's line, on an open or a submitted sheet. */
export function RowLayout({name, asked, figures, isInvalid, attendance, amounts, notes}: RowProps) {
  const {t} = useTranslation();
  const {number} = useFormats();
  const {loanAccountId, arrearsAmount = 0, savingsDue} = asked;
  const installment = sumAmounts([figures.dueAmount, -arrearsAmount]);
  const withArrears = installment > 0 ? 'dueWithArrears' : 'arrearsOnly';
  const loanDue = t(`collections.row.${arrearsAmount > 0 ? withArrears : 'due'}`, {
    due: number(installment),
    arrears: number(arrearsAmount),
  });
  const savings = savingsDue && t('collections.row.savingsDue', {amount: number(savingsDue)});
  const dues = [loanAccountId && loanDue, savings].filter(Boolean).join(' · ');
  const short = isInvalid ? 0 : shortfallOf(figures);
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm">
        <Row gap="none" grow>
          <Column style={styles.attendance}>{attendance}</Column>
          <Column grow gap="none">
            <Text variant="strong">{name}</Text>
            <Text variant="detail">{dues || t('collections.row.savingsOnly')}</Text>
            {short > 0 && (
              <Text variant="detail" tone="warning">
                {t('collections.row.short', {amount: number(short)})}
              </Text>
            )}
          </Column>
        </Row>
        {amounts}
      </Row>
      {notes}
    </Column>
  );
}

const styles = StyleSheet.create({
  heads: {paddingHorizontal: space.md},
  card: {paddingHorizontal: space.md},
  groupHead: {minHeight: 44},
  row: {minHeight: TOUCH_TARGET, paddingVertical: 6},
  attendance: {width: TOUCH_TARGET, marginLeft: -space.md, alignItems: 'center'},
});
