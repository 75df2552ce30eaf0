import {CommonActions} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {Standing} from '@field/core/reports/portfolio';
import {Card} from '../../../components/Card';
import {useFormats} from '../../../components/context/workspace';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {colors, NARROW_TEXT_SCALE, space} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useTranslation} from '../../../locales/useTranslation';
import type {RouteWithoutParams} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';

type FigureProps = {label: string; value: string; route: RouteWithoutParams; isMain?: boolean};

function Figure({label, value, route, isMain}: FigureProps) {
  const stack = useStack();
  return (
    <Touchable onPress={() => stack.dispatch(CommonActions.navigate(route))} style={styles.figure}>
      <Row gap="none">
        <Text variant="detail" tone="inverse" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {label}
        </Text>
        <Icon name="chevron-right" size={18} tone="inverse" />
      </Row>
      <Text
        variant={isMain ? 'display' : 'heading'}
        tone="inverse"
        maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
        {value}
      </Text>
    </Touchable>
  );
}

export function PortfolioBanner({standing}: {standing: Standing}) {
  const {t} = useTranslation();
  const {money, number} = useFormats();
  return (
    <Card style={styles.banner}>
      <Figure
        isMain
        label={t('reports.principal')}
        value={money(standing.principalOutstanding)}
        route="Portfolio"
      />
      <Row wrap>
        <Figure
          label={t('reports.borrowers')}
          value={number(standing.borrowers)}
          route="Portfolio"
        />
        <Figure
          label={t('reports.savings.amount')}
          value={money(standing.savings)}
          route="SavingsHeld"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 420,
    gap: space.sm,
    paddingVertical: space.md,
    backgroundColor: colors.primary,
  },
  figure: {flexGrow: 1},
});
