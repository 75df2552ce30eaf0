import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {colors} from '../components/theme';
import {DrawerMenu} from '../screens/officer/home/DrawerMenu';
import {Home} from '../screens/officer/home/Home';

const Drawer = createDrawerNavigator();

const drawerContent = ({navigation}: DrawerContentComponentProps) => (
  <DrawerMenu onLeave={navigation.closeDrawer} />
);

export function MainDrawer() {
  return (
    <Drawer.Navigator
      drawerContent={drawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.backdrop,
        drawerStyle: {
          width: '72%',
          maxWidth: 340,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
      }}>
      <Drawer.Screen name="Home" component={Home} />
    </Drawer.Navigator>
  );
}
