import {
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ComponentType, useEffect} from 'react';
import {ConnectionBanner} from '../components/ConnectionBanner';
import {useIsAdmin} from '../components/context/workspace';
import {navigationTheme} from '../components/libraryThemes';
import {ScreenBanner} from '../components/Screen';
import {followBackButton} from '../device/backButton';
import {noteScreen} from '../device/crashReports';
import {allFeatures} from './features';
import {MainDrawer} from './MainDrawer';

const Stack = createNativeStackNavigator();

const BANNER = <ConnectionBanner />;

/** One stack for both roles; the administrator's has more routes. */
export function SignedInStack() {
  const isAdmin = useIsAdmin();
  const navigation = useNavigationContainerRef<ParamListBase>();
  useEffect(() => followBackButton(navigation), [navigation]);
  const screens = allFeatures().flatMap(feature =>
    Object.entries({...feature.screens, ...(isAdmin && feature.adminScreens)}),
  );
  return (
    <ScreenBanner value={BANNER}>
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        documentTitle={{enabled: false}}
        onStateChange={state => noteScreen(state?.routes.at(-1)?.name ?? '')}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Main" component={MainDrawer} />
          {screens.map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenBanner>
  );
}
