import { vi } from 'vitest';

import { MAY_DATES } from './roster';

export const NO_TERMS = {
  minHours: null,
  maxHours: null,
  minWorkingRun: null,
  maxWorkingRun: null,
  minDaysOffRun: null,
  maxWeekends: null,
  maxDayShifts: null,
  maxLateShifts: null,
  maxNightShifts: null,
};

export const SATURDAYS_OFF_WISH = {
  wantsToWork: false,
  kind: null,
  weekdays: [6],
  fromDate: '2027-05-01',
  untilDate: null,
};

/** Resolves to the company's run once it has `expectedState`. */
export function waitForRun(manager, expectedState: string) {
  return vi.waitUntil(
    async () =>
      (await manager.call('listAutoFillRuns')).find(({ state }) => state === expectedState),
    { timeout: 60_000, interval: 50 },
  );
}

export async function runAutoFill({ manager }, scope = {}) {
  await manager.call('startAutoFill', { ...MAY_DATES, ...scope });
  return waitForRun(manager, 'finished');
}
