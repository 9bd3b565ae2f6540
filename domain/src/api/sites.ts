import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { number, text, timeZone, uuid } from './primitives';
import { qualificationName } from './qualifications';
import { type Infer, list, nullable, object, optional, optionalFields } from './shape';
import { personalFields } from './users';

const requiredFields = {
  name: text(),
  address: text({ maxLength: 300, multiline: true }),
  lat: number(-90, 90),
  lng: number(-180, 180),
};

export const siteFields = {
  ...requiredFields,
  /** Null means the company's time zone. */
  timeZone: nullable(timeZone),
  requiredQualifications: list(qualificationName, 30),
  instructions: text({ maxLength: limits.notesLength, allowEmpty: true, multiline: true }),
  phone: personalFields.phone,
};

export const site = object({ id: uuid, companyId: uuid, ...siteFields });
export type Site = Infer<typeof site>;

export const siteEndpoints = defineEndpoints({
  listSites: {
    method: 'GET',
    path: '/sites',
    access: 'member',
    summary: "List sites by name: the company's for a manager, those of own shifts otherwise.",
    input: object({ search: optional(text({ allowEmpty: true })), ...pagingFields }),
    output: list(site),
    isPaged: true,
  },
  getSite: {
    method: 'GET',
    path: '/sites/{id}',
    access: 'member',
    summary: 'Get one site.',
    output: site,
  },
  createSite: {
    method: 'POST',
    path: '/sites',
    access: 'manager',
    summary: 'Create a site.',
    input: object({ ...optionalFields(siteFields), ...requiredFields }),
    output: site,
  },
  updateSite: {
    method: 'PATCH',
    path: '/sites/{id}',
    access: 'manager',
    summary: 'Edit a site.',
    input: object(optionalFields(siteFields)),
    output: site,
  },
});
