import FileUp from 'lucide-react-native/icons/file-up';

import { OnlineButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { DownloadButton } from '@/ui/download-button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { ScrollBody } from '@/ui/screen/scroll-body';
import { Text } from '@/ui/text';
import type { ImportKind } from '@scheduling/domain/api/import-report';
import { importEndpoints } from '@scheduling/domain/api/imports';

import { ExportSection } from './export-section';
import { importKinds } from './import-kinds';
import type { ImportFlow } from './use-import-flow';

const kindOptions = Object.entries(importKinds).map(([kind, { label }]) => ({
  value: kind as ImportKind,
  label,
}));

interface FileStepProps {
  flow: ImportFlow;
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
}

export function FileStep({ flow, kind, onKindChange }: FileStepProps) {
  const { isPending, sentFraction, problem } = flow;
  return (
    <ScrollBody>
      <Choice label="What to import" options={kindOptions} value={kind} onChange={onKindChange} />
      <Card>
        <Text>{importKinds[kind].description}</Text>
        <Text variant="small" color="muted">
          Your own headings will do. You see a preview before anything is saved.
        </Text>
        {problem ? <Notice tone="critical" message={problem} /> : null}
        {isPending && sentFraction < 1 && <Progress label="Uploading" fraction={sentFraction} />}
        <Row wrap>
          <OnlineButton
            label={isPending ? 'Reading the file' : 'Choose file'}
            icon={FileUp}
            variant="primary"
            isPending={isPending}
            onPress={() => flow.pickFile(kind)}
          />
          <DownloadButton
            label="Template"
            endpoint={importEndpoints.downloadImportTemplate}
            input={{ kind }}
            fileName={`${kind}-template.xlsx`}
          />
        </Row>
      </Card>
      <ExportSection kind={kind} />
    </ScrollBody>
  );
}
