export { DashboardScreen as default } from '@/features/shifts/employee/dashboard-screen';
