import {
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import type {Period} from '@field/core/collections/totals';
import {ConnectionBanner} from '../components/ConnectionBanner';
import {useIsAdmin} from '../components/context/workspace';
import {navigationTheme} from '../components/libraryThemes';
import {ScreenBanner} from '../components/Screen';
import {followBackButton} from '../device/backButton';
import {noteScreen} from '../device/crashReports';
import {AboutScreen} from '../screens/about/AboutScreen';
import {PhoneCheckScreen} from '../screens/about/PhoneCheckScreen';
import {HolidayFormScreen} from '../screens/admin/holidays/HolidayFormScreen';
import {HolidaysScreen} from '../screens/admin/holidays/HolidaysScreen';
import {FindReceiptScreen} from '../screens/admin/cash/FindReceiptScreen';
import {HandoverScreen} from '../screens/admin/cash/HandoverScreen';
import {OfficerCashScreen} from '../screens/admin/cash/OfficerCashScreen';
import {LoanApplicationsScreen} from '../screens/admin/loanApplications/LoanApplicationsScreen';
import {MergeScreen} from '../screens/admin/merge/MergeScreen';
import {OfficerScreen} from '../screens/admin/officers/OfficerScreen';
import {OfficersScreen} from '../screens/admin/officers/OfficersScreen';
import {RecoveryScreen} from '../screens/admin/recovery/RecoveryScreen';
import {ExportScreen} from '../screens/admin/register/ExportScreen';
import {ImportScreen} from '../screens/admin/register/ImportScreen';
import {ReviewListScreen} from '../screens/admin/reviews/ReviewListScreen';
import {SettingsScreen} from '../screens/admin/settings/SettingsScreen';
import {TotalsScreen} from '../screens/admin/totals/TotalsScreen';
import {ApplicationScreen} from '../screens/officer/accounts/ApplicationScreen';
import {LoanCardScreen} from '../screens/officer/accounts/LoanCardScreen';
import {LoanScreen} from '../screens/officer/accounts/LoanScreen';
import {SavingsScreen} from '../screens/officer/accounts/SavingsScreen';
import {CashTodayScreen} from '../screens/officer/cash/CashTodayScreen';
import {OverdueScreen} from '../screens/officer/cash/OverdueScreen';
import {ReceiptScreen} from '../screens/officer/cash/ReceiptScreen';
import {CenterFormScreen} from '../screens/officer/centers/CenterFormScreen';
import {CenterScreen} from '../screens/officer/centers/CenterScreen';
import {CentersScreen} from '../screens/officer/centers/CentersScreen';
import {ClientsScreen} from '../screens/officer/clients/ClientsScreen';
import {SheetScreen} from '../screens/officer/collections/SheetScreen';
import {SheetsScreen} from '../screens/officer/collections/SheetsScreen';
import {DecisionsScreen} from '../screens/officer/decisions/DecisionsScreen';
import {GroupScreen} from '../screens/officer/groups/GroupScreen';
import {MoveGroupsScreen} from '../screens/officer/groups/MoveGroupsScreen';
import {HistoryScreen} from '../screens/officer/history/HistoryScreen';
import {CenterCalendarScreen} from '../screens/officer/meetings/CenterCalendarScreen';
import {MissedMeetingsScreen} from '../screens/officer/meetings/MissedMeetings';
import {OnboardingScreen} from '../screens/officer/onboarding/OnboardingScreen';
import {PathScreen} from '../screens/officer/path/PathScreen';
import {ProductFormScreen} from '../screens/officer/products/ProductFormScreen';
import {ProductScreen} from '../screens/officer/products/ProductScreen';
import {ProductsScreen} from '../screens/officer/products/ProductsScreen';
import {ClientScreen} from '../screens/officer/profile/ClientScreen';
import {EditAddressScreen} from '../screens/officer/profile/EditAddressScreen';
import {EditClientScreen} from '../screens/officer/profile/EditClientScreen';
import {EditIdentifierScreen} from '../screens/officer/profile/EditIdentifierScreen';
import {MoveClientScreen} from '../screens/officer/profile/MoveClientScreen';
import {StuckChangeScreen} from '../screens/officer/sync/StuckChangeScreen';
import {SyncScreen} from '../screens/officer/sync/SyncScreen';
import {ArrearsScreen} from '../screens/reports/ArrearsScreen';
import {DueTodayScreen} from '../screens/reports/DueTodayScreen';
import {PortfolioScreen} from '../screens/reports/PortfolioScreen';
import {SavingsHeldScreen} from '../screens/reports/SavingsHeldScreen';
import type {Scope} from '../screens/reports/scope';
import {deskLayout} from './DeskFrame';
import {MainDrawer} from './MainDrawer';

/** Params hold ids, never record data. */
export type RouteParams = {
  Main: undefined;
  About: undefined;
  PhoneCheck: undefined;
  Clients:
    {centerId?: string; groupId?: string; status?: 'draft'; focusSearch?: boolean} | undefined;
  Onboarding:
    {draftId?: string; centerId?: string; groupId?: string; afterClientId?: string} | undefined;
  /** `isNew`: the client was onboarded a moment ago. */
  Client: {clientId: string; isNew?: boolean};
  EditClient: {clientId: string};
  MoveClient: {clientId: string};
  EditIdentifier: {clientId: string; identifierId?: string};
  EditAddress: {clientId: string; addressId?: string};
  History: {entity: 'client' | 'center'; id: string};
  Centers: undefined;
  Center: {centerId: string};
  CenterForm: {centerId?: string};
  CenterCalendar: {centerId: string};
  MissedMeetings: {centerId?: string} | undefined;
  Group: {groupId: string};
  MoveGroups: {centerId: string; groupId?: string};
  LoanCard: {loanId: string};
  LoanApplication: {clientId: string};
  Loan: {loanId: string};
  Savings: {accountId: string};
  Sheets: undefined;
  Sheet: {centerId: string; date: string};
  Overdue: undefined;
  CashToday: undefined;
  /** Of a payment or a sheet's row. */
  Receipt: {id: string};
  Products: undefined;
  Product: {productId: string};
  Path: undefined;
  Sync: undefined;
  StuckChange: {seq: number};
  Decisions: undefined;
  Officers: undefined;
  Officer: {officerId: string};
  Holidays: undefined;
  HolidayForm: {holidayId?: string};
  ProductForm: {productId?: string};
  LoanApplications: undefined;
  Reviews: undefined;
  Totals: Period | undefined;
  Portfolio: Scope | undefined;
  Arrears: Scope | undefined;
  SavingsHeld: Scope | undefined;
  DueToday: Scope | undefined;
  Merge: {clientId: string; otherId?: string};
  Handover: undefined;
  OfficerCash: {officerId: string};
  FindReceipt: undefined;
  Import: undefined;
  Export: undefined;
  Recovery: undefined;
  Settings: undefined;
};

export type RouteWithoutParams = {
  [Name in keyof RouteParams]: undefined extends RouteParams[Name] ? Name : never;
}[keyof RouteParams];

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

const Stack = createNativeStackNavigator<RouteParams>();

const BANNER = <ConnectionBanner />;

/** One stack for both roles; the administrator's has more routes. */
export function SignedInStack() {
  const isAdmin = useIsAdmin();
  const navigation = useNavigationContainerRef<ParamListBase>();
  useEffect(() => followBackButton(navigation), [navigation]);
  return (
    <ScreenBanner value={BANNER}>
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        documentTitle={{enabled: false}}
        onStateChange={state => noteScreen(state?.routes.at(-1)?.name ?? '')}>
        <Stack.Navigator layout={deskLayout} screenOptions={{headerShown: false}}>
          <Stack.Screen name="Main" component={MainDrawer} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="PhoneCheck" component={PhoneCheckScreen} />
          <Stack.Screen name="Clients" component={ClientsScreen} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="Client" component={ClientScreen} />
          <Stack.Screen name="EditClient" component={EditClientScreen} />
          <Stack.Screen name="MoveClient" component={MoveClientScreen} />
          <Stack.Screen name="EditIdentifier" component={EditIdentifierScreen} />
          <Stack.Screen name="EditAddress" component={EditAddressScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Centers" component={CentersScreen} />
          <Stack.Screen name="Center" component={CenterScreen} />
          <Stack.Screen name="CenterForm" component={CenterFormScreen} />
          <Stack.Screen name="CenterCalendar" component={CenterCalendarScreen} />
          <Stack.Screen name="MissedMeetings" component={MissedMeetingsScreen} />
          <Stack.Screen name="MoveGroups" component={MoveGroupsScreen} />
          <Stack.Screen name="Group" component={GroupScreen} />
          <Stack.Screen name="LoanApplication" component={ApplicationScreen} />
          <Stack.Screen name="Loan" component={LoanScreen} />
          <Stack.Screen name="LoanCard" component={LoanCardScreen} />
          <Stack.Screen name="Savings" component={SavingsScreen} />
          <Stack.Screen name="Sheets" component={SheetsScreen} />
          <Stack.Screen name="Sheet" component={SheetScreen} />
          <Stack.Screen name="Overdue" component={OverdueScreen} />
          <Stack.Screen name="CashToday" component={CashTodayScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="Products" component={ProductsScreen} />
          <Stack.Screen name="Product" component={ProductScreen} />
          <Stack.Screen name="Path" component={PathScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="StuckChange" component={StuckChangeScreen} />
          <Stack.Screen name="Decisions" component={DecisionsScreen} />
          <Stack.Screen name="Portfolio" component={PortfolioScreen} />
          <Stack.Screen name="Arrears" component={ArrearsScreen} />
          {isAdmin && (
            <>
              <Stack.Screen name="Officers" component={OfficersScreen} />
              <Stack.Screen name="Officer" component={OfficerScreen} />
              <Stack.Screen name="Holidays" component={HolidaysScreen} />
              <Stack.Screen name="HolidayForm" component={HolidayFormScreen} />
              <Stack.Screen name="ProductForm" component={ProductFormScreen} />
              <Stack.Screen name="LoanApplications" component={LoanApplicationsScreen} />
              <Stack.Screen name="Merge" component={MergeScreen} />
              <Stack.Screen name="Reviews" component={ReviewListScreen} />
              <Stack.Screen name="SavingsHeld" component={SavingsHeldScreen} />
              <Stack.Screen name="DueToday" component={DueTodayScreen} />
              <Stack.Screen name="Totals" component={TotalsScreen} />
              <Stack.Screen name="Handover" component={HandoverScreen} />
              <Stack.Screen name="OfficerCash" component={OfficerCashScreen} />
              <Stack.Screen name="FindReceipt" component={FindReceiptScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="Export" component={ExportScreen} />
              <Stack.Screen name="Recovery" component={RecoveryScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenBanner>
  );
}
