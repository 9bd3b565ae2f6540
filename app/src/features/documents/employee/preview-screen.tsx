import { useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';

import { useDeviceTime } from '@/data/device-time';
import { ActionButton } from '@/ui/action-button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { goBack } from '@/ui/navigation/navigate';
import { Notice } from '@/ui/notice';
import { QueryPlaceholder } from '@/ui/screen/query-status';
import { Screen, ScreenFooter } from '@/ui/screen/screen';
import { type Document, documentEndpoints } from '@scheduling/domain/api/documents';
import { findRenewal } from '@scheduling/domain/documents/renewal';
import { needsRenewal } from '@scheduling/domain/documents/urgency';

import { DocumentFacts } from '../document-facts';
import { DocumentViewer } from '../viewer/document-viewer';

import { useOwnDocuments } from './use-own-documents';

export function PreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnDocuments();
  const documents = query.data ?? [];
  const document = documents.find((candidate) => candidate.id === id);

  if (!document) {
    // A cached list can predate a document that was uploaded on another device.
    const isDeleted = query.isFetchedAfterMount && query.isSuccess;
    return (
      <Screen title="Document">
        {isDeleted ? (
          <EmptyState icon={SearchX} title="This document was deleted" />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={document.title}>
      <DocumentViewer document={document} />
      <PreviewFooter document={document} renewalReview={findRenewal(document, documents)?.review} />
    </Screen>
  );
}

function PreviewFooter({
  document,
  renewalReview,
}: {
  document: Document;
  renewalReview: Document['review'] | undefined;
}) {
  const { id, title, review, replacedAt } = document;
  const { today } = useDeviceTime();
  const isRejected = review === 'rejected' && replacedAt === null;

  return (
    <ScreenFooter>
      <DocumentFacts document={document} />
      {renewalReview === 'pending' && (
        <Notice tone="accent" message="Your new version is in review." />
      )}
      <Row wrap>
        {(isRejected || needsRenewal(document, today)) && !renewalReview && (
          <LinkButton
            label={isRejected ? 'Upload again' : 'Renew'}
            icon={RefreshCw}
            variant="primary"
            fill
            href={`/document/new?basedOn=${id}`}
          />
        )}
        {review !== 'approved' && (
          <ActionButton
            label="Delete"
            variant="danger"
            fill
            endpoint={documentEndpoints.deleteDocument}
            input={{ id }}
            confirmation={{
              title: 'Delete this document?',
              message: `${title} and its file will be deleted for good.`,
            }}
            successMessage="Document deleted"
            onSuccess={goBack}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}
