import { ApiError, type ErrorCode, type FieldProblems } from '@scheduling/domain/api/errors';
import type { ImportKind } from '@scheduling/domain/api/import-report';
import type { ImportAnswers } from '@scheduling/domain/api/imports';
import type { Sheet } from '@scheduling/domain/imports/cells';
import { planPeople } from '@scheduling/domain/imports/plan-people';
import { planSites } from '@scheduling/domain/imports/plan-sites';
import type { ImportSource } from '@scheduling/domain/imports/preview';
import { readShifts } from '@scheduling/domain/imports/read-shifts';
import type { ShiftDirectory } from '@scheduling/domain/imports/shift-resolver';

import { readCsv } from '../../spreadsheets/read-csv';
import { readWorkbook } from '../../spreadsheets/read-workbook';

import { packRoster } from './roster-chunks';

export interface ImportFile {
  bytes: Uint8Array;
  answers: ImportAnswers;
}

/** A thrown `ApiError` would lose its class on the way out of the thread. */
type TaskOutcome<Result> =
  { result: Result } | { refusal: { code: ErrorCode; message: string; fields?: FieldProblems } };

const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

async function readSheets(bytes: Uint8Array, kind: ImportKind): Promise<Sheet[]> {
  const isUtf16 = UTF16_BYTE_ORDER_MARKS.includes(
    Buffer.from(bytes.subarray(0, 2)).toString('hex'),
  );
  const isBinary = bytes.includes(0) && !isUtf16;
  return isBinary ? readWorkbook(bytes) : [readCsv(bytes, kind)];
}

function createFileTask<Stored, Result>(
  kind: ImportKind,
  readSource: (source: ImportSource, stored: Stored) => Result,
) {
  return async ({
    file,
    stored,
  }: {
    file: ImportFile;
    stored: Stored;
  }): Promise<TaskOutcome<Result>> => {
    try {
      const sheets = await readSheets(file.bytes, kind);
      return { result: readSource({ sheets, answers: file.answers }, stored) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { refusal: { ...error.toBody(), code: error.code } };
    }
  };
}

export const planPeopleFile = createFileTask('people', planPeople);
export const planSitesFile = createFileTask('sites', planSites);
export const readShiftsFile = createFileTask('shifts', (source, directory: ShiftDirectory) =>
  packRoster(readShifts(source, directory)),
);

export function unwrapOutcome<Result>(outcome: TaskOutcome<Result>): Result {
  if ('refusal' in outcome) throw new ApiError(outcome.refusal.code, outcome.refusal);
  return outcome.result;
}
