import type { Transaction } from '../../operation';
import { insertAccount } from '../users/insert-account';

interface NewCompany {
  name: string;
  timeZone: string;
  managerName: string;
  managerEmail: string;
}

/** Creates a company with its first manager. Needs the system identity. */
export async function createCompany(transaction: Transaction, company: NewCompany) {
  const { id: companyId } = await transaction.db
    .insertInto('companies')
    .values({ name: company.name, timeZone: company.timeZone })
    .returning('id')
    .executeTakeFirstOrThrow();
  const manager = await insertAccount(transaction, {
    companyId,
    role: 'manager',
    fullName: company.managerName,
    email: company.managerEmail,
  });
  return { companyId, ...manager };
}
