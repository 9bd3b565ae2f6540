import { attentionEndpoints } from './attention';
import { authEndpoints } from './auth';
import { companyEndpoints } from './company';
import { crashEndpoints } from './crashes';
import { credentialEndpoints } from './credentials';
import { documentEndpoints } from './documents';
import { historyEndpoints } from './history';
import { notificationEndpoints } from './notifications';
import { peopleEndpoints } from './people';
import { privacyEndpoints } from './privacy';
import { profileEndpoints } from './profile';
import { qualificationEndpoints } from './qualifications';
import { shiftEndpoints } from './shifts';
import { siteEndpoints } from './sites';
import { systemEndpoints } from './system';

/** Every endpoint by operation name. The server must supply an operation for each. */
export const contract = {
  ...systemEndpoints,
  ...authEndpoints,
  ...companyEndpoints,
  ...profileEndpoints,
  ...peopleEndpoints,
  ...siteEndpoints,
  ...shiftEndpoints,
  ...notificationEndpoints,
  ...attentionEndpoints,
  ...credentialEndpoints,
  ...documentEndpoints,
  ...privacyEndpoints,
  ...qualificationEndpoints,
  ...crashEndpoints,
  ...historyEndpoints,
};

export type Contract = typeof contract;
