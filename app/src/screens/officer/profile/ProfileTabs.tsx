import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {BottomClearance} from '../../../components/Page';
import {Text} from '../../../components/Text';
import {colors} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useTranslation} from '../../../locales/useTranslation';
import {type Tab, TABS} from './tabs';

const Tabs = createBottomTabNavigator<Record<Tab['name'], undefined>>();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function ProfileTabs({clientId}: {clientId: string}) {
  return (
    // The tab bar already stays clear of the home bar.
    <BottomClearance value={0}>
      <Tabs.Navigator backBehavior="none" tabBar={tabBar} screenOptions={{headerShown: false}}>
        {TABS.map(({name, Content}) => (
          <Tabs.Screen key={name} name={name}>
            {() => <Content clientId={clientId} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </BottomClearance>
  );
}

type TabProps = Pick<Tab, 'name' | 'icon'> & {isShown: boolean; onOpen(name: string): void};

/** Each tab is as wide as its label needs: six equal ones would cut "Documents" at 360 dp. */
const TabButton = memo(({name, icon, isShown, onOpen}: TabProps) => {
  const {t} = useTranslation();
  const tone = isShown ? 'primary' : 'neutral';
  const label = t(`profile.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isShown}
      onPress={() => onOpen(name)}
      style={styles.tab}>
      <Icon name={icon} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
});

function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <Row gap="none" role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon}, index) => (
        <TabButton
          key={name}
          {...{name, icon}}
          isShown={index === state.index}
          onOpen={navigation.navigate}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card},
  tab: {flexGrow: 1, flexShrink: 1, alignItems: 'center', minHeight: 56},
});
