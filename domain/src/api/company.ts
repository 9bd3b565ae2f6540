import { defineEndpoints } from './endpoint';
import { clockTime, integer, number, text, timeZone, uuid } from './primitives';
import { type Infer, nullable, object, optionalFields } from './shape';

export const companyFields = {
  name: text(),
  timeZone,
  warnDays: integer(0, 365),
  minRestHours: number(0, 72),
  maxWeekHours: number(1, 168),
  maxConsecutiveDays: integer(1, 31),
  nightStartTime: clockTime,
  nightEndTime: clockTime,
  /** An id from `/holiday-regions`. */
  holidayRegion: nullable(text()),
};

const company = object({ id: uuid, ...companyFields });
export type Company = Infer<typeof company>;

export const companyEndpoints = defineEndpoints({
  getCompany: {
    method: 'GET',
    path: '/company',
    access: 'member',
    summary: "Get the caller's company.",
    output: company,
    isCachedOffline: true,
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    access: 'manager',
    summary: "Edit the company's settings.",
    input: object(optionalFields(companyFields)),
    output: company,
  },
});
