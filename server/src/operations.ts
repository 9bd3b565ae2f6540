import { listAbsences, reportAbsence, retractAbsence } from './features/absences/absences';
import { releaseShift } from './features/absences/release-shift';
import { listCoverageGaps } from './features/attention/coverage-gaps';
import { countPendingReviews } from './features/attention/pending-reviews';
import {
  countUrgentDrafts,
  listUrgentUnconfirmedShifts,
  listUrgentVacancies,
} from './features/attention/urgent-cover';
import { changePassword, sendPasswordChangeCode } from './features/auth/change-password';
import { enrolMfa, resendSignInCode } from './features/auth/enrol';
import { recoverPassword, requestPasswordRecovery } from './features/auth/forgot-password';
import { endOwnSession, listOwnSessions } from './features/auth/own-sessions';
import { refreshSession, signOut } from './features/auth/sessions';
import { setFirstPassword, signIn, verifyMfa } from './features/auth/sign-in';
import {
  acceptAutoFill,
  discardAutoFill,
  listAutoFillRuns,
  startAutoFill,
  stopAutoFill,
} from './features/auto-fill/runs';
import { listBoardRows } from './features/board/board-rows';
import { getBoardSummary } from './features/board/board-summary';
import { getCalendarFeed } from './features/calendar/calendar-feed';
import {
  createCalendarLink,
  getCalendarLink,
  revokeCalendarLink,
} from './features/calendar/calendar-links';
import { getCompany, updateCompany } from './features/company/company';
import {
  addCoverNeed,
  deleteCoverNeed,
  listCoverNeeds,
  replaceCoverNeed,
} from './features/cover/cover-needs';
import { reportCrash } from './features/crashes/report-error';
import { listExpiringCredentials } from './features/credentials/expiring-credentials';
import { downloadDocumentFile, uploadDocumentFile } from './features/documents/document-files';
import { createDocument, deleteDocument } from './features/documents/edit-documents';
import {
  getManagedDocument,
  listManagedDocuments,
  listOwnDocuments,
} from './features/documents/read-documents';
import { archiveDocument, reviewDocument } from './features/documents/review-document';
import { listHistory } from './features/history/read-history';
import {
  downloadImportTemplate,
  exportPeople,
  exportShifts,
  exportSites,
} from './features/imports/exports';
import { importPeople } from './features/imports/import-people';
import { deleteImportRun, listImportRuns } from './features/imports/import-runs';
import { importShifts } from './features/imports/import-shifts';
import { importSites } from './features/imports/import-sites';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './features/notifications/inbox';
import { registerPushToken } from './features/notifications/push-tokens';
import { answerOffer, claimVacancy } from './features/offers/answer-offer';
import { endCallOut, startCallOut } from './features/offers/call-outs';
import { decideExchange } from './features/offers/decide-exchange';
import { listEligibleColleagues } from './features/offers/eligible-colleagues';
import { proposeExchange } from './features/offers/exchanges';
import { offerVacancy } from './features/offers/offer-vacancy';
import {
  getManagedOffer,
  getOwnOffer,
  listManagedOffers,
  listOwnOffers,
} from './features/offers/read-offers';
import { withdrawOffer } from './features/offers/withdraw-offer';
import { addWish, deleteWish, listPersonWishes, listWishes } from './features/preferences/wishes';
import { getWorkingTerms, setWorkingTerms } from './features/preferences/working-terms';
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
import { exportHoursCsv, exportHoursXlsx } from './features/reports/export-hours';
import { listHolidayRegions } from './features/reports/holidays';
import { getHoursTotal, listHours } from './features/reports/hours';
import { exportLicensingProof, listLicensingProof } from './features/reports/licensing-proof';
import { changeRoster } from './features/roster/change-roster';
import { discardDrafts, getDraft, publishDrafts } from './features/roster/drafts';
import { listEntryObjections } from './features/roster/evaluated-entries';
import { copyWeeks, repeatWeekly } from './features/roster/repeat-entries';
import {
  applyRotation,
  createRotation,
  deleteRotation,
  listRotations,
} from './features/rotations/rotations';
import { confirmShift, confirmShifts } from './features/shifts/confirm-shifts';
import { cancelShift, createShift, updateShift } from './features/shifts/edit-shifts';
import {
  countManagedShifts,
  getManagedShift,
  listManagedShifts,
} from './features/shifts/read-managed-shifts';
import { getOwnShift, listOwnShifts, listUpcomingShifts } from './features/shifts/read-own-shifts';
import { createSite, updateSite } from './features/sites/edit-sites';
import { getSite, listSites } from './features/sites/read-sites';
import { getConfig, getHealth, listTimeZones } from './features/system/system';
import {
  decideTimeOff,
  grantTimeOff,
  requestTimeOff,
  withdrawTimeOff,
} from './features/time-off/edit-time-off';
import { getTimeOff, listTimeOff } from './features/time-off/read-time-off';
import { createUser, updateUser } from './features/users/edit-users';
import { getUser, listUsers } from './features/users/read-users';
import { resetPassword, resetSecondFactor, unlockUser } from './features/users/recover-users';
import { listShiftCandidates, listVacancyCandidates } from './features/vacancies/candidates';
import { listVacancies } from './features/vacancies/list-vacancies';
import { createVacancy, deleteVacancy, getVacancy } from './features/vacancies/vacancies';
import type { Operations } from './operation';

export const operations: Operations = {
  getHealth,
  getConfig,
  listTimeZones,

  signIn,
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
  signOut,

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
  listUrgentVacancies,
  listUrgentUnconfirmedShifts,
  countUrgentDrafts,
  listCoverageGaps,

  listExpiringCredentials,

  uploadDocumentFile,
  createDocument,
  listOwnDocuments,
  downloadDocumentFile,
  deleteDocument,
  listManagedDocuments,
  getManagedDocument,
  reviewDocument,
  archiveDocument,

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

  listBoardRows,
  getBoardSummary,

  listCoverNeeds,
  addCoverNeed,
  replaceCoverNeed,
  deleteCoverNeed,

  changeRoster,
  getDraft,
  listEntryObjections,
  publishDrafts,
  discardDrafts,
  copyWeeks,
  repeatWeekly,

  listRotations,
  createRotation,
  deleteRotation,
  applyRotation,

  listTimeOff,
  getTimeOff,
  requestTimeOff,
  withdrawTimeOff,
  grantTimeOff,
  decideTimeOff,

  listVacancies,
  getVacancy,
  createVacancy,
  deleteVacancy,
  listVacancyCandidates,
  listShiftCandidates,

  listAbsences,
  reportAbsence,
  retractAbsence,
  releaseShift,

  offerVacancy,
  claimVacancy,
  startCallOut,
  endCallOut,
  listEligibleColleagues,
  proposeExchange,
  decideExchange,
  listOwnOffers,
  getOwnOffer,
  answerOffer,
  withdrawOffer,
  listManagedOffers,
  getManagedOffer,

  startAutoFill,
  listAutoFillRuns,
  stopAutoFill,
  acceptAutoFill,
  discardAutoFill,

  getCalendarLink,
  createCalendarLink,
  revokeCalendarLink,
  getCalendarFeed,

  getWorkingTerms,
  setWorkingTerms,
  listWishes,
  listPersonWishes,
  addWish,
  deleteWish,

  listHours,
  getHoursTotal,
  exportHoursCsv,
  exportHoursXlsx,
  listLicensingProof,
  exportLicensingProof,
  listHolidayRegions,

  importPeople,
  importSites,
  importShifts,
  listImportRuns,
  deleteImportRun,
  downloadImportTemplate,
  exportPeople,
  exportSites,
  exportShifts,
};
