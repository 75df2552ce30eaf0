import {useMemo} from 'react';
import {applicantMatcher} from '@field/core/clients/search';
import {type Client, displayNameOf} from '@field/core/clients/client';
import {numberOf} from '@field/core/clients/identifierForm';
import type {Draft} from '@field/offline/onboarding/drafts';
import {isOnboarding, type LeftOut} from '@field/offline/store/leftOut';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useWorkspace} from '../../../components/context/workspace';
import {useDrafts} from '../onboarding/DraftCard';
import {useLeftOut} from '../sync/useLeftOut';

export type Filters = {centerId?: string; groupId?: string; status?: Client['status'] | 'draft'};

type Matcher = ReturnType<typeof applicantMatcher>;

function draftMatcher(isFound: Matcher, {centerId, groupId, status = 'draft'}: Filters) {
  return ({answers: {personal, identifiers, address, placement}}: Draft) =>
    status === 'draft' &&
    (!centerId || placement.centerId === centerId) &&
    (!groupId || placement.groupId === groupId) &&
    isFound({
      ...personal,
      displayName: displayNameOf(personal),
      villages: [address.village],
      identifiers: identifiers.map(numberOf),
    });
}

function unregisteredMatcher(isFound: Matcher, {centerId, groupId, status = 'pending'}: Filters) {
  return ({pending}: LeftOut) => {
    const [client, ...parts] = pending.changes.map(({payload}) => payload);
    const textsOf = (field: string) => parts.map(part => String(part?.[field] ?? ''));
    return (
      isOnboarding(pending) &&
      status === 'pending' &&
      (!centerId || client?.centerId === centerId) &&
      (!groupId || client?.groupId === groupId) &&
      isFound({
        ...client,
        displayName: pending.subject.name ?? '',
        villages: textsOf('village'),
        identifiers: textsOf('value'),
      })
    );
  };
}

export function useClientList(query: string, filters: Filters) {
  const [{searchClients}, allDrafts] = [useWorkspace(), useDrafts()];
  const {status} = filters;
  const clients = useBook(
    book => (status === 'draft' ? [] : searchClients(book, query, {...filters, status})),
    [searchClients, query, filters],
  );
  const {country} = useBranch();
  const isFound = useMemo(() => applicantMatcher(query, country), [query, country]);
  const drafts = useMemo(
    () => allDrafts.filter(draftMatcher(isFound, filters)),
    [allDrafts, isFound, filters],
  );
  const unregistered = useLeftOut().filter(unregisteredMatcher(isFound, filters));
  return {clients, drafts, unregistered};
}
