import { useDeviceTime } from '@/data/device-time';
import { LinkRow } from '@/ui/navigation/link-row';
import { Text } from '@/ui/text';
import type { Document } from '@scheduling/domain/api/documents';
import { describeExpiry } from '@scheduling/domain/credentials/expiry';

import { useRolePath } from '../shell/role-path';

import { DocumentBadges } from './document-badges';

export function DocumentRow({ document }: { document: Document }) {
  const { today } = useDeviceTime();
  const rolePath = useRolePath();
  return (
    <LinkRow
      href={`${rolePath}/document/${document.id}`}
      title={document.title}
      subtitle={describeExpiry(document, today)}
      trailing={<DocumentBadges document={document} />}
    >
      {document.rejectReason ? (
        <Text variant="small" color="critical">
          {document.rejectReason}
        </Text>
      ) : null}
    </LinkRow>
  );
}
