import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {colors, space} from './theme';

type Props = {icon: IconName; title: string; detail?: string; action?: ButtonProps};

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({icon, title, detail, action}: Props) {
  return (
    <Column gap="sm" style={styles.empty}>
      <Icon name={icon} size={56} color={colors.outline} />
      <Text variant="heading" center>
        {title}
      </Text>
      {!!detail && (
        <Text tone="neutral" center>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xxl},
  action: {minWidth: 140, marginTop: space.sm},
});
