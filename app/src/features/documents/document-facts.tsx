import { useDeviceTime } from '@/data/device-time';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { Document } from '@scheduling/domain/api/documents';
import { describeExpiry } from '@scheduling/domain/credentials/expiry';
import { formatDate } from '@scheduling/domain/time/format';

import { DocumentBadges, documentTypeLabels } from './document-badges';

export function DocumentFacts({ document }: { document: Document }) {
  const { today } = useDeviceTime();
  const { type, issuedOn, rejectReason } = document;
  const facts = [
    documentTypeLabels[type],
    issuedOn && `Issued ${formatDate(issuedOn)}`,
    describeExpiry(document, today),
  ];
  return (
    <Column gap="sm">
      <DocumentBadges document={document} />
      <Text variant="small" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {rejectReason ? <Notice tone="critical" message={rejectReason} /> : null}
    </Column>
  );
}
