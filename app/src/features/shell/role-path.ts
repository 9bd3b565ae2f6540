import { useRole } from '@/data/session-store';

/** The prefix of the signed-in role's routes, for the screens that both roles have. */
export function useRolePath(): '' | '/manage' {
  return useRole() === 'manager' ? '/manage' : '';
}
