import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useApiMutation } from '@/data/use-api-mutation';
import { useApiQuery } from '@/data/use-api-query';
import { showErrorToast } from '@/ui/action-button';
import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { LinkRow } from '@/ui/navigation/link-row';
import { coverEndpoints } from '@scheduling/domain/api/cover';
import { formatCount } from '@scheduling/domain/text/format-count';
import { ALL_WEEKDAYS } from '@scheduling/domain/time/day-number';
import { formatRecurrence } from '@scheduling/domain/time/format';

import { useCompanyToday } from '../company/use-company';

export function SiteCover({ siteId }: { siteId: string }) {
  const { data: needs } = useApiQuery(coverEndpoints.listCoverNeeds, { id: siteId });
  const addNeed = useApiMutation(coverEndpoints.addCoverNeed);
  const everyDay = {
    id: siteId,
    headcount: 1,
    weekdays: ALL_WEEKDAYS,
    fromDate: useCompanyToday(),
  };
  const addRoundTheClock = useMutation({
    async mutationFn() {
      await addNeed.mutateAsync({ ...everyDay, startTime: '06:00', endTime: '18:00' });
      await addNeed.mutateAsync({ ...everyDay, startTime: '18:00', endTime: '06:00' });
    },
    onError: showErrorToast,
  });

  return (
    <Section title="Cover needed">
      <RowGroup>
        {needs?.map((need) => (
          <LinkRow
            key={need.id}
            title={`${formatCount(need.headcount, 'guard')}, ${need.startTime}–${need.endTime}`}
            subtitle={formatRecurrence(need)}
            href={`/manage/site/${siteId}/need/${need.id}`}
          />
        ))}
        {needs?.length === 0 && !addRoundTheClock.isPending && (
          <ListRow
            title="Round the clock"
            subtitle="Adds one guard 06–18 and one 18–06, every day"
            icon={Clock}
            onPress={() => addRoundTheClock.mutate()}
          />
        )}
        <LinkRow title="Add cover" icon={Plus} href={`/manage/site/${siteId}/need/new`} />
        <LinkRow
          title="Apply a rotation"
          icon={RefreshCw}
          href={`/manage/rotation/apply?siteId=${siteId}`}
        />
      </RowGroup>
    </Section>
  );
}
