import { useEffect, useState } from 'react';

import { describeError } from '@/data/request-error';
import { useServices } from '@/data/services';
import type { LocalFile } from '@/file-ports';
import type { ImportKind, ImportReport } from '@scheduling/domain/api/import-report';
import type { ImportAnswers } from '@scheduling/domain/api/imports';
import { limits } from '@scheduling/domain/api/limits';
import { findStaleColumnAnswers } from '@scheduling/domain/imports/column-answers';
import { findFileSizeProblem } from '@scheduling/domain/text/format-file-size';

import { type ImportRequest, useImportUpload } from './use-import-upload';

// Android and Windows each have their own type for a CSV file.
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

/** A report with the request that gave it. Saving repeats that request. */
export interface PreviewedImport extends ImportRequest {
  report: ImportReport;
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

export function useImportFlow() {
  const { files, createUuid } = useServices();
  const [pickedFile, setPickedFile] = useState<LocalFile>();
  const [pickProblem, setPickProblem] = useState<string>();
  const [previewed, setPreviewed] = useState<PreviewedImport>();
  const upload = useImportUpload();

  // A copy of the staff list must not stay on the device.
  useEffect(() => pickedFile && (() => files.release(pickedFile)), [files, pickedFile]);

  function requestPreview(request: ImportRequest) {
    setPickProblem(undefined);
    upload.mutate(request, { onSuccess: (report) => showReport(request, report) });
  }

  /** In another sheet or a corrected file, a column answer's letter may name another column. */
  function showReport(request: ImportRequest, report: ImportReport) {
    const earlierColumns = previewed?.report.columns ?? [];
    const staleIds = findStaleColumnAnswers(request.answers, earlierColumns, report.columns);
    const validAnswers = Object.entries(request.answers).filter(([id]) => !staleIds.includes(id));
    if (staleIds.length === 0) setPreviewed({ ...request, report });
    else requestPreview({ ...request, answers: Object.fromEntries(validAnswers) });
  }

  async function pickFile(kind: ImportKind) {
    const file = await files.pickFile(SPREADSHEET_TYPES).catch(() => {
      setPickProblem('That file could not be read. Choose another one.');
    });
    if (!file) return;
    // The corrected copy of a file needs the same answers. Another file may mean other things.
    const answers = file.name === previewed?.file.name ? previewed.answers : {};
    const sizeProblem = findFileSizeProblem(file.sizeBytes, limits.importBytes);
    setPickedFile(file);
    setPreviewed(undefined);
    if (sizeProblem) setPickProblem(sizeProblem);
    else requestPreview({ kind, file, answers });
  }

  function addAnswers(answers: ImportAnswers) {
    if (previewed) requestPreview({ ...previewed, answers: { ...previewed.answers, ...answers } });
  }

  function saveFile() {
    if (previewed) upload.mutate({ ...previewed, runId: createUuid() });
  }

  function closeFile() {
    setPickedFile(undefined);
    setPickProblem(undefined);
    setPreviewed(undefined);
    upload.reset();
  }

  return {
    previewed,
    problem: pickProblem ?? (upload.error ? describeError(upload.error) : undefined),
    isPending: upload.isPending,
    isSaving: upload.isPending && upload.variables.runId !== undefined,
    sentFraction: upload.sentFraction,
    pickFile,
    addAnswers,
    saveFile,
    closeFile,
  };
}
