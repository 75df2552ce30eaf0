import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';
import {Text} from './Text';

export type LinkAction = Pick<ButtonProps, 'label' | 'onPress' | 'spokenLabel'>;

type Props = {
  title: string;
  link?: LinkAction;
  /** A round green plus; its label is what a screen reader says. */
  add?: LinkAction;
  children?: ReactNode;
};

export function Section({title, link, add, children}: Props) {
  return (
    <Column gap="sm">
      <Row spread style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Row gap="sm" style={[styles.actions, add && styles.flush]}>
          {link && <Button {...link} variant="link" />}
          {add && <IconButton {...add} icon="plus" tone="success" filled />}
        </Row>
      </Row>
      {!!children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 36},
  actions: {marginVertical: -6},
  // The plus is smaller than its touch target.
  flush: {marginRight: -6},
});
