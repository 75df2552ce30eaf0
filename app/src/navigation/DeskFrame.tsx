import type {CommonActions, NavigationState} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, MENU_WIDTH} from '../components/theme';
import {useIsDesk} from '../components/useIsDesk';
import {DrawerMenu} from '../screens/officer/home/DrawerMenu';

type Props = {
  state: Pick<NavigationState, 'routes'>;
  navigation: {dispatch(action: CommonActions.Action): void};
  children: ReactNode;
};

/** At desk width, keeps the drawer's menu open beside every screen of the stack. */
function DeskFrame({state: {routes}, navigation, children}: Props) {
  const isDesk = useIsDesk();

  function open(name: string) {
    const home = {name: 'Main', key: routes[0]?.key};
    const next = name === home.name ? [home] : [home, {name}];
    navigation.dispatch({type: 'RESET', payload: {index: next.length - 1, routes: next}});
  }

  return (
    <View style={styles.frame}>
      {isDesk && (
        <View role="navigation" style={styles.menu}>
          <DrawerMenu current={routes[1]?.name ?? 'Main'} onOpen={open} />
        </View>
      )}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

export const deskLayout = (props: Props) => <DeskFrame {...props} />;

const styles = StyleSheet.create({
  frame: {flex: 1, flexDirection: 'row'},
  menu: {
    width: MENU_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  screens: {flex: 1, minWidth: 0, overflow: 'hidden'},
});
