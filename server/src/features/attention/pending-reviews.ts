import { countRows, matchesEnum } from '../../db/expressions';
import type { CallerContext, Output } from '../../operation';

export async function countPendingReviews({
  db,
  caller: { companyId },
}: CallerContext): Promise<Output<'countPendingReviews'>> {
  const [documents, deletionRequests, timeOff] = await Promise.all([
    countRows(
      db
        .selectFrom('documents')
        .where('companyId', '=', companyId)
        .where(matchesEnum('review', 'pending')),
    ),
    countRows(
      db
        .selectFrom('deletionRequests')
        .where('companyId', '=', companyId)
        .where(matchesEnum('state', 'open')),
    ),
    countRows(
      db
        .selectFrom('timeOff')
        .where('companyId', '=', companyId)
        .where(matchesEnum('state', 'requested')),
    ),
  ]);
  return { documents, deletionRequests, timeOff };
}
