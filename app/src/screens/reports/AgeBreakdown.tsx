import {StyleSheet} from 'react-native';
import {type Age, AGES} from '@field/core/reports/loanStandings';
import {atRiskOfAge, type Standing} from '@field/core/reports/portfolio';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout';
import {ShareBar} from '../../components/ShareBar';
import {Swatch} from '../../components/Swatch';
import {Text} from '../../components/Text';
import {ageColors, colors, NARROW_TEXT_SCALE, radius, space} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {useTranslation} from '../../locales/useTranslation';
import {useFigureFormats} from './useFigureFormats';

export const AgeBar = ({standing, whole}: {standing: Standing; whole: number}) => (
  <ShareBar
    parts={AGES.map(age => ({amount: atRiskOfAge(standing, age), color: ageColors[age]}))}
    whole={whole}
  />
);

type Props = {standing: Standing; chosen?: Age; onChoose(age: Age | undefined): void};

export function AgeBreakdown({standing, chosen, onChoose}: Props) {
  const {t} = useTranslation();
  const {cardMoney} = useFigureFormats();
  return (
    <Card role="group" aria-label={t('reports.arrears.byAge')} style={styles.card}>
      <Text variant="detail">{t('reports.arrears.byAge')}</Text>
      <AgeBar standing={standing} whole={standing.par0} />
      <Row wrap gap="none" style={styles.ages}>
        {AGES.map(age => (
          <Touchable
            key={age}
            role="checkbox"
            aria-checked={age === chosen}
            onPress={() => onChoose(age === chosen ? undefined : age)}
            style={[styles.age, age === chosen && styles.chosen]}>
            <Swatch color={ageColors[age]} label={t(`reports.arrears.age.over${age}`)} />
            <Text variant="strong" tone="primary" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
              {cardMoney(atRiskOfAge(standing, age))}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm, paddingBottom: space.sm},
  ages: {marginHorizontal: -space.sm},
  age: {flexGrow: 1, flexBasis: 140, padding: space.sm, borderRadius: radius.control},
  chosen: {backgroundColor: colors.primaryTint},
});
