export { MonthScreen as default } from '@/features/shifts/employee/month-screen';
