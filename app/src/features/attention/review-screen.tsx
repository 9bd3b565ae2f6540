import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';

import { useDeviceTime } from '@/data/device-time';
import { usePagedQuery } from '@/data/use-paged-query';
import { Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { LinkRow } from '@/ui/navigation/link-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { documentEndpoints } from '@scheduling/domain/api/documents';
import { formatTimestamp } from '@scheduling/domain/time/format';

import { ManagedOfferSection, useManagedOffers } from '../offers/manager/managed-offers';
import { DeletionRequests } from '../privacy/deletion-requests';
import { TimeOffRequests } from '../time-off/time-off-sections';

export function ReviewScreen() {
  const { now, zone } = useDeviceTime();
  const { awaitingApproval } = useManagedOffers();
  const query = usePagedQuery(documentEndpoints.listManagedDocuments, { review: 'pending' });
  return (
    <Screen title="Review">
      <QueryList
        query={query}
        items={query.data}
        header={
          <>
            <ManagedOfferSection title="Hand-overs and swaps" offers={awaitingApproval} />
            <TimeOffRequests />
            <DeletionRequests />
            <Section title="Documents to review" />
          </>
        }
        renderItem={({ id, title, userName, uploadedAt }) => (
          <LinkRow
            href={`/manage/document/${id}`}
            icon={FileText}
            title={title}
            subtitle={`${userName} · ${formatTimestamp(uploadedAt, now, zone)}`}
          />
        )}
        emptyState={<EmptyState icon={FileCheck} title="No documents to review" />}
      />
    </Screen>
  );
}
