import { buffer as readAllBytes } from 'node:stream/consumers';

import { sql } from 'kysely';
import pLimit from 'p-limit';

import { ApiError } from '@scheduling/domain/api/errors';
import type { ImportKind, ImportReport, PasswordSlip } from '@scheduling/domain/api/import-report';
import { type ImportAnswers, importAnswers } from '@scheduling/domain/api/imports';
import { validate } from '@scheduling/domain/api/validate';
import { findSaveProblem, type Preview } from '@scheduling/domain/imports/preview';
import { summarizeRows } from '@scheduling/domain/imports/rows';

import type { CallerContext, Input, UploadContext } from '../../operation';

import type { ImportFile } from './file-tasks';
import { createRunRecorder, type RunRecorder } from './import-runs';

export type ProgressListener = (fraction: number) => Promise<void>;

export interface ImportPlan {
  preview: Preview;
  /** Called in the same transaction, and only if `preview` has no problem. */
  saveRows: (onProgress?: ProgressListener) => Promise<PasswordSlip[]>;
}

type Planner = (
  context: CallerContext,
  file: ImportFile,
  options: { dryRun: boolean },
) => Promise<ImportPlan>;

// An import holds a connection for as long as it takes, and guards need the rest of the pool.
const limitConcurrentImports = pLimit(3);

function parseAnswers(json = '{}'): ImportAnswers {
  try {
    const result = validate(importAnswers, JSON.parse(json));
    if (result.isValid) return result.value;
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
  }
  throw new ApiError('invalid_input', { fields: { answers: 'Must be a JSON object of texts' } });
}

/** A company's saves are serialised, so that the second of two equal ones finds nothing to change. */
async function lockCompanyImports({ db, caller }: CallerContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`imports ${caller.companyId}`}, 0))`.execute(
    db,
  );
}

async function previewFile(
  context: CallerContext,
  file: ImportFile,
  planImport: Planner,
): Promise<ImportReport> {
  const { preview } = await planImport(context, file, { dryRun: true });
  return { isSaved: false, ...summarizeRows(preview.rows), ...preview, slips: [] };
}

async function saveFile(
  context: CallerContext,
  file: ImportFile,
  planImport: Planner,
  run?: RunRecorder,
): Promise<ImportReport> {
  await lockCompanyImports(context);
  await run?.recordProgress(0);
  const { preview, saveRows } = await planImport(context, file, { dryRun: false });
  const reason = findSaveProblem(preview);
  if (reason) throw new ApiError('import_not_ready', { values: { reason } });

  const slips = await saveRows(run?.recordProgress);
  const summary = summarizeRows(preview.rows);
  await run?.recordResult(context, summary, slips);
  return { isSaved: true, ...summary, ...preview, slips };
}

/** A save plans the file again, so it is evaluated against what is stored at that moment. */
export function createImportOperation(kind: ImportKind, planImport: Planner) {
  return async (
    upload: UploadContext,
    { dryRun, answers, runId }: Input<'importPeople'>,
  ): Promise<ImportReport> => {
    const file = { bytes: await readAllBytes(upload.body), answers: parseAnswers(answers) };
    const run = runId && !dryRun ? createRunRecorder(upload, runId, kind) : undefined;
    try {
      return await limitConcurrentImports(() =>
        upload.runTransaction((context) =>
          dryRun
            ? previewFile(context, file, planImport)
            : saveFile(context, file, planImport, run),
        ),
      );
    } finally {
      // Cleanup must not replace a response that holds passwords.
      await run?.deleteObsoleteRuns().catch((error: unknown) => {
        upload.services.logger.warn({ error }, 'Could not delete obsolete import runs');
      });
    }
  };
}
