import path from 'node:path';

import type { Unzipped } from 'fflate';

import { limits } from '@scheduling/domain/api/limits';
import { type CellRange, getColumnIndex } from '@scheduling/domain/imports/cells';
import { assertWithinLimit } from '@scheduling/domain/imports/table';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const RANGE_PATTERN = /^([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})(\d{1,7})$/;

function listTags(xmlFile: Uint8Array | undefined, name: string): string[] {
  const pattern = new RegExp(String.raw`<(?:\w+:)?${name}\s[^<]*`, 'g');
  return new TextDecoder().decode(xmlFile).match(pattern) ?? [];
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(String.raw`[\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

/** Reads a reference such as "B2:D3". */
function parseRange(reference: string): CellRange | undefined {
  const [, left, top, right, bottom] = RANGE_PATTERN.exec(reference) ?? [];
  if (!left || !right) return undefined;
  return {
    top: Number(top) - 1,
    bottom: Number(bottom) - 1,
    left: getColumnIndex(left),
    right: getColumnIndex(right),
  };
}

function countCells({ top, bottom, left, right }: CellRange): number {
  return (Math.abs(bottom - top) + 1) * (Math.abs(right - left) + 1);
}

/** Each sheet's merged cells, in the workbook's order. read-excel-file does not report them. */
export function listMergedRanges(files: Unzipped): (CellRange[] | undefined)[] {
  const targetById = new Map(
    listTags(files[RELATIONSHIPS_PATH], 'Relationship').map((tag) => [
      getAttribute(tag, 'Id'),
      getAttribute(tag, 'Target'),
    ]),
  );
  const sheetPaths = listTags(files[WORKBOOK_PATH], 'sheet').map((tag) =>
    path.posix.resolve('/xl', targetById.get(getAttribute(tag, 'id')) ?? '').slice('/'.length),
  );
  const rangesByPath = new Map(
    [...new Set(sheetPaths)].map((sheetPath) => [
      sheetPath,
      listTags(files[sheetPath], 'mergeCell').flatMap(
        (tag) => parseRange(getAttribute(tag, 'ref')) ?? [],
      ),
    ]),
  );
  const cellCount = [...rangesByPath.values()]
    .flat()
    .reduce((sum, range) => sum + countCells(range), 0);
  assertWithinLimit(cellCount, limits.importCells, 'merged cells');

  return sheetPaths.map((sheetPath) => rangesByPath.get(sheetPath));
}
