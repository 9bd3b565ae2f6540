import type { CallerContext, Input } from '../../operation';
import { findTakeover, keepOneOffPostFilled } from '../vacancies/takeover';
import { lockVacancy } from '../vacancies/vacancies';

import { applyChanges } from './apply-changes';

export async function changeRoster(
  context: CallerContext,
  { changes, stopOnWarnings }: Input<'changeRoster'>,
) {
  for (const { vacancyId } of changes) {
    if (vacancyId) await lockVacancy(context, vacancyId);
  }
  const save = () => applyChanges(context, changes, { stopOnWarnings });
  const takeover = findTakeover(changes);
  return takeover ? keepOneOffPostFilled(context, takeover, save) : save();
}
