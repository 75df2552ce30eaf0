import {validate as argentina} from 'stdnum/lib/cjs/ar/dni';
import {validate as chile} from 'stdnum/lib/cjs/cl/run';
import {validate as china} from 'stdnum/lib/cjs/cn/ric';
import {validate as dominicanRepublic} from 'stdnum/lib/cjs/do/cedula';
import {validate as ecuador} from 'stdnum/lib/cjs/ec/ci';
import {validate as guatemala} from 'stdnum/lib/cjs/gt/cui';
import {validate as india} from 'stdnum/lib/cjs/in/aadhaar';
import {validate as sriLanka} from 'stdnum/lib/cjs/lk/nic';
import {validate as mexico} from 'stdnum/lib/cjs/mx/curp';
import {validate as malaysia} from 'stdnum/lib/cjs/my/nric';
import {validate as peru} from 'stdnum/lib/cjs/pe/cui';
import {validate as pakistan} from 'stdnum/lib/cjs/pk/cnic';
import {validate as thailand} from 'stdnum/lib/cjs/th/idnr';
import {validate as turkey} from 'stdnum/lib/cjs/tr/tckimlik';
import {validate as southAfrica} from 'stdnum/lib/cjs/za/idnr';

export type Scheme = {
  /** What people call the number. */
  name?: string;
  /** How the card prints it, with `#` for each character. */
  layout?: string;
  hasLetters?: boolean;
  /** The official rule, which a number must meet. */
  validate?: typeof india;
  /** The usual look, where no rule is known. A number that differs gets only a warning. */
  shape?: RegExp;
};

/** The number on each country's identity card. A tax number is not that, and is left out. */
export const NATIONAL_IDS: Record<string, Scheme> = {
  AR: {name: 'DNI', validate: argentina},
  BD: {name: 'NID', shape: /^(\d{10}|\d{13}|\d{17})$/},
  CL: {name: 'RUN', hasLetters: true, validate: chile},
  CN: {hasLetters: true, validate: china},
  DO: {name: 'Cédula', layout: '###-#######-#', validate: dominicanRepublic},
  EC: {name: 'Cédula', layout: '#########-#', validate: ecuador},
  GH: {name: 'Ghana Card', layout: '###-#########-#', hasLetters: true, shape: /^[A-Z]{3}\d{9}\w$/},
  GT: {name: 'CUI', layout: '#### ##### ####', validate: guatemala},
  ID: {name: 'NIK', shape: /^\d{16}$/},
  IN: {name: 'Aadhaar', layout: '#### #### ####', validate: india},
  KE: {shape: /^\d{6,9}$/},
  LK: {name: 'NIC', hasLetters: true, validate: sriLanka},
  MX: {name: 'CURP', hasLetters: true, validate: mexico},
  MY: {name: 'MyKad', layout: '######-##-####', validate: malaysia},
  NG: {name: 'NIN', layout: '#### ### ####', shape: /^\d{11}$/},
  PE: {name: 'DNI', validate: peru},
  PH: {name: 'PhilSys', layout: '####-####-####-####', shape: /^(\d{12}|\d{16})$/},
  PK: {name: 'CNIC', layout: '#####-#######-#', validate: pakistan},
  RW: {layout: '# #### # ####### # ##', shape: /^\d{16}$/},
  TH: {layout: '# #### ##### ## #', validate: thailand},
  TR: {name: 'T.C. Kimlik No', validate: turkey},
  TZ: {name: 'NIDA', layout: '########-#####-#####-##', shape: /^\d{20}$/},
  UG: {name: 'NIN', hasLetters: true, shape: /^[A-Z]{2}\w{12}$/},
  ZA: {layout: '###### #### ###', validate: southAfrica},
};

export const VOTER_IDS: Record<string, Scheme> = {
  IN: {hasLetters: true, shape: /^[A-Z]{3}\d{7}$/},
};

/** A passport's machine-readable line has room for nine characters. */
export const PASSPORT: Scheme = {hasLetters: true, shape: /^(?=.*\d)[A-Z\d]{6,9}$/};
