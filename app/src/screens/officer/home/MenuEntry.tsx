import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {colors, radius, space} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import type {Action} from '../../../components/useAction';

type Props = {title: string; icon: IconName; isCurrent?: boolean; onPress: Action};

export function MenuEntry({title, icon, isCurrent, onPress}: Props) {
  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.entry, isCurrent && styles.current]}>
      <Icon name={icon} tone={isCurrent ? 'primary' : 'neutral'} />
      <Text variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'primary' : 'plain'}>
        {title}
      </Text>
    </Touchable>
  );
}

export const MenuGap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  gap: {height: 1, marginVertical: space.xs, backgroundColor: colors.divider},
  current: {backgroundColor: colors.primaryTint},
});
