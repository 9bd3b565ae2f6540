import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '@/data/use-api-query';
import { CountBubble } from '@/ui/count-bubble';
import { IconButton } from '@/ui/icon-button';
import { useOpenDetail } from '@/ui/navigation/navigate';
import { notificationEndpoints } from '@scheduling/domain/api/notifications';

import { useRolePath } from '../shell/role-path';

export function InboxButton() {
  const openDetail = useOpenDetail();
  const rolePath = useRolePath();
  const count = useApiQuery(notificationEndpoints.countUnreadNotifications, {}).data?.count;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count ? `Inbox, ${count} unread` : 'Inbox'}
        color="onMasthead"
        onPress={() => openDetail(`${rolePath}/inbox`)}
      />
      <View style={styles.count}>
        <CountBubble count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: 4, right: 2, pointerEvents: 'none' },
});
