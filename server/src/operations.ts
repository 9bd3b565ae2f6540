import { changePassword, sendPasswordChangeCode } from './features/auth/change-password';
import { enrolMfa, resendSignInCode } from './features/auth/enrol';
import { logOut, refreshSession } from './features/auth/sessions';
import { logIn, setFirstPassword, verifyMfa } from './features/auth/sign-in';
import { getCompany } from './features/company/company';
import { registerPushToken } from './features/notifications/push-tokens';
import { createUser, updateUser } from './features/people/edit-users';
import { getUser, listUsers } from './features/people/read-users';
import { resetPassword, unlockUser } from './features/people/recover-users';
import { getProfile, updateProfile } from './features/profile/profile';
import { confirmShift, confirmShifts } from './features/shifts/confirm-shifts';
import { cancelShift, createShift, updateShift } from './features/shifts/edit-shifts';
import {
  countManagedShifts,
  getManagedShift,
  listManagedShifts,
} from './features/shifts/read-managed-shifts';
import { getOwnShift, listOwnShifts, listUpcomingShifts } from './features/shifts/read-own-shifts';
import { createSite, getSite, listSites, updateSite } from './features/sites/sites';
import { getConfig, getHealth, listTimeZones } from './features/system/system';
import type { Operations } from './operation';

export const operations: Operations = {
  getHealth,
  getConfig,
  listTimeZones,

  logIn,
  enrolMfa,
  resendSignInCode,
  verifyMfa,
  setFirstPassword,
  sendPasswordChangeCode,
  changePassword,
  refreshSession,
  logOut,

  getCompany,

  getProfile,
  updateProfile,

  listUsers,
  getUser,
  createUser,
  updateUser,
  unlockUser,
  resetPassword,

  listSites,
  getSite,
  createSite,
  updateSite,

  listOwnShifts,
  listUpcomingShifts,
  getOwnShift,
  confirmShifts,
  confirmShift,
  listManagedShifts,
  countManagedShifts,
  getManagedShift,
  createShift,
  updateShift,
  cancelShift,

  registerPushToken,
};
