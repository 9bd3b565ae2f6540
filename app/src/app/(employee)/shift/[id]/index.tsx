export { ShiftScreen as default } from '@/features/shifts/employee/shift-screen';
