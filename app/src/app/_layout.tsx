export { CrashScreen as ErrorBoundary } from '@/features/crashes/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';
