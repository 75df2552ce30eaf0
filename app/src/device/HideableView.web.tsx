import type {HideableViewProps} from './hideableView.types';

const SHOWN = {flex: 1, display: 'flex', flexDirection: 'column', minHeight: 0} as const;
// A child can undo `visibility`, and cannot undo `opacity`.
const HIDDEN = {...SHOWN, opacity: 0, visibility: 'hidden'} as const;

export const HideableView = ({isHidden, onActivity, children}: HideableViewProps) => (
  <div
    inert={isHidden}
    aria-hidden={isHidden || undefined}
    onPointerDownCapture={onActivity}
    onKeyDownCapture={onActivity}
    onWheelCapture={onActivity}
    style={isHidden ? HIDDEN : SHOWN}>
    {children}
  </div>
);
