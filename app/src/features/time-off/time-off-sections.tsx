import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import { usePagedQuery } from '@/data/use-paged-query';
import { RowGroup, Section } from '@/ui/card';
import { LinkRow } from '@/ui/navigation/link-row';
import { PagedSection, SECTION_PAGE_SIZE } from '@/ui/paged-section';
import { timeOffEndpoints } from '@scheduling/domain/api/time-off';
import { formatDateRange } from '@scheduling/domain/time/format';

import { TimeOffBadge } from './time-off-badge';

export function UserTimeOff({ userId }: { userId: string }) {
  const { data: periods } = usePagedQuery(timeOffEndpoints.listTimeOff, { userId });
  return (
    <Section title="Time off">
      <RowGroup>
        {periods?.map((timeOff) => (
          <LinkRow
            key={timeOff.id}
            href={`/manage/time-off/${timeOff.id}`}
            title={formatDateRange(timeOff)}
            trailing={<TimeOffBadge state={timeOff.state} />}
          />
        ))}
        <LinkRow title="Enter time off" icon={Plus} href={`/manage/employee/${userId}/time-off`} />
      </RowGroup>
    </Section>
  );
}

export function TimeOffRequests() {
  const query = usePagedQuery(timeOffEndpoints.listTimeOff, {
    state: 'requested',
    limit: SECTION_PAGE_SIZE,
  });
  return (
    <PagedSection
      title="Time off requests"
      query={query}
      renderItem={(request) => (
        <LinkRow
          href={`/manage/time-off/${request.id}`}
          icon={TreePalm}
          title={request.userName}
          subtitle={formatDateRange(request)}
        />
      )}
    />
  );
}
