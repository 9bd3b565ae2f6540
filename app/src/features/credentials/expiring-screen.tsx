import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useDeviceTime } from '@/data/device-time';
import { usePagedQuery } from '@/data/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { LinkRow } from '@/ui/navigation/link-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { credentialEndpoints } from '@scheduling/domain/api/credentials';
import { describeExpiry } from '@scheduling/domain/credentials/expiry';

import { TrafficLightBadge } from './traffic-light';

export function ExpiringScreen() {
  const { today } = useDeviceTime();
  const query = usePagedQuery(credentialEndpoints.listExpiringCredentials, {});
  return (
    <Screen title="Expiring" subtitle="Qualifications and documents">
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ id, kind, userId, userName, name, ...expiry }) => (
          <LinkRow
            href={kind === 'document' ? `/manage/document/${id}` : `/manage/employee/${userId}`}
            title={userName}
            subtitle={`${name} (${kind})`}
          >
            <Row justify="space-between" wrap gap="xs">
              <Text variant="small">{describeExpiry(expiry, today)}</Text>
              <TrafficLightBadge expiry={expiry} />
            </Row>
          </LinkRow>
        )}
        emptyState={<EmptyState icon={ShieldCheck} title="Nothing is about to expire" />}
      />
    </Screen>
  );
}
