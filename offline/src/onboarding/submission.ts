import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import type {Book} from '@field/core/records/book';
import type {NewId} from '@field/core/records/ids';
import {addressForm, type Pin, pinColumns} from '@field/core/clients/addressForm';
import {schemaByInput} from '@field/core/clients/formSchema';
import {identifierListForm} from '@field/core/clients/identifierForm';
import {personalForm} from '@field/core/clients/personalForm';
import {placementForm} from '@field/core/clients/placementForm';
import type {IsoDate} from '@field/core/values/dates';
import {creation} from '../store/edits';
import type {StoreWrite} from '../store/store';
import {type DocumentKind, type KeptFile, queueUpload} from '../uploads/uploads';
import {
  type Answers,
  type Draft,
  type DraftIdentifier,
  draftTable,
  type StepName,
  STEPS,
} from './drafts';

export type FormSetting = {branch: Branch; today: IsoDate; book: Book};

const STEP_FORMS = {
  personal: personalForm,
  identifiers: (setting: FormSetting) =>
    identifierListForm<DraftIdentifier>(setting, row => row.scan !== null),
  address: () => addressForm,
  placement: () => placementForm,
};

/** Checks one step's part of the answers. */
export const stepForm = (step: StepName, setting: FormSetting) =>
  schemaByInput<Answers, unknown>(() => z.object({[step]: STEP_FORMS[step](setting)}));

/** A draft can be days old, so each step is judged again before it is submitted. */
export const firstFaultyStep = (answers: Answers, setting: FormSetting) =>
  STEPS.find(step => !stepForm(step, setting).safeParse(answers).success);

/** A draft may be submitted far from the house, so `position` counts only if the address has no pin. */
type Visit = {at: number; position?: Pin};

/**
 * All that Submit saves in one write, for answers with no faulty step. The client comes first. The
 * draft is consumed, so a second Submit saves nothing.
 */
export function submissionOf(draft: Draft, setting: FormSetting, visit: Visit, newId: NewId) {
  const {answers} = draft;
  const personal = STEP_FORMS.personal(setting).parse(answers.personal);
  const identifiers = STEP_FORMS.identifiers(setting).parse(answers.identifiers);
  const address = addressForm.parse(answers.address);
  const placement = placementForm.parse(answers.placement);
  const clientId = newId();
  const uploads: StoreWrite[] = [];

  function attach(file: KeptFile | null | undefined, kind: DocumentKind) {
    if (!file) return undefined;
    const id = newId();
    uploads.push(queueUpload(file, {id, clientId, kind, at: visit.at}));
    return id;
  }

  const photoDocId = attach(answers.photo, 'photo');
  const cards = identifiers.flatMap((fields, row) => {
    if (!fields) return [];
    const scanDocId = attach(answers.identifiers[row]?.scan, 'idScan');
    return creation('identifier', newId(), {...fields, clientId, scanDocId});
  });
  return [
    creation('client', clientId, {...personal, ...placement, photoDocId, status: 'pending'}),
    ...cards,
    creation('address', newId(), {...address, clientId, isPrimary: true}),
    creation('visit', newId(), {
      clientId,
      centerId: placement.centerId,
      purpose: 'onboarding',
      at: visit.at,
      ...pinColumns(answers.address.pin ?? visit.position ?? null),
    }),
    ...uploads,
    draftTable.consume(draft.id),
  ];
}
