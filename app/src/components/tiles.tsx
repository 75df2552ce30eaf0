import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {NARROW_TEXT_SCALE, space, type Tone} from './theme';
import {Touchable} from './Touchable';
import type {Action} from './useAction';
import {useIsDesk} from './useIsDesk';
import {useIsLargeText} from './useIsLargeText';

type Figure = {label: string; value: string | number; tone?: Tone};

/** Holds three of `StatTile`, and takes a second line before it would break a figure. */
export const StatRow = ({children}: {children: ReactNode}) => (
  <View style={styles.stats}>{children}</View>
);

/** A figure over its name. */
export function StatTile({label, value, tone = 'primary'}: Figure) {
  return (
    <Card accessible style={styles.stat}>
      <Text variant="title" tone={tone} center maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
        {value}
      </Text>
      <Text variant="detail" center maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

/** A longer one, such as "2 to decide", is set smaller to stay on one line. */
export const SHORT_VALUE = 8;

type HomeTileProps = Figure & {icon?: IconName; onPress: Action};

/** One of the two-column doors on Home. */
export function HomeTile({icon, label, value, tone = 'primary', onPress}: HomeTileProps) {
  const iconSize = useIsLargeText() ? 24 : 34;
  const isDesk = useIsDesk();
  return (
    <Touchable onPress={onPress} style={[styles.door, isDesk && styles.deskDoor]}>
      <Card style={styles.doorCard}>
        {icon && <Icon name={icon} size={iconSize} tone="primary" />}
        <Column grow gap="none">
          <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
            {label}
          </Text>
          <Text
            variant={String(value).length > SHORT_VALUE ? 'strong' : 'title'}
            tone={tone}
            maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
            {value}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stats: {flexDirection: 'row', flexWrap: 'wrap', columnGap: '3%', rowGap: space.md},
  stat: {
    flexGrow: 1,
    minWidth: '31.2%',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  door: {flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch'},
  deskDoor: {flexBasis: '22%'},
  doorCard: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: space.md},
});
