// The entry of the manager's bundle, which a guard's browser never downloads.

export { ReviewScreen } from '../attention/review-screen';
export { SettingsScreen } from '../company/settings-screen';
export { ExpiringScreen } from '../credentials/expiring-screen';
export { ManagedDocumentScreen } from '../documents/manager/managed-document-screen';
export { HistoryScreen } from '../history/history-screen';
export { PeopleScreen } from '../people/people-screen';
export { EditPersonScreen, NewPersonScreen } from '../people/person-form-screens';
export { PersonScreen } from '../people/person-screen';
export {
  NewQualificationScreen,
  QualificationScreen,
} from '../qualifications/qualification-screens';
export { DayShiftsScreen } from '../shifts/manager/day-shifts-screen';
export { ManagedShiftScreen } from '../shifts/manager/managed-shift-screen';
export { PersonShiftsScreen } from '../shifts/manager/person-shifts';
export { EditShiftScreen, NewShiftScreen } from '../shifts/manager/shift-form-screens';
export { EditSiteScreen, NewSiteScreen } from '../sites/site-form-screens';
export { SiteScreen } from '../sites/site-screen';
export { SitesScreen } from '../sites/sites-screen';
export { ManagerTabs, MoreScreen } from './manager-tabs';
