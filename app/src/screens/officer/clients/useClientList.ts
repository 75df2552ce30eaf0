import {useMemo} from 'react';
import {type ClientSearch, createClientSearch, nameMatcher} from '@field/core/clients/search';
import {type Client, displayNameOf} from '@field/core/entities/client';
import type {Draft} from '@field/offline/onboarding/drafts';
import {isOnboarding, type LeftOut} from '@field/offline/store/leftOut';
import type {Store} from '@field/offline/store/store';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useDrafts} from '../onboarding/DraftCard';
import {useLeftOut} from '../sync/useLeftOut';

export type Filters = {centerId?: string; groupId?: string; status?: Client['status'] | 'draft'};

// The index outlives the screen, and goes with the store at sign-out.
const searches = new WeakMap<Store, ClientSearch>();

export function clientSearchOf(store: Store): ClientSearch {
  const search = searches.get(store) ?? createClientSearch();
  searches.set(store, search);
  return search;
}

function draftMatcher(query: string, {centerId, groupId, status = 'draft'}: Filters) {
  const isNamed = nameMatcher(query);
  return ({answers: {personal, identifiers, placement}}: Draft) =>
    status === 'draft' &&
    (!centerId || placement.centerId === centerId) &&
    (!groupId || placement.groupId === groupId) &&
    [displayNameOf(personal), personal.phone, ...identifiers.map(({value}) => value)].some(isNamed);
}

function unregisteredMatcher(query: string, {centerId, groupId, status = 'pending'}: Filters) {
  const isNamed = nameMatcher(query);
  return ({action}: LeftOut) => {
    const [client, ...parts] = action.changes.map(({payload}) => payload);
    const texts = [action.subject.name, client?.phone, ...parts.map(part => part?.value)];
    return (
      isOnboarding(action) &&
      status === 'pending' &&
      (!centerId || client?.centerId === centerId) &&
      (!groupId || client?.groupId === groupId) &&
      texts.some(text => typeof text === 'string' && isNamed(text))
    );
  };
}

export function useClientList(query: string, filters: Filters) {
  const [search, allDrafts] = [clientSearchOf(useStore()), useDrafts()];
  const {status} = filters;
  const clients = useBook(
    book => (status === 'draft' ? [] : search(book, query, {...filters, status})),
    [search, query, filters],
  );
  const drafts = useMemo(
    () => allDrafts.filter(draftMatcher(query, filters)),
    [allDrafts, query, filters],
  );
  const unregistered = useLeftOut().filter(unregisteredMatcher(query, filters));
  return {clients, drafts, unregistered};
}
