import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { usePagedQuery } from '@/data/use-paged-query';
import { ActionButton } from '@/ui/action-button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import {
  type InboxNotification,
  notificationEndpoints,
} from '@scheduling/domain/api/notifications';
import { formatTimestamp } from '@scheduling/domain/time/format';

import { useRolePath } from '../shell/role-path';

import { openNotification } from './open-notification';

export function InboxScreen() {
  const query = usePagedQuery(notificationEndpoints.listNotifications, {});
  const hasUnread = query.data?.some(({ readAt }) => readAt === null);
  return (
    <Screen
      title="Inbox"
      actions={
        hasUnread && (
          <ActionButton
            label="Mark all read"
            icon={CheckCheck}
            variant="masthead"
            endpoint={notificationEndpoints.markNotificationsRead}
            input={{}}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={query.data}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title="No messages"
            message="Every notification is kept here, even if the push was lost."
          />
        }
      />
    </Screen>
  );
}

function NotificationRow({ notification }: { notification: InboxNotification }) {
  const { id, title, body, data, createdAt, readAt } = notification;
  const { now, zone } = useDeviceTime();
  const rolePath = useRolePath();
  const markRead = useApiMutation(notificationEndpoints.markNotificationsRead);
  const timestamp = formatTimestamp(createdAt, now, zone);

  function readNotification() {
    if (!readAt) markRead.mutate({ ids: [id] });
    openNotification(data, rolePath);
  }

  return (
    <ListRow
      title={<Text variant={readAt ? 'body' : 'strong'}>{title}</Text>}
      subtitle={body}
      onPress={readNotification}
    >
      <Text variant="caption" color={readAt ? 'muted' : 'accent'}>
        {readAt ? timestamp : `Unread · ${timestamp}`}
      </Text>
    </ListRow>
  );
}
