import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { Screen } from '@/ui/screen/screen';
import { ScrollBody, WhenLoaded } from '@/ui/screen/scroll-body';
import { documentEndpoints, type ManagedDocument } from '@scheduling/domain/api/documents';

import { DocumentFacts } from '../document-facts';
import { DocumentViewer } from '../viewer/document-viewer';

import { ReviewForm } from './review-form';

const SIDE_BY_SIDE_WINDOW_WIDTH = 1200;

export function ManagedDocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(documentEndpoints.getManagedDocument, { id });
  return (
    <Screen title={query.data?.title ?? 'Document'} subtitle={query.data?.userName}>
      <WhenLoaded query={query}>
        {(document) => <FileWithDetails key={document.id} document={document} />}
      </WhenLoaded>
    </Screen>
  );
}

function FileWithDetails({ document }: { document: ManagedDocument }) {
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WINDOW_WIDTH;
  const details = (
    <>
      <DocumentFacts document={document} />
      {document.review === 'pending' && <ReviewForm document={document} />}
      {document.review === 'approved' && document.replacedAt === null && (
        <ApprovedActions document={document} />
      )}
    </>
  );

  if (isSideBySide) {
    return (
      <Row fill gap="none" align="stretch">
        <DocumentViewer document={document} />
        <View style={styles.details}>
          <ScrollBody>{details}</ScrollBody>
        </View>
      </Row>
    );
  }
  return (
    <ScrollBody>
      <Card isFlush>
        <View style={styles.viewer}>
          <DocumentViewer document={document} />
        </View>
      </Card>
      {details}
    </ScrollBody>
  );
}

function ApprovedActions({ document }: { document: ManagedDocument }) {
  const { id, type, userId, issuedOn, expiresOn } = document;
  return (
    <>
      {type === 'certificate' && (
        <LinkButton
          label="Record a qualification"
          href={{
            pathname: `/manage/employee/${userId}/qualification/new`,
            params: { grantedOn: issuedOn ?? undefined, validUntil: expiresOn ?? undefined },
          }}
        />
      )}
      <ActionButton
        label="Archive"
        endpoint={documentEndpoints.archiveDocument}
        input={{ id }}
        confirmation={{
          title: 'Archive this document?',
          message: 'It stays on file, and no longer warns of its expiry. This cannot be undone.',
        }}
        successMessage="Document archived"
      />
    </>
  );
}

const styles = StyleSheet.create({ details: { width: 300 }, viewer: { height: 400 } });
