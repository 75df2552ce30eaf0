import type {Branch} from '@field/core/branch/branch';
import {nameField} from '@field/core/records/fields';
import {foldForSearch} from '@field/core/values/text';
import {Command, InvalidArgumentError} from 'commander';
import {isSupportedCountry} from 'libphonenumber-js';
import {z} from 'zod';
import {parseOrRefuse} from '../http/errors';
import {addBranch, listBranches} from '../store/branches';
import {adviseBackup} from './backup';
import {requireData, withData} from './dataFolder';
import {dataOption} from './options';

const code = (isKnown: (code: string) => boolean, advice: string) => (typed: string) => {
  const value = typed.trim().toUpperCase();
  if (isKnown(value)) return value;
  throw new InvalidArgumentError(advice);
};

const country = code(isSupportedCountry, 'Give a two-letter ISO country code, such as IN.');

const currency = code(
  value => Intl.supportedValuesOf('currency').includes(value),
  'Give a three-letter ISO currency code, such as INR.',
);

/** Abbreviations such as IST are refused, since each stands for several zones. */
function timeZone(typed: string): string {
  const name = typed.trim();
  try {
    const known = new Intl.DateTimeFormat('en', {timeZone: name}).resolvedOptions().timeZone;
    if (known === 'UTC' || name.includes('/')) return known;
  } catch {
    // Refused below.
  }
  throw new InvalidArgumentError('Give an IANA time zone, such as Asia/Kolkata.');
}

export const branchesNamed = (branches: Branch[], name: string) =>
  branches.filter(branch => foldForSearch(branch.name) === foldForSearch(name));

export const branchCommand = new Command('branch').description('manage branches');

branchCommand
  .command('add')
  .description('add a branch and print its id')
  .addOption(dataOption())
  .requiredOption('--name <name>', "the branch's name")
  .requiredOption('--country <code>', 'such as IN', country)
  .requiredOption('--currency <code>', 'such as INR', currency)
  .requiredOption('--time-zone <zone>', 'such as Asia/Kolkata', timeZone)
  .action(async ({data, ...details}: Omit<Branch, 'id'> & {data: string}) => {
    const {name} = parseOrRefuse(z.object({name: nameField}), details);
    const {id} = await withData(data, async ({db}) => {
      const [twin] = branchesNamed(await listBranches(db), name);
      if (twin)
        throw new Error(`There is already a branch named ${twin.name}, with the id ${twin.id}.`);
      return addBranch(db, {...details, name});
    });
    console.log(id);
    adviseBackup('branch');
  });

branchCommand
  .command('list')
  .description("print each branch's id, country, currency, time zone and name")
  .addOption(dataOption())
  .action(async ({data}: {data: string}) => {
    requireData(data);
    for (const {id, country, currency, timeZone, name} of await withData(data, ({db}) =>
      listBranches(db),
    )) {
      console.log([id, country, currency, timeZone, name].join('\t'));
    }
  });
