import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';

export type PlainButtonProps = Pick<
  ViewProps,
  'style' | 'role' | 'aria-label' | 'aria-busy' | 'aria-checked' | 'aria-selected'
> & {onPress(): void; disabled?: boolean; children: ReactNode};
