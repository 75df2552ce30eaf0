import type {ProblemCode} from '../problems/texts';

/** Codes that only the server or the phone's store raises. Their tests must provoke each one. */
export const OUTSIDE_CODES: ProblemCode[] = [
  'notAChange',
  'unknownField',
  'waiting',
  'staleEpoch',
  'idTaken',
  'usernameTaken',
  'lastAdministrator',
  'wrongPassword',
  'tooManyPasswords',
  'documentIdTaken',
  'changedMeanwhile',
  'alreadySaved',
  'saveFailed',
  'unitTooLarge',
  'fileLost',
];
