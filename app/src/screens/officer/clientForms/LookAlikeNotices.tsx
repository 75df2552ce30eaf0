import {lookAlikesOf, sharersOfPhone} from '@field/core/clients/lookAlikes';
import {birthDateOf, type TypedPersonal} from '@field/core/clients/personalForm';
import {displayNameOf} from '@field/core/clients/client';
import {parsePhone} from '@field/core/values/phones';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {ClientNotice} from './ClientNotice';

const MOST_NOTICES = 3;

/** The clients whom the typed details resemble, and those who only share the phone. */
export function useLookAlikes(typed: TypedPersonal, id?: string) {
  const [branch, today] = [useBranch(), useToday()];
  const {birthDateEstimated} = typed;
  const name = typed.firstName.trim() && typed.lastName.trim() && displayNameOf(typed);
  const dateOfBirth = birthDateOf(typed, {branch, today});
  const parsed = parsePhone(typed.phone, branch.country);
  const phone = parsed.ok ? parsed.value : undefined;
  const alike = useBook(
    book =>
      name && dateOfBirth ? lookAlikesOf(book, {id, name, dateOfBirth, birthDateEstimated}) : [],
    [id, name, dateOfBirth, birthDateEstimated],
  );
  const sharers = useBook(book => (phone ? sharersOfPhone(book, phone, id) : []), [id, phone]);
  // One who has the phone as well is the likeliest of all.
  const both = alike.filter(client => sharers.includes(client));
  return {
    alike: [...new Set([...both, ...alike])],
    sharers: sharers.filter(client => !both.includes(client)),
  };
}

type NoticesProps = {
  typed: TypedPersonal;
  clientId?: string;
  canOpen?: boolean;
  /** Look-alikes whom the officer has already ruled out. */
  except?: ReadonlySet<string>;
};

/** Warnings that never block, for under `PersonalFields`. `clientId` is the client being edited. */
export function LookAlikeNotices({typed, clientId, canOpen, except}: NoticesProps) {
  const {t} = useTranslation();
  const {sharers, ...found} = useLookAlikes(typed, clientId);
  const alike = found.alike.filter(({id}) => !except?.has(id));
  const notices = [
    ...alike.slice(0, MOST_NOTICES).map(client => ({client, title: t('clientForms.lookAlike')})),
    ...sharers.slice(0, MOST_NOTICES).map(client => ({client, title: t('clientForms.samePhone')})),
  ];
  const count = alike.length + sharers.length - notices.length;
  return (
    <>
      {notices.map(notice => (
        <ClientNotice key={notice.client.id} {...notice} canOpen={canOpen} />
      ))}
      {count > 0 && <Text variant="detail">{t('clientForms.moreAlike', {count})}</Text>}
    </>
  );
}
