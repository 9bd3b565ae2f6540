import type { SiteWrites } from '@scheduling/domain/imports/plan-sites';

import { insertRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { registerQualificationNames } from '../qualifications/qualification-names';
import { updateSite } from '../sites/edit-sites';
import { selectSites } from '../sites/read-sites';

import { updatePartialRows, writeInBatches } from './batched-writes';
import { unwrapOutcome } from './file-tasks';
import { createImportOperation, type ProgressListener } from './run-import';

const BATCH_SIZE = 2_000;

async function saveSites(
  context: CallerContext,
  { newSites, changedSites }: SiteWrites,
  onProgress?: ProgressListener,
) {
  const {
    db,
    caller: { companyId },
  } = context;
  await registerQualificationNames(
    context,
    [...newSites, ...changedSites].flatMap((site) => site.requiredQualifications ?? []),
  );
  await updatePartialRows(
    db,
    'sites',
    changedSites.filter(({ address }) => !address),
  );
  // `updateSite` tells the guards who have shifts there about the new address.
  for (const site of changedSites.filter(({ address }) => address)) await updateSite(context, site);
  await writeInBatches(newSites, { batchSize: BATCH_SIZE, onProgress }, (batch) =>
    insertRows(
      db,
      'sites',
      batch.map((site) => ({ ...site, companyId })),
    ),
  );
}

export const importSites = createImportOperation('sites', async (context, file) => {
  const { db, caller, services } = context;
  const [sites, names] = await Promise.all([
    selectSites(context).orderBy('name').orderBy('address').execute(),
    db
      .selectFrom('qualificationNames')
      .select('name')
      .where('companyId', '=', caller.companyId)
      .execute(),
  ]);
  const stored = { sites, qualificationNames: names.map(({ name }) => name) };
  const { preview, writes } = unwrapOutcome(
    await services.threads.run('planSitesFile', { file, stored }),
  );
  return {
    preview,
    saveRows: (onProgress) => saveSites(context, writes, onProgress).then(() => []),
  };
});
