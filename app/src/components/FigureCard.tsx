import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../locales/useTranslation';
import {Card} from './Card';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {NARROW_TEXT_SCALE, space, type Tone} from './theme';
import {Touchable} from './Touchable';
import type {Action} from './useAction';
import {useIsDesk} from './useIsDesk';

type Props = {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  onPress?: Action;
  /** Stays at the foot of the card. */
  children?: ReactNode;
};

/** Holds `FigureCard`s: two to a line on a phone, and as many as fit at a desk. */
export const FigureCards = ({children}: {children: ReactNode}) => (
  <Row wrap style={styles.cards}>
    {children}
  </Row>
);

/** A figure of a report, under its name. */
export function FigureCard({label, value, detail, tone, onPress, children}: Props) {
  const {t} = useTranslation();
  const isDesk = useIsDesk();
  const place = isDesk ? styles.atDesk : styles.onPhone;
  const card = (
    <Card style={[styles.card, !isDesk && styles.tight]}>
      <Row spread gap="none">
        <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} />}
      </Row>
      <Text variant="title" tone={tone} maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
        {value}
      </Text>
      {!!detail && (
        <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {detail}
        </Text>
      )}
      {!!children && <View style={styles.foot}>{children}</View>}
    </Card>
  );
  if (!onPress) {
    return (
      <View
        accessible
        role="group"
        aria-label={[t('common.labelled', {label, value}), detail].filter(Boolean).join(', ')}
        style={place}>
        {card}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={place}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: {alignItems: 'stretch'},
  onPhone: {flexGrow: 1, flexBasis: 140},
  atDesk: {flexGrow: 1, flexBasis: 200},
  card: {flexGrow: 1, gap: space.xs},
  tight: {gap: 0, padding: space.md},
  foot: {marginTop: 'auto', paddingTop: space.xs},
});
