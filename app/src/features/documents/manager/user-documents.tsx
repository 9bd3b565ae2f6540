import { useDeviceTime } from '@/data/device-time';
import { usePagedQuery } from '@/data/use-paged-query';
import { RowGroup, Section } from '@/ui/card';
import { documentEndpoints } from '@scheduling/domain/api/documents';
import { limits } from '@scheduling/domain/api/limits';
import { sortByUrgency } from '@scheduling/domain/documents/urgency';

import { DocumentRow } from '../document-row';

export function UserDocuments({ userId }: { userId: string }) {
  const { today } = useDeviceTime();
  const { data: documents } = usePagedQuery(documentEndpoints.listManagedDocuments, {
    userId,
    limit: limits.pageSize,
  });
  if (!documents?.length) return null;
  return (
    <Section title="Documents">
      <RowGroup>
        {sortByUrgency(documents, today).map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
    </Section>
  );
}
