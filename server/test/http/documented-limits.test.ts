import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { limits } from '@scheduling/domain/api/limits';

it('has the same limits in docs/api.md as in limits.ts', async () => {
  const [, section] = (await readFile('docs/api.md', 'utf8')).split('## Limits');

  const rows = [...section.matchAll(/^\| `(\w+)` +\| +([\d,]+) /gm)];

  expect(
    Object.fromEntries(rows.map(([, name, value]) => [name, Number(value.replaceAll(',', ''))])),
  ).toEqual(limits);
});
