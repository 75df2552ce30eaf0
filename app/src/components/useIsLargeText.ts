import {useWindowDimensions} from 'react-native';
import {NARROW_TEXT_SCALE} from './theme';

/** Whether the phone's font size leaves no room for parts that usually stand side by side. */
export const useIsLargeText = () => useWindowDimensions().fontScale > NARROW_TEXT_SCALE;
