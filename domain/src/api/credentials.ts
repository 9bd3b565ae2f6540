import { companyFields } from './company';
import { defineEndpoints } from './endpoint';
import { pagingFields } from './paging';
import { calendarDate, text, uuid } from './primitives';
import { type Infer, list, object, oneOf } from './shape';

const expiringCredential = object({
  id: uuid,
  kind: oneOf('document', 'qualification'),
  name: text(),
  expiresOn: calendarDate,
  warnDays: companyFields.warnDays,
  userId: uuid,
  userName: text(),
});
export type ExpiringCredential = Infer<typeof expiringCredential>;

export const credentialEndpoints = defineEndpoints({
  listExpiringCredentials: {
    method: 'GET',
    path: '/admin/credentials/expiring',
    access: 'manager',
    summary:
      "List active people's expiring and expired documents and qualifications, earliest first.",
    input: object(pagingFields),
    output: list(expiringCredential),
    isPaged: true,
  },
});
