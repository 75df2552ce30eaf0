import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RouteParams} from './SignedInStack';

/** The app's one stack, from any screen, tab or tile. */
export const useStack = () => useNavigation<NativeStackNavigationProp<RouteParams>>();
