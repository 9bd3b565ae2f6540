import { router } from 'expo-router';

import { openTab } from '@/ui/navigation/navigate';
import type { NotificationData } from '@scheduling/domain/api/notifications';

const detailRouteByKey = {
  shiftId: 'shift',
  documentId: 'document',
  timeOffId: 'time-off',
  offerId: 'offer',
  uncoveredShiftId: 'cover',
} as const;

export function openNotification(data: NotificationData, rolePath: string): void {
  for (const [key, route] of Object.entries(detailRouteByKey)) {
    const id = data[key as keyof typeof detailRouteByKey];
    if (!id) continue;
    router.push(`${rolePath}/${route}/${encodeURIComponent(id)}`, { withAnchor: true });
    return;
  }
  if (data.screen === 'time-off') router.push('/time-off', { withAnchor: true });
  else
    openTab(
      `${rolePath}/${encodeURIComponent(data.qualificationId ? 'profile' : (data.screen ?? ''))}`,
    );
}
