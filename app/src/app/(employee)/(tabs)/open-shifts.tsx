export { OpenShiftsScreen as default } from '@/features/shifts/employee/open-shifts-screen';
