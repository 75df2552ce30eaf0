import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {type ComponentProps, memo} from 'react';
import {tones, type Tone} from './theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = {name: IconName; size?: number; tone?: Tone; color?: string};

/** Decoration only: the text or control around it carries the meaning. */
export const Icon = memo(
  ({name, size = 24, tone = 'neutral', color = tones[tone].color}: Props) => (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  ),
);
