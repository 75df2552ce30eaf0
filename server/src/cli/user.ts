import {text} from 'node:stream/consumers';
import type {Branch} from '@field/core/branch/branch';
import {isAcceptablePassword, PASSWORD_LENGTH} from '@field/core/protocol/passwords';
import {newOfficerSchema} from '@field/core/protocol/signIn';
import askPassword from '@inquirer/password';
import {Command} from 'commander';
import {accountNamed, addOfficer, resetPassword} from '../auth/accounts';
import {pageText} from '../auth/pageTexts';
import {parseOrRefuse} from '../http/errors';
import {listBranches} from '../store/branches';
import {adviseBackup} from './backup';
import {branchesNamed} from './branch';
import {requireData, withData} from './dataFolder';
import {dataOption} from './options';

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return text(process.stdin);
  // Standard output carries only the new id.
  const ask = (message: string) => askPassword({message}, {output: process.stderr});
  const password = await ask('Password:');
  if (password !== (await ask('Repeat it:'))) throw new Error(pageText('notRepeated'));
  return password;
}

function branchIdOf(typed: string, branches: Branch[]): string {
  if (branches.some(({id}) => id === typed)) return typed;
  const [named, twin] = branchesNamed(branches, typed);
  if (named && !twin) return named.id;
  const list = branches.map(({id, name}) => `\n  ${id}  ${name}`).join('');
  throw new Error(`"${typed}" is not exactly one branch. Use "branch add", or one of:${list}`);
}

type Options = {data: string; branch: string; role: string; name: string};

export const userCommand = new Command('user').description('manage accounts');

userCommand
  .command('add')
  .description('add an account and print its id; the password is asked for, or read from stdin')
  .argument('<username>')
  .addOption(dataOption())
  .requiredOption('--branch <branch>', "the branch's name or id")
  .requiredOption('--role <role>', 'officer or admin', role => role.trim().toLowerCase())
  .requiredOption('--name <name>', "the person's full name")
  .action(async (username: string, {data, branch, role, name}: Options) => {
    const officer = parseOrRefuse(newOfficerSchema, {username, role, name});
    requireData(data);
    const id = await withData(data, async ({db}) => {
      const branchId = branchIdOf(branch.trim(), await listBranches(db));
      const password = await readPassword();
      if (!isAcceptablePassword(password)) {
        throw new Error(`password: ${pageText('badLength', PASSWORD_LENGTH)}`);
      }
      return addOfficer(db, {...officer, branchId, password}, Date.now());
    });
    console.log(id);
    adviseBackup('account');
  });

userCommand
  .command('reset-password')
  .description("replace an account's password with a one-time password, and print it")
  .argument('<username>')
  .addOption(dataOption())
  .action(async (username: string, {data}: {data: string}) => {
    requireData(data);
    console.log(
      await withData(data, async ({db}) => resetPassword(db, await accountNamed(db, username))),
    );
    adviseBackup('password');
  });
