import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { RowGroup, Section } from '@/ui/card';
import { RowWithActions } from '@/ui/list-row';
import { LinkRow } from '@/ui/navigation/link-row';
import { privacyEndpoints } from '@scheduling/domain/api/privacy';
import { formatTimestamp } from '@scheduling/domain/time/format';

export function DeletionRequests() {
  const { now, zone } = useDeviceTime();
  const { data: requests } = useApiQuery(privacyEndpoints.listDeletionRequests, {});
  if (!requests?.length) return null;

  return (
    <Section title="Deletion requests">
      <RowGroup>
        {requests.map(({ id, userId, userName, requestedAt }) => (
          <RowWithActions
            key={id}
            actions={
              <ActionButton
                label="Mark done"
                endpoint={privacyEndpoints.completeDeletionRequest}
                input={{ id }}
                confirmation={{
                  title: 'Mark this request as done?',
                  message: `This deletes nothing. Whoever runs your server can erase the data of ${userName}.`,
                }}
              />
            }
          >
            <LinkRow
              href={`/manage/employee/${userId}`}
              title={userName}
              subtitle={`Requested ${formatTimestamp(requestedAt, now, zone)}`}
            />
          </RowWithActions>
        ))}
      </RowGroup>
    </Section>
  );
}
