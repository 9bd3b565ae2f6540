import { authEndpoints } from './auth';
import { companyEndpoints } from './company';
import { notificationEndpoints } from './notifications';
import { peopleEndpoints } from './people';
import { profileEndpoints } from './profile';
import { shiftEndpoints } from './shifts';
import { siteEndpoints } from './sites';
import { systemEndpoints } from './system';

/** Every endpoint by operation name. The server must supply a handler for each. */
export const contract = {
  ...systemEndpoints,
  ...authEndpoints,
  ...companyEndpoints,
  ...profileEndpoints,
  ...peopleEndpoints,
  ...siteEndpoints,
  ...shiftEndpoints,
  ...notificationEndpoints,
};

export type Contract = typeof contract;
