import type { Permission } from '@/ports';

/** Android can report "denied" before it has ever asked, so `status` cannot be trusted. */
export function toPermission({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}
