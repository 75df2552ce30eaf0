import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

/**
 * The routes that features link to. A feature adds those that only it uses in its `routes.ts`,
 * with `declare module`. Params hold ids, never record data.
 */
export interface RouteParams {
  Main: undefined;
  About: undefined;
  Clients:
    {centerId?: string; groupId?: string; status?: 'draft'; focusSearch?: boolean} | undefined;
  Onboarding:
    {draftId?: string; centerId?: string; groupId?: string; afterClientId?: string} | undefined;
  /** `isNew`: she was onboarded a moment ago. */
  Client: {clientId: string; isNew?: boolean};
  Centers: undefined;
  Center: {centerId: string};
  Group: {groupId: string};
  Sheets: undefined;
  Sheet: {centerId: string; date: string};
  Products: undefined;
  Path: undefined;
  Sync: undefined;
  StuckSave: {seq: number};
  History: {entity: 'client' | 'center'; id: string};
}

export type RouteName = keyof RouteParams;

export type StackParams = {[Name in RouteName]: RouteParams[Name]};

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type ScreenProps<Name extends RouteName> = {
  navigation: StackNavigation;
  route: {params: RouteParams[Name]};
};
