import { listShiftLetters } from '../rotations/expand-rotation';

import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { boolean, calendarDate, integer, text, uuid } from './primitives';
import { dailyTimeFields, dateRangeFields, withDateRange } from './ranges';
import { draftingResult } from './roster';
import {
  extend,
  type Infer,
  list,
  nonEmpty,
  object,
  optional,
  record,
  refine,
  refineField,
  type Shape,
} from './shape';

const MAX_CREWS = 26;

export const rotationPattern = refine(text(), (value) =>
  /^-*[A-Z][A-Z-]*$/.test(value)
    ? undefined
    : 'Use a capital letter for each shift and - for each day off',
);

const crew = object({ pattern: rotationPattern, offset: integer(0, limits.lineLength) });

/** By the letter that stands for the shift in a pattern. */
export const rotationTimes = record(text({ maxLength: 1 }), object(dailyTimeFields));

const rotation = object({
  name: text(),
  crews: nonEmpty(list(crew, MAX_CREWS)),
  times: rotationTimes,
});
export type Rotation = Infer<typeof rotation>;

function withTimesForEachLetter<Value extends Omit<Rotation, 'name'>>(
  shape: Shape<Value>,
): Shape<Value> {
  return refineField(shape, 'times', ({ crews, times }) => {
    const letter = listShiftLetters(crews).find((candidate) => !(candidate in times));
    return letter && `Give the times of ${letter}`;
  });
}

const savedRotation = extend(rotation, { id: uuid });

export const rotationEndpoints = defineEndpoints({
  listRotations: {
    method: 'GET',
    path: '/rotations',
    access: 'manager',
    summary: "List the company's own rotations.",
    output: list(savedRotation),
  },
  createRotation: {
    method: 'POST',
    path: '/rotations',
    access: 'manager',
    summary: 'Save a rotation.',
    input: withTimesForEachLetter(rotation),
    output: savedRotation,
  },
  deleteRotation: {
    method: 'DELETE',
    path: '/rotations/{id}',
    access: 'manager',
    summary: 'Delete a saved rotation. Its shifts stay.',
  },
  applyRotation: {
    method: 'POST',
    path: '/rotations/apply',
    access: 'manager',
    summary:
      "Draft the crews' shifts at a site for a period. Blocked shifts are left out and reported.",
    input: withTimesForEachLetter(
      withDateRange(
        object({
          siteId: uuid,
          ...dateRangeFields,
          /** By default `fromDate`. Keep it the same to continue a rotation. */
          cycleStartDate: optional(calendarDate),
          crews: list(extend(crew, { userIds: list(uuid, limits.idsPerRequest) }), MAX_CREWS),
          times: rotationTimes,
          dryRun: optional(boolean),
        }),
      ),
    ),
    output: draftingResult,
    isBulk: true,
  },
});
