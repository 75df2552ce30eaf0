// One line for each feature's `routes.ts`.
export {about} from '../screens/about/routes';
export {documents} from '../screens/officer/documents/routes';
export {profile} from '../screens/officer/profile/routes';
export {sync} from '../screens/officer/sync/routes';
export {reviews} from '../screens/admin/reviews/routes';
export {path} from '../screens/officer/path/routes';
export {history} from '../screens/officer/history/routes';
export {onboarding} from '../screens/officer/onboarding/routes';
export {clients} from '../screens/officer/clients/routes';
export {accounts} from '../screens/officer/accounts/routes';
export {collections} from '../screens/officer/collections/routes';
export {products} from '../screens/officer/products/routes';
export {loanApplications} from '../screens/admin/loanApplications/routes';
export {totals} from '../screens/admin/totals/routes';
export {centers} from '../screens/officer/centers/routes';
export {officers} from '../screens/admin/officers/routes';
export {warmUp} from '../screens/officer/warmUp/routes';
