import { Command } from 'commander';

import { companyFields } from '@scheduling/domain/api/company';
import { email, text } from '@scheduling/domain/api/primitives';
import { object } from '@scheduling/domain/api/shape';

import { systemClock } from './adapters/system-clock';
import { createAction } from './src/admin/create-action';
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

await runEntryPoint(() => program.parseAsync());
