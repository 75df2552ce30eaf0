import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Menu} from 'react-native-paper';
import {useTranslation} from '../locales/useTranslation';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {space, type Tone} from './theme';
import {Touchable} from './Touchable';
import type {Action} from './useAction';

type MenuChoice = {label: string; onPress: Action; icon?: IconName; tone?: Tone};

/** Entries may be false, so that a list can be written with conditions in place. */
type Props = {choices: (MenuChoice | false | undefined)[]; label?: string};

export function OverflowMenu({choices, label}: Props) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = choices.filter(choice => !!choice);
  if (shown.length === 0) return null;

  const button = (
    <IconButton
      icon="dots-vertical"
      label={label ?? t('common.moreActions')}
      onPress={() => setOpen(true)}
    />
  );
  if (!open) return button;

  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => setOpen(false)}>
      <View role="menu">
        {shown.map(choice => (
          <Touchable
            key={choice.label}
            role="menuitem"
            style={styles.choice}
            onPress={() => {
              setOpen(false);
              return choice.onPress();
            }}>
            {choice.icon && <Icon name={choice.icon} tone={choice.tone} />}
            <Text tone={choice.tone}>{choice.label}</Text>
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    minWidth: 200,
    paddingHorizontal: space.lg,
  },
});
