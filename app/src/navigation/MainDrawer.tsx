import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
  useDrawerStatus,
} from '@react-navigation/drawer';
import {CommonActions} from '@react-navigation/native';
import {Platform, useWindowDimensions} from 'react-native';
import {colors} from '../components/theme';
import {useIsDesk} from '../components/useIsDesk';
import {useIsLargeText} from '../components/useIsLargeText';
import {useTranslation} from '../locales/useTranslation';
import {DrawerMenu} from '../screens/officer/home/DrawerMenu';
import {Home} from '../screens/officer/home/Home';

const Drawer = createDrawerNavigator();

function MenuInDrawer({navigation}: DrawerContentComponentProps) {
  // A browser's Tab key would reach a closed drawer. A phone's must stay drawn, for the swipe.
  if (useDrawerStatus() !== 'open' && Platform.OS === 'web') return null;
  return (
    <DrawerMenu
      onOpen={route => {
        navigation.closeDrawer();
        navigation.dispatch(CommonActions.navigate(route));
      }}
    />
  );
}

const drawerContent = (props: DrawerContentComponentProps) => <MenuInDrawer {...props} />;

export function MainDrawer() {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const share = useIsLargeText() ? 0.85 : 0.72;
  const isDesk = useIsDesk();
  return (
    <Drawer.Navigator
      drawerContent={drawerContent}
      screenOptions={{
        headerShown: false,
        // At a desk `DeskFrame` has the menu, so this one is hidden, with no swipe or backdrop.
        drawerType: isDesk ? 'permanent' : 'front',
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('common.closeMenu'),
        drawerStyle: {
          display: isDesk ? 'none' : 'flex',
          // The drawer slides by this number, so a `maxWidth` would misplace it on a wide screen.
          width: Math.min(share * width, 340),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
      }}>
      <Drawer.Screen name="Home" component={Home} />
    </Drawer.Navigator>
  );
}
