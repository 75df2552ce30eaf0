import {StackActions} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {possiblePlacement} from '@field/core/clients/placementForm';
import {DraftKeeper} from '@field/offline/onboarding/draftKeeper';
import {
  type Draft,
  draftTable,
  firstAnswers,
  type StepName,
  STEPS,
} from '@field/offline/onboarding/drafts';
import {firstFaultyStep, submissionOf} from '@field/offline/onboarding/submission';
import type {Outcome, Store} from '@field/offline/store/store';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {pinWhenFound} from '../../../components/position/pinSearch';
import {usePositionAtHand} from '../../../components/position/usePositionAtHand';
import {toast} from '../../../components/toast/toast';
import type {Action} from '../../../components/useAction';
import {useTranslation} from '../../../locales/useTranslation';
import type {RouteParams} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {useDraftPin} from './useDraftPin';

/** `edit` comes from the recap and returns to it; `fault` also shows the step's errors at once. */
type Arrival = 'inOrder' | 'edit' | 'fault';

function openDraft(
  {localTables, book, newIds, now}: Store,
  params: RouteParams['Onboarding'],
): Draft {
  const kept = params?.draftId && localTables.get(draftTable, params.draftId);
  if (!kept) {
    const answers = firstAnswers(book, params ?? {});
    return {id: newIds()(), step: 'personal', savedAt: now(), answers};
  }
  const chosen = kept.answers.placement;
  const placement = possiblePlacement(book, chosen);
  // A center that the officer has lost stays chosen, so that the step says so and no other slips in.
  if (chosen.centerId && !placement.centerId) return kept;
  return {...kept, answers: {...kept.answers, placement}};
}

export function useWizard(params: RouteParams['Onboarding']) {
  const {t} = useTranslation();
  const [ruledOut] = useState(() => new Set<string>());
  const [store, stack, branch, today] = [useStore(), useStack(), useBranch(), useToday()];
  const [saveState, setSaveState] = useState<'saved' | 'failed'>();
  const [keeper] = useState(
    () =>
      new DraftKeeper(store, openDraft(store, params), ({ok}) => {
        setSaveState(ok ? 'saved' : 'failed');
      }),
  );
  const [place, setPlace] = useState({step: keeper.draft.step, arrival: 'inOrder' as Arrival});
  const [position, pinSearch] = [usePositionAtHand(), useDraftPin(keeper)];
  const submitStep = useRef<Action>(null);
  const isFinished = useRef(false);
  const index = STEPS.indexOf(place.step);
  const previous = STEPS[index - 1];

  useEffect(() => {
    if (saveState === 'failed') toast.error(t('problems.saveFailed'));
  }, [saveState, t]);

  useEffect(() => () => void keeper.dropIfBlank(), [keeper]);

  function goTo(step: StepName, arrival: Arrival = 'inOrder') {
    keeper.moveTo(step);
    setPlace({step, arrival});
  }

  const back = previous && (() => goTo(previous));

  /** Resolves to nothing when an earlier step needs mending first. */
  async function submit(): Promise<Outcome | undefined> {
    if (isFinished.current) return undefined;
    await keeper.flush();
    const {draft} = keeper;
    const setting = {branch, today, book: store.book};
    const faulty = firstFaultyStep(draft.answers, setting);
    if (faulty) return void goTo(faulty, 'fault');
    if (!store.localTables.get(draftTable, draft.id)) {
      return {ok: false, problems: [{code: 'saveFailed'}]};
    }
    const visit = {at: store.now(), position: position.fix};
    const parts = submissionOf(draft, setting, visit, store.newIds());
    const outcome = position.followSave(await store.save(parts));
    const client = outcome.ok && store.book.get('client', outcome.recordIds[0]);
    if (client) {
      isFinished.current = true;
      stack.replace('Client', {clientId: client.id, isNew: true});
      if (pinSearch.coming)
        void pinWhenFound(
          pinSearch.coming,
          store,
          {entity: 'client', id: client.id},
          outcome.recordIds,
        );
    }
    return outcome;
  }

  return {
    ...place,
    keeper,
    pinSearch,
    /** Checks the shown step's form, and goes on if it is sound. */
    submitStep,
    isFinished,
    /** Look-alikes whom the officer has said are other people. */
    ruledOut,
    saveState: saveState ?? (params?.draftId ? 'saved' : undefined),
    goTo,
    back,
    next: () => goTo((place.arrival === 'inOrder' && STEPS[index + 1]) || 'placement'),
    close: () => stack.dispatch(StackActions.pop()),
    submit,
  };
}

export type Wizard = ReturnType<typeof useWizard>;
