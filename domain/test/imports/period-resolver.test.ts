import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createPeriodResolver } from '../../src/imports/period-resolver';
import { createQuestionnaire } from '../../src/imports/questions';
import { resolveTypedPeriod } from '../../src/shifts/typed-period';
import { addDays } from '../../src/time/calendar';

const anyTime = fc.constantFrom('00:00', '01:45', '02:30', '06:00', '18:00', '23:30');

it.each([
  ['Europe/Berlin', '2027-03-28'],
  ['America/St_Johns', '2027-11-07'],
  ['America/Santiago', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-04-04'],
])('agrees with the shift form in %s around the clock change of %s', (zone, changeDate) => {
  const resolvePeriod = createPeriodResolver(createQuestionnaire({}));

  fc.assert(
    fc.property(
      fc.integer({ min: -5, max: 3 }),
      anyTime,
      anyTime,
      (dayCount, startTime, endTime) => {
        const typed = { date: addDays(changeDate, dayCount), startTime, endTime };

        expect(resolvePeriod(typed, zone)).toEqual(resolveTypedPeriod(typed, zone));
      },
    ),
  );
});
