import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';

import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { authEndpoints } from '@scheduling/domain/api/auth';
import { formatTimestamp } from '@scheduling/domain/time/format';

export function SessionsScreen() {
  const { now, zone } = useDeviceTime();
  const query = useApiQuery(authEndpoints.listOwnSessions, {});
  return (
    <Screen title="Your devices" subtitle="Where you are signed in">
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ id, deviceName, createdAt, isCurrent }) => (
          <ListRow
            title={deviceName}
            subtitle={`Since ${formatTimestamp(createdAt, now, zone)}`}
            trailing={
              isCurrent ? (
                <Text variant="label" color="muted">
                  This device
                </Text>
              ) : (
                <ActionButton
                  label="End session"
                  variant="danger"
                  endpoint={authEndpoints.endOwnSession}
                  input={{ id }}
                  confirmation={{
                    title: `Sign out ${deviceName}?`,
                    message: 'It stops getting your notifications.',
                  }}
                />
              )
            }
          />
        )}
        emptyState={<EmptyState icon={MonitorSmartphone} title="No devices" />}
      />
    </Screen>
  );
}
