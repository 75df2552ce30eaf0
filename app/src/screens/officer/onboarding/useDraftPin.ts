import type {DraftKeeper} from '@field/offline/onboarding/draftKeeper';
import {type ComingPin, usePinSearch, useSearchEnd} from '../../../components/position/pinSearch';

/** By draft, so that a wizard which resumes one takes over its search. */
const searches = new Map<string, ComingPin>();

/** The officer need not wait for a slow position: it joins the draft on any step, or after Close. */
export function useDraftPin(keeper: DraftKeeper) {
  const {id} = keeper.draft;

  async function onStart(coming: ComingPin) {
    searches.set(id, coming);
    const {pin} = await coming;
    if (pin) await keeper.pinStored(pin);
    searches.delete(id);
  }

  const search = usePinSearch({resumed: searches.get(id), onStart});
  useSearchEnd(search.coming, ({pin}) => {
    if (pin) keeper.answer({address: {...keeper.draft.answers.address, pin}});
  });
  return search;
}
