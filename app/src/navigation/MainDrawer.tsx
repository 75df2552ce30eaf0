import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {useWindowDimensions} from 'react-native';
import {colors} from '../components/theme';
import {useIsLargeText} from '../components/useIsLargeText';
import {DrawerMenu} from '../screens/officer/home/DrawerMenu';
import {Home} from '../screens/officer/home/Home';

const Drawer = createDrawerNavigator();

const drawerContent = ({navigation}: DrawerContentComponentProps) => (
  <DrawerMenu onLeave={navigation.closeDrawer} />
);

export function MainDrawer() {
  const {width} = useWindowDimensions();
  const share = useIsLargeText() ? 0.85 : 0.72;
  return (
    <Drawer.Navigator
      drawerContent={drawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.backdrop,
        drawerStyle: {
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
