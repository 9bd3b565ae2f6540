// The entry of the manager's bundle, which a guard's browser never downloads.

export { EditPersonScreen, NewPersonScreen } from '../people/person-form-screens';
export { PeopleScreen } from '../people/people-screen';
export { PersonScreen } from '../people/person-screen';
export { DayShiftsScreen } from '../shifts/manager/day-shifts-screen';
export { ManagedShiftScreen } from '../shifts/manager/managed-shift-screen';
export { EditShiftScreen, NewShiftScreen } from '../shifts/manager/shift-form-screens';
export { PersonShiftsScreen } from '../shifts/manager/person-shifts';
export { EditSiteScreen, NewSiteScreen } from '../sites/site-form-screens';
export { SiteScreen } from '../sites/site-screen';
export { SitesScreen } from '../sites/sites-screen';
export { ManagerTabs, MoreScreen } from './manager-tabs';
