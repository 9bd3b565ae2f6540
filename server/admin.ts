import { Command } from 'commander';

import { companyFields } from '@scheduling/domain/api/company';
import { email, text } from '@scheduling/domain/api/primitives';
import { object } from '@scheduling/domain/api/shape';

import { systemClock } from './adapters/system-clock';
import {
  runErase,
  runResetPassword,
  runResetSecondFactor,
  runUnlock,
} from './src/admin/account-commands';
import { createAction } from './src/admin/create-action';
import { runRotateSecret } from './src/admin/rotate-secret';
import { createCompany } from './src/features/company/create-company';
import { runEntryPoint } from './src/startup-error';

const program = new Command('admin').description(
  'Operator commands. Each reads DATABASE_URL and migrates first.',
);

const newCompany = object({
  name: companyFields.name,
  timeZone: companyFields.timeZone,
  managerName: text(),
  managerEmail: email,
});

program
  .command('create-company')
  .description('create a company and its first manager')
  .requiredOption('--name <name>', 'company name')
  .requiredOption('--time-zone <zone>', 'such as Europe/Berlin')
  .requiredOption('--manager-name <name>', "the first manager's full name")
  .requiredOption('--manager-email <email>', "the first manager's sign-in")
  .action(
    createAction(systemClock, newCompany, async (transaction, company) => {
      const { temporaryPassword } = await createCompany(transaction, company);
      return `Temporary password: ${temporaryPassword}`;
    }),
  );

const accountCommands = [
  ['reset-password', 'issue a temporary password and end all sessions', runResetPassword],
  ['reset-second-factor', 'remove the second factor and end all sessions', runResetSecondFactor],
  ['unlock', 'lift a sign-in lock', runUnlock],
  ['erase', "erase a person's data and files for good; past shifts stay without a name", runErase],
] as const;

for (const [name, description, runCommand] of accountCommands) {
  program
    .command(name)
    .description(description)
    .requiredOption('--email <email>', "the account's sign-in")
    .action(createAction(systemClock, object({ email }), runCommand));
}

program
  .command('rotate-secret')
  .description(
    're-encrypt the stored secrets from OLD_APP_SECRET to APP_SECRET; stop every server first',
  )
  .action(createAction(systemClock, object({}), runRotateSecret));

await runEntryPoint(() => program.parseAsync());
