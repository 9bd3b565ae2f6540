import type { Qualification } from '@scheduling/domain/api/qualifications';

import type { CallerContext, Input } from '../../operation';
import { getUser } from '../users/read-users';

function selectQualifications({ db, caller }: CallerContext) {
  return db
    .selectFrom('qualificationDetails')
    .select(['qualificationDetails.id', 'userId', 'name', 'recordedBy', 'recordedAt'])
    .select(['grantedOn', 'validUntil', 'withdrawnOn', 'isRenewed', 'warnDays'])
    .where('qualificationDetails.companyId', '=', caller.companyId)
    .orderBy('name')
    .orderBy('grantedOn', 'desc');
}

export function getQualification(context: CallerContext, id: string): Promise<Qualification> {
  return selectQualifications(context).where('id', '=', id).executeTakeFirstOrThrow();
}

export function listOwnQualifications(context: CallerContext): Promise<Qualification[]> {
  return selectQualifications(context).where('userId', '=', context.caller.userId).execute();
}

export async function listQualifications(
  context: CallerContext,
  input: Input<'listQualifications'>,
) {
  const user = await getUser(context, input);
  return selectQualifications(context)
    .innerJoin('users', 'users.id', 'recordedBy')
    .select('fullName as recordedByName')
    .where('userId', '=', user.id)
    .execute();
}
