export { EmployeeTabs as default } from '@/features/shell/employee-tabs';
