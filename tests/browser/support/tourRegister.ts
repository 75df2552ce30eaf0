import {inDialog, noDialog} from './centers';
import {chooseRegister, registerAsKept} from './register';
import type {Leg} from './tour';
import {drawer, see, steps, tap, type} from './tourSteps';

const register: Leg = {
  title: 'an administrator imports and exports the register',
  begin: openPhone => openPhone('priya'),
  stops: [
    ['import', 'Import', drawer('Import register')],
    [
      'import-columns',
      'Import',
      steps(
        phone => chooseRegister(phone, 'Choose a file', registerAsKept('Starter loan')),
        see('To answer'),
      ),
    ],
    ['import-column', 'Import', tap(/^Balance 10,750/)],
    [
      'import-value',
      'Import',
      steps('Principal outstanding', noDialog, 'District', type('District', 'Nalanda')),
    ],
    [
      'import-preview',
      'Import',
      steps(tap('Save'), noDialog, 'R. Kumar', 'Ravi', noDialog, 'Preview', see('This will add')),
    ],
    ['import-confirm', 'Import', tap('Import 2 good rows')],
    [
      'import-done',
      'Import',
      steps(phone => inDialog(phone, 'Import'), see('The register is imported')),
    ],
    ['export', 'Export', drawer('Export')],
  ],
};

export const REGISTER_LEGS = [register];
