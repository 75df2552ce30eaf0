import type {ImportChoices, ImportReport} from '@field/core/register/wire';

/** What every part of the matching step is given. */
export type Matching = {
  report: ImportReport;
  choices: ImportChoices;
  choose(changed: ImportChoices): void;
};
