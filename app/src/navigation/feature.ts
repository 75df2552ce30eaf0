import type {ParseKeys} from 'i18next';
import type {ComponentType, ReactNode} from 'react';
import type {Role} from '@field/core/branch';
import type {IconName} from '../components/Icon';
import type {RouteName, RouteParams, ScreenProps} from './params';

type Screens = {[Name in RouteName]?: ComponentType<ScreenProps<Name>>};

/** Lower `order` comes first. With a `role`, nobody else sees it. */
export type Placement = {order: number; role?: Role};

export type HomePart = Placement & {Component: ComponentType};

type RouteWithoutParams = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export type DrawerEntry = Placement & {label: ParseKeys; icon: IconName; route: RouteWithoutParams};

/** All that a feature plugs into the shell. */
export type Feature = {
  screens?: Screens;
  adminScreens?: Screens;
  /** Each draws a `HomeTile`. */
  tiles?: HomePart[];
  /** Each draws a `Divider` and a `ListRow` in Home's status card, or nothing. */
  statusRows?: HomePart[];
  /** Each draws a `Section` or `Notice` under Home's tiles. */
  sections?: HomePart[];
  drawerEntries?: DrawerEntry[];
  /** Mounted around all screens while she is signed in: uploads, tracking and their contexts. */
  services?: ComponentType<{children: ReactNode}>[];
};
