import { askConfirmation } from '@/ui/overlay/confirmation';
import type { Finding } from '@scheduling/domain/api/roster';

const MAX_SHOWN_WARNINGS = 6;

/** Tries to save. If the rules warn, it asks the manager, and saves only if they agree. */
export async function saveUnlessWarned<Result extends { isSaved: boolean; warnings: Finding[] }>(
  save: (stopOnWarnings: boolean) => Promise<Result>,
): Promise<Result> {
  const result = await save(true);
  if (result.isSaved) return result;

  const { warnings } = result;
  const lines = warnings
    .slice(0, MAX_SHOWN_WARNINGS)
    .map(({ subject, message }) => `${subject}: ${message}`);
  if (warnings.length > lines.length) lines.push(`And ${warnings.length - lines.length} more.`);
  const isAgreed = await askConfirmation({
    title: 'Save despite this?',
    message: lines.join('\n'),
    confirmLabel: 'Save anyway',
  });
  return isAgreed ? save(false) : result;
}
