import {compareNames} from '@field/core/values/order';
import type {Option} from '../../../components/dialog/Chooser';

/** Centers or groups to choose from, in order of name. */
export const optionsOf = (records: readonly {id: string; name: string}[]): Option[] =>
  records
    .map(({id, name}) => ({value: id, label: name}))
    .sort((a, b) => compareNames(a.label, b.label));
