import { router } from 'expo-router';

import { useDeviceTime } from '@/data/device-time';
import { Notice } from '@/ui/notice';
import {
  getDocumentStatus,
  needsRenewal,
  sortByUrgency,
} from '@scheduling/domain/documents/urgency';
import { formatCount } from '@scheduling/domain/text/format-count';

import { useOwnDocuments } from './use-own-documents';

export function ExpiryBanner() {
  const { today } = useDeviceTime();
  const { data: documents = [] } = useOwnDocuments();
  const [mostUrgent, ...others] = sortByUrgency(documents, today).filter((document) =>
    needsRenewal(document, today),
  );
  if (!mostUrgent) return null;

  const isExpired = getDocumentStatus(mostUrgent, today) === 'expired';
  const rest =
    others.length > 0
      ? ` ${formatCount(others.length, 'more document needs', 'more documents need')} renewing.`
      : '';
  return (
    <Notice
      tone={isExpired ? 'critical' : 'caution'}
      message={`${mostUrgent.title} ${isExpired ? 'has expired' : 'is expiring'}.${rest}`}
      action={{ label: 'View', onPress: () => router.navigate('/documents') }}
    />
  );
}
