export { SignedInLayout as default } from '@/features/shell/signed-in-layout';

export const unstable_settings = { anchor: '(tabs)' };
