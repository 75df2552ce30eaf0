import type {ComponentType} from 'react';
import type {Catalog} from '@field/core/locales/languages';
import type {IconName} from '../../../components/Icon';
import {AccountsTab} from '../accounts/AccountsTab';
import {DocumentsTab} from '../documents/DocumentsTab';
import {FamilyTab} from '../family/FamilyTab';
import {VisitsTab} from '../visits/VisitsTab';
import {AddressesTab} from './AddressesTab';
import {DetailsTab} from './DetailsTab';

export type Tab = {
  name: keyof Catalog['profile']['tabs'];
  icon: IconName;
  /** Brings its own `Page` or `List`. */
  Content: ComponentType<{clientId: string}>;
};

/** In the order details, family, addresses, documents, accounts, visits. */
export const TABS: Tab[] = [
  {name: 'details', icon: 'account', Content: DetailsTab},
  {name: 'family', icon: 'account-group', Content: FamilyTab},
  {name: 'addresses', icon: 'map-marker', Content: AddressesTab},
  {name: 'documents', icon: 'file-document', Content: DocumentsTab},
  {name: 'accounts', icon: 'bank', Content: AccountsTab},
  {name: 'visits', icon: 'walk', Content: VisitsTab},
];
