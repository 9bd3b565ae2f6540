import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';

import { useDeviceTime } from '@/data/device-time';
import { RowGroup, Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { LinkButton } from '@/ui/navigation/link-button';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { sortByUrgency } from '@scheduling/domain/documents/urgency';

import { DocumentRow } from '../document-row';

import { useOwnDocuments } from './use-own-documents';

export function DocumentsScreen() {
  const { today } = useDeviceTime();
  const query = useOwnDocuments();
  const documents = query.data && sortByUrgency(query.data, today);
  const replacedDocuments = documents?.filter(({ replacedAt }) => replacedAt !== null) ?? [];

  return (
    <Screen
      title="Documents"
      actions={<LinkButton label="Add" icon={Plus} variant="masthead" href="/document/new" />}
    >
      <QueryList
        query={query}
        items={documents?.filter(({ replacedAt }) => replacedAt === null)}
        renderItem={(document) => <DocumentRow document={document} />}
        emptyState={
          <EmptyState
            icon={FileText}
            title="No documents yet"
            message="Add your licence and certificates, and the app warns you before they expire."
          />
        }
        footer={
          replacedDocuments.length > 0 && (
            <Section title="History">
              <RowGroup>
                {replacedDocuments.map((document) => (
                  <DocumentRow key={document.id} document={document} />
                ))}
              </RowGroup>
            </Section>
          )
        }
      />
    </Screen>
  );
}
