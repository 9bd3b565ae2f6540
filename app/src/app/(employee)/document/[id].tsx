export { PreviewScreen as default } from '@/features/documents/employee/preview-screen';
