import type {ReactNode} from 'react';

export type HideableViewProps = {
  /** Hidden content keeps its state, and is out of reach of eye, touch, keys and screen readers. */
  isHidden: boolean;
  /** Called for any touch or key inside. */
  onActivity(): void;
  children: ReactNode;
};
