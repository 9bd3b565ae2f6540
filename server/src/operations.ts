import { countPendingReviews } from './features/attention/pending-reviews';
import { changePassword, sendPasswordChangeCode } from './features/auth/change-password';
import { enrolMfa, resendSignInCode } from './features/auth/enrol';
import { recoverPassword, requestPasswordRecovery } from './features/auth/forgot-password';
import { endOwnSession, listOwnSessions } from './features/auth/own-sessions';
import { logOut, refreshSession } from './features/auth/sessions';
import { logIn, setFirstPassword, verifyMfa } from './features/auth/sign-in';
import { getCompany, updateCompany } from './features/company/company';
import { reportCrash } from './features/crashes/report-error';
import { listExpiringCredentials } from './features/credentials/expiring-credentials';
import { downloadDocumentFile, uploadDocumentFile } from './features/documents/document-files';
import { createDocument, deleteDocument } from './features/documents/edit-documents';
import {
  getManagedDocument,
  listManagedDocuments,
  listOwnDocuments,
} from './features/documents/read-documents';
import { reviewDocument } from './features/documents/review-document';
import { listHistory } from './features/history/read-history';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './features/notifications/inbox';
import { registerPushToken } from './features/notifications/push-tokens';
import { createUser, updateUser } from './features/people/edit-users';
import { getUser, listUsers } from './features/people/read-users';
import { resetPassword, resetSecondFactor, unlockUser } from './features/people/recover-users';
import {
  completeDeletionRequest,
  listDeletionRequests,
  requestDeletion,
} from './features/privacy/deletion-requests';
import { exportOwnData } from './features/privacy/export-own-data';
import { getProfile, updateProfile } from './features/profile/profile';
import {
  addQualification,
  updateQualification,
  withdrawQualification,
} from './features/qualifications/edit-qualifications';
import { listQualificationNames } from './features/qualifications/qualification-names';
import { listQualifications } from './features/qualifications/read-qualifications';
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
  requestPasswordRecovery,
  recoverPassword,
  listOwnSessions,
  endOwnSession,
  refreshSession,
  logOut,

  getCompany,
  updateCompany,

  getProfile,
  updateProfile,

  listUsers,
  getUser,
  createUser,
  updateUser,
  unlockUser,
  resetSecondFactor,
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
  listNotifications,
  countUnreadNotifications,
  markNotificationsRead,

  countPendingReviews,

  listExpiringCredentials,

  uploadDocumentFile,
  createDocument,
  listOwnDocuments,
  downloadDocumentFile,
  deleteDocument,
  listManagedDocuments,
  getManagedDocument,
  reviewDocument,

  exportOwnData,
  requestDeletion,
  listDeletionRequests,
  completeDeletionRequest,

  listQualificationNames,
  listQualifications,
  addQualification,
  updateQualification,
  withdrawQualification,

  reportCrash,

  listHistory,
};
