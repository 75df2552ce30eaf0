import {useEffect, useEffectEvent, useState} from 'react';
import type {Pin} from '@field/core/clients/addressForm';
import type {Store} from '@field/offline/store/store';
import {awaitingPin} from '@field/offline/tracking/latePin';
import {currentPosition} from '../../device/location';
import type {LocationProblem} from '../../device/location.types';
import {t} from '../../locales/i18n';
import {isSaved} from '../context/storeHooks';
import {recordName} from '../records/fieldText';
import {toast} from '../toast/toast';

/** Any later, the officer may have left the door that she meant. */
const LONGEST_SEARCH_MS = 60_000;

type PinOutcome = {pin?: Pin; problem?: LocationProblem};
export type ComingPin = Promise<PinOutcome>;

async function findPin(): ComingPin {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), LONGEST_SEARCH_MS);
  // Timers sleep with the phone.
  const latest = Date.now() + LONGEST_SEARCH_MS;
  const outcome = await currentPosition({ask: true, waitsUntil: waiting.signal});
  clearTimeout(timer);
  if (outcome.kind !== 'located') return {problem: outcome.kind};
  const {lat, lng, accuracyM, at} = outcome.fix;
  return at > latest ? {problem: 'noSignal'} : {pin: {lat, lng, accuracyM: Math.ceil(accuracyM)}};
}

/** Calls back when the search ends, unless the component has gone by then. */
export function useSearchEnd(coming: ComingPin | undefined, onEnd: (outcome: PinOutcome) => void) {
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    let isShown = true;
    void coming?.then(outcome => isShown && end(outcome));
    return () => void (isShown = false);
  }, [coming]);
}

/** The screen that saves owns the search, since it can outlast the `PinField` that started it. */
export function usePinSearch(
  options: {resumed?: ComingPin; onStart?(coming: ComingPin): void} = {},
) {
  const [coming, setComing] = useState(options.resumed);
  useSearchEnd(coming, () => setComing(undefined));

  function start() {
    const started = findPin();
    setComing(started);
    options.onStart?.(started);
  }

  return {coming, start};
}

export type PinSearch = ReturnType<typeof usePinSearch>;

const LATE_TEXTS = {client: 'clientForms.pin.late', center: 'centers.pin.late'} as const;

/** For a place that was saved before its pin came: adds the pin then, or says that there is none. */
export async function pinWhenFound(
  coming: ComingPin,
  store: Store,
  owner: {entity: keyof typeof LATE_TEXTS; id: string},
  recordIds = [owner.id],
) {
  const [name, texts] = [recordName(owner.entity, owner.id, store.book), LATE_TEXTS[owner.entity]];
  const addPin = awaitingPin(store, recordIds);
  toast.success(t('clientForms.pin.late.coming'));
  const {pin} = await coming;
  if (!pin) toast.error(t(`${texts}.missed`, {name}));
  else if (isSaved(await addPin(pin))) toast.success(t(`${texts}.added`, {name}));
}
