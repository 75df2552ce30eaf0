import {officersWhoMustUpdate} from '@field/core/protocol/phones';
import {byName} from '@field/core/values/order';
import {useBook} from '../../../components/context/storeHooks';
import {useIsAdmin} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import {usePhones} from './useOfficers';

/** Names the officers still on 0.1.0, if any. Draw it beside whatever that release gets wrong. */
export const MustUpdateNotice = () => useIsAdmin() && <OutdatedOfficers />;

function OutdatedOfficers() {
  const {t} = useTranslation();
  const outdated = officersWhoMustUpdate(usePhones().data?.phones ?? []);
  const names = useBook(book => book.all('officer'), [])
    .filter(({id, active}) => active && outdated.has(id))
    .sort(byName)
    .map(({name}) => name)
    .join(', ');
  if (!names) return null;
  return (
    <Notice title={t('phones.mustUpdate.title', {names})} detail={t('phones.mustUpdate.detail')} />
  );
}
