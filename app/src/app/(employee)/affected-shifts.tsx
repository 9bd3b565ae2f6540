export { AffectedShiftsScreen as default } from '@/features/shifts/employee/affected-shifts-screen';
