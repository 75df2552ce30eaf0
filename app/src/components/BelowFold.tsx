import {type ReactNode, useDeferredValue} from 'react';

/** False while a screen's first frame is drawn, and true straight after. */
export const useIsPastFirstFrame = () => useDeferredValue(true, false);

/** For what starts below the screen's edge, so that the first frame does not wait for it. */
export const BelowFold = ({children}: {children: ReactNode}) => useIsPastFirstFrame() && children;
