import { absenceEndpoints } from './absences';
import { attentionEndpoints } from './attention';
import { authEndpoints } from './auth';
import { autoFillEndpoints } from './auto-fill';
import { boardEndpoints } from './board';
import { calendarEndpoints } from './calendar';
import { companyEndpoints } from './company';
import { coverEndpoints } from './cover';
import { crashEndpoints } from './crashes';
import { credentialEndpoints } from './credentials';
import { documentEndpoints } from './documents';
import { historyEndpoints } from './history';
import { importEndpoints } from './imports';
import { notificationEndpoints } from './notifications';
import { offerEndpoints } from './offers';
import { preferenceEndpoints } from './preferences';
import { privacyEndpoints } from './privacy';
import { profileEndpoints } from './profile';
import { qualificationEndpoints } from './qualifications';
import { reportEndpoints } from './reports';
import { rosterEndpoints } from './roster';
import { rotationEndpoints } from './rotations';
import { shiftEndpoints } from './shifts';
import { siteEndpoints } from './sites';
import { systemEndpoints } from './system';
import { timeOffEndpoints } from './time-off';
import { userEndpoints } from './users';
import { vacancyEndpoints } from './vacancies';

/** Every endpoint by operation name. The server must supply an operation for each. */
export const contract = {
  ...systemEndpoints,
  ...authEndpoints,
  ...companyEndpoints,
  ...profileEndpoints,
  ...userEndpoints,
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
  ...boardEndpoints,
  ...coverEndpoints,
  ...rosterEndpoints,
  ...rotationEndpoints,
  ...timeOffEndpoints,
  ...vacancyEndpoints,
  ...absenceEndpoints,
  ...offerEndpoints,
  ...autoFillEndpoints,
  ...calendarEndpoints,
  ...preferenceEndpoints,
  ...reportEndpoints,
  ...importEndpoints,
};

export type Contract = typeof contract;
