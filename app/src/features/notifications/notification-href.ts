import type { NotificationData } from '@scheduling/domain/api/notifications';
import type { Role } from '@scheduling/domain/api/people';

export function getNotificationHref({ shiftId }: NotificationData, role: Role): string {
  const rolePath = role === 'manager' ? '/manage' : '';
  return shiftId ? `${rolePath}/shift/${encodeURIComponent(shiftId)}` : `${rolePath}/`;
}
