import { deserialize, serialize } from 'node:v8';

import type { ImportRow } from '@scheduling/domain/api/import-report';
import { groupBy } from '@scheduling/domain/collections/group-by';
import type { readShifts } from '@scheduling/domain/imports/read-shifts';
import type { ImportedRoster } from '@scheduling/domain/imports/shift-resolver';

import { createEventLoopYielder } from './event-loop-yielder';

type ReadResult = ReturnType<typeof readShifts>;
type Chunk = ImportedRoster & { rows: ImportRow[] };

const SHEET_ROWS_PER_CHUNK = 100;

const getChunkIndex = ({ row }: ImportRow) => Math.floor(row / SHEET_ROWS_PER_CHUNK);

/** Receiving a large roster from its thread in one piece would block every other request. */
export function packRoster({ preview, roster }: ReadResult) {
  const shiftsByChunk = groupBy(roster.shifts, ({ row }) => getChunkIndex(row));
  const daysOffByChunk = groupBy(roster.daysOff, ({ row }) => getChunkIndex(row));
  // A shift travels with its row, so that both still refer to one object afterwards.
  const chunks = [...groupBy(preview.rows, getChunkIndex)].map(([index, rows]): Uint8Array =>
    serialize({
      rows,
      shifts: shiftsByChunk.get(index) ?? [],
      daysOff: daysOffByChunk.get(index) ?? [],
    } satisfies Chunk),
  );
  return { preview: { ...preview, rows: [] }, chunks };
}

export async function unpackRoster(packed: ReturnType<typeof packRoster>): Promise<ReadResult> {
  const yieldIfBusy = createEventLoopYielder();
  const chunks: Chunk[] = [];
  for (const bytes of packed.chunks) {
    chunks.push(deserialize(bytes) as Chunk);
    await yieldIfBusy();
  }
  return {
    preview: { ...packed.preview, rows: chunks.flatMap(({ rows }) => rows) },
    roster: {
      shifts: chunks.flatMap(({ shifts }) => shifts),
      daysOff: chunks.flatMap(({ daysOff }) => daysOff),
    },
  };
}
