export { DocumentsScreen as default } from '@/features/documents/employee/documents-screen';
