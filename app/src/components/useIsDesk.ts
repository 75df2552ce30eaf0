import {useWindowDimensions} from 'react-native';
import {DESK_WIDTH} from './theme';

export const useIsDesk = () => useWindowDimensions().width >= DESK_WIDTH;
