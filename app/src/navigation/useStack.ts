import {useNavigation} from '@react-navigation/native';
import type {StackNavigation} from './params';

/** The app's one stack, from any screen, tab or tile. */
export const useStack = () => useNavigation<StackNavigation>();
