import type { NotificationData } from '@scheduling/domain/api/notifications';
import type { Role } from '@scheduling/domain/api/people';

export function getNotificationHref(
  { shiftId, documentId, qualificationId }: NotificationData,
  role: Role,
): string {
  const rolePath = role === 'manager' ? '/manage' : '';
  if (documentId) return `${rolePath}/document/${encodeURIComponent(documentId)}`;
  if (qualificationId) return `${rolePath}/profile`;
  return shiftId ? `${rolePath}/shift/${encodeURIComponent(shiftId)}` : `${rolePath}/`;
}
