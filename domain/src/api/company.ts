import { defineEndpoints } from './endpoint';
import { integer, number, text, timeZone, uuid } from './primitives';
import { type Infer, object, optionalFields } from './shape';

export const companyFields = {
  name: text(),
  timeZone,
  warnDays: integer(0, 365),
  minRestHours: number(0, 72),
  maxWeekHours: number(1, 168),
  maxConsecutiveDays: integer(1, 31),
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
