import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';
import {space, TOUCH_TARGET, type Tone} from './theme';
import {Touchable} from './Touchable';
import type {Action} from './useAction';

type FactProps = {
  label: string;
  value: string;
  icon?: IconName;
  /** Colors the value. */
  tone?: Tone;
  trailing?: ReactNode;
};

/** A small grey label over its value. */
export function FactRow({label, value, icon, tone, trailing}: FactProps) {
  return (
    <Row style={styles.row}>
      {icon && <Icon name={icon} tone="success" />}
      <Column grow gap="none" accessible style={styles.texts}>
        <Text variant="detail">{label}</Text>
        <Text tone={tone}>{value}</Text>
      </Column>
      {trailing}
    </Row>
  );
}

type ListRowProps = {
  title: string;
  detail?: string;
  /** Colors the detail line. */
  tone?: Tone;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Shown at the end, in place of the chevron. Pressing it presses the row. */
  trailing?: ReactNode;
  /** A button of its own at the end, beside the part that `onPress` covers. */
  action?: ReactNode;
  onPress?: Action;
  /** Cuts the title and detail to one line each, for a list with a `rowHeight`. */
  singleLine?: boolean;
  /** More lines under the detail. */
  children?: ReactNode;
};

/** A bold title over grey detail. With `onPress` it ends in a chevron. */
export function ListRow(props: ListRowProps) {
  const {title, detail, icon, iconTone = 'primary', trailing, action, onPress} = props;
  const numberOfLines = props.singleLine ? 1 : undefined;
  const content = (
    <Row style={styles.row}>
      {icon ? <Icon name={icon} tone={iconTone} /> : props.leading}
      <Column grow gap="none" style={styles.texts}>
        <Text variant="strong" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" tone={props.tone} numberOfLines={numberOfLines}>
            {detail}
          </Text>
        )}
        {props.children}
      </Column>
      {trailing || (onPress && !action && <Icon name="chevron-right" />)}
    </Row>
  );
  const row = onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
  return action ? <WithAction action={action}>{row}</WithAction> : row;
}

/** Room for an icon and a long word. */
const LEAST_WIDTH = 140;

/** The button moves under a row that it would squeeze. */
function WithAction({action, children}: {action: ReactNode; children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.withAction}>
      <Column style={[styles.beforeAction, {flexBasis: LEAST_WIDTH * fontScale}]}>
        {children}
      </Column>
      <Row style={styles.action}>{action}</Row>
    </View>
  );
}

type IconLineProps = {icon: IconName; text: string; tone?: Tone; singleLine?: boolean};

/** A grey detail line led by a small icon. */
export function IconLine({icon, text, tone, singleLine}: IconLineProps) {
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="detail" tone={tone} numberOfLines={singleLine ? 1 : undefined}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET + space.sm},
  texts: {paddingVertical: 10},
  line: {flexShrink: 1},
  withAction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    justifyContent: 'flex-end',
  },
  beforeAction: {flexGrow: 1, flexShrink: 1},
  action: {paddingVertical: space.xs},
});
