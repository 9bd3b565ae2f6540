import { Redirect } from 'expo-router';

import { useRole } from '@/data/session-store';

const homeByRole = { employee: '/', manager: '/manage' };

export function NotFoundScreen() {
  const role = useRole();
  return <Redirect href={role ? homeByRole[role] : '/sign-in'} />;
}
