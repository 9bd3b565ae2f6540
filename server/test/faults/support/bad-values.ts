import fc from 'fast-check';

import { limits } from '@scheduling/domain/api/limits';

const NESTING_DEPTH = 8_000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const PROTOTYPE_JSON = '{"__proto__":{"role":"manager"}}';
const NESTED_JSON_VALUES = [
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

const values = [
  ...[null, true, -1, 0.5, 2 ** 31 - 1, 2 ** 31, {}, [], [null], [NIL_UUID, NIL_UUID]],
  ...['', 'a\0b', '\ud800', `'"\\%_{,}`, 'constructor', NIL_UUID, ['a\0b'], { 'a\0b': 1 }],
  ...[
    '0000-01-01',
    '2027-02-30',
    `${limits.latestYear}-12-31`,
    `${limits.latestYear}-12-31T24:00+14:00`,
  ],
  'x'.repeat(10_000),
];

/** JSON texts, because `JSON.stringify` can produce neither 1e999 nor nesting this deep. */
export const BAD_JSON_VALUES = [
  ...values.map((value) => JSON.stringify(value)),
  '1e999',
  PROTOTYPE_JSON,
  ...NESTED_JSON_VALUES,
];

export const HUGE_JSON_ARRAY = JSON.stringify(Array(200_000).fill(0));

export const BAD_BODIES = ['null', '{"a":', '\0', PROTOTYPE_JSON, ...NESTED_JSON_VALUES];

export const arbitraryJson = fc.oneof(
  fc.json({ stringUnit: 'binary' }),
  fc
    .oneof(fc.string({ unit: 'binary' }), fc.uuid(), fc.date(), fc.integer())
    .map((value) => JSON.stringify(value)),
);
