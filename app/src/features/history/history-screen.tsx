import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { useDeviceTime } from '@/data/device-time';
import { usePagedQuery } from '@/data/use-paged-query';
import { RowGroup, Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { LinkRow } from '@/ui/navigation/link-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { historyEndpoints, type HistoryEntry } from '@scheduling/domain/api/history';
import { formatTimestamp } from '@scheduling/domain/time/format';

import { useCompanyZone } from '../company/use-company';

import { describeChanges, getEntryTitle } from './describe-history';

const PREVIEW_COUNT = 4;

/** `zone` is the site's, for a shift. */
export function HistorySection({ recordId, zone = '' }: { recordId: string; zone?: string }) {
  const { data: entries, hasNextPage } = usePagedQuery(historyEndpoints.listHistory, {
    recordId,
    limit: PREVIEW_COUNT,
  });
  if (!entries?.length) return null;
  return (
    <Section title="History">
      <RowGroup>
        {entries.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} zone={zone} />
        ))}
        {hasNextPage && (
          <LinkRow
            title="All changes"
            href={`/manage/history/${recordId}?zone=${encodeURIComponent(zone)}`}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function HistoryScreen() {
  const { id, zone = '' } = useLocalSearchParams<{ id: string; zone?: string }>();
  const query = usePagedQuery(historyEndpoints.listHistory, { recordId: id });
  return (
    <Screen title="History">
      <QueryList
        query={query}
        items={query.data}
        renderItem={(entry) => <HistoryRow entry={entry} zone={zone} />}
        emptyState={<EmptyState icon={ScrollText} title="No changes yet" />}
      />
    </Screen>
  );
}

function HistoryRow({ entry, zone }: { entry: HistoryEntry; zone: string }) {
  const device = useDeviceTime();
  const companyZone = useCompanyZone();
  const subtitle = `${entry.actorName ?? 'Server operator'} · ${formatTimestamp(entry.occurredAt, device.now, device.zone)}`;
  return (
    <ListRow title={getEntryTitle(entry)} subtitle={subtitle}>
      {describeChanges(entry, zone || companyZone).map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </ListRow>
  );
}
