// The entry of the manager's bundle, which a guard's browser never downloads.

export { HomeScreen } from '../attention/home-screen';
export { ReviewScreen } from '../attention/review-screen';
export { AutoFillScreen } from '../auto-fill/auto-fill-screen';
export { PlanScreen } from '../board/plan-screen';
export { PlanToolsScreen } from '../board/plan-tools-screen';
export { PrintRosterScreen } from '../board/print-roster-screen';
export { SettingsScreen } from '../company/settings-screen';
export { NeedScreen, NewNeedScreen } from '../cover/need-screens';
export { ExpiringScreen } from '../credentials/expiring-screen';
export { ManagedDocumentScreen } from '../documents/manager/managed-document-screen';
export { HistoryScreen } from '../history/history-screen';
export { ImportScreen } from '../imports/import-screen';
export { CallOutScreen } from '../offers/manager/call-out-screen';
export { ManagedOfferScreen } from '../offers/manager/managed-offer-screen';
export { UsersScreen } from '../users/users-screen';
export { EditUserScreen, NewUserScreen } from '../users/user-form-screens';
export { UserScreen } from '../users/user-screen';
export { WorkingTermsScreen } from '../preferences/working-terms-screen';
export {
  NewQualificationScreen,
  QualificationScreen,
} from '../qualifications/qualification-screens';
export { ReportsScreen } from '../reports/reports-screen';
export { DraftScreen } from '../roster/draft-screen';
export { CopyWeeksScreen, RepeatWeeklyScreen } from '../roster/repeat-screens';
export { ApplyRotationScreen } from '../rotations/apply-rotation-screen';
export { OwnRotationsScreen } from '../rotations/own-rotations-screen';
export { DayShiftsScreen } from '../shifts/manager/day-shifts-screen';
export { ManagedShiftScreen } from '../shifts/manager/managed-shift-screen';
export { UserAffectedShiftsScreen, UserShiftsScreen } from '../shifts/manager/user-shifts';
export {
  EditDraftScreen,
  EditShiftScreen,
  NewDraftScreen,
  NewShiftScreen,
} from '../shifts/manager/shift-form-screens';
export { EditSiteScreen, NewSiteScreen } from '../sites/site-form-screens';
export { SiteScreen } from '../sites/site-screen';
export { SitesScreen } from '../sites/sites-screen';
export { GrantTimeOffScreen, TimeOffDecisionScreen } from '../time-off/managed-time-off-screens';
export { ReplacementScreen, VacancyScreen } from '../vacancies/fill-screens';
export { NewVacancyScreen } from '../vacancies/new-vacancy-screen';
export { VacanciesScreen } from '../vacancies/vacancies-screen';
export { ManagerTabs, MoreScreen } from './manager-tabs';
