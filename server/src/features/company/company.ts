import type { Company } from '@scheduling/domain/api/company';

import type { CallerContext } from '../../operation';

export function getCompany({ db, caller }: CallerContext): Promise<Company> {
  return db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', caller.companyId)
    .executeTakeFirstOrThrow();
}
