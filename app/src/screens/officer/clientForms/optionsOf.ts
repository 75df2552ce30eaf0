import type {Option} from '../../../components/dialog/Chooser';

const collator = new Intl.Collator(undefined, {numeric: true});

/** Centers or groups to choose from, in order of name. */
export const optionsOf = (records: readonly {id: string; name: string}[]): Option[] =>
  records
    .map(({id, name}) => ({value: id, label: name}))
    .sort((a, b) => collator.compare(a.label, b.label));
