import { useState } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen/screen';
import { ScrollBody } from '@/ui/screen/scroll-body';
import { Text } from '@/ui/text';
import type { ImportKind } from '@scheduling/domain/api/import-report';
import { importEndpoints } from '@scheduling/domain/api/imports';

import { FileStep } from './file-step';
import { PreviewStep } from './preview-step';
import { ResultStep } from './result-step';
import { useImportFlow } from './use-import-flow';

const PROGRESS_INTERVAL_MS = 700;

export function ImportScreen() {
  const [kind, setKind] = useState<ImportKind>('people');
  const flow = useImportFlow();
  // The result comes from the server's record, so it survives a lost response and a restart.
  const runs = useApiQuery(
    importEndpoints.listImportRuns,
    {},
    {
      refetchInterval: ({ state }) =>
        flow.isSaving || state.data?.some(({ summary }) => !summary) ? PROGRESS_INTERVAL_MS : false,
    },
  );
  const run = runs.data?.[0];

  function closeResult(savedKind: ImportKind) {
    flow.closeFile();
    setKind(savedKind === 'people' ? 'sites' : 'shifts');
  }

  if (run?.summary) {
    return (
      <Screen title={`Import ${run.kind}`} subtitle="Saved">
        <ResultStep
          query={runs}
          run={run}
          summary={run.summary}
          onClose={() => closeResult(run.kind)}
        />
      </Screen>
    );
  }
  if (run || flow.isSaving) {
    const isUploading = !run && flow.sentFraction < 1;
    return (
      <Screen title={`Import ${run?.kind ?? kind}`}>
        <ScrollBody>
          <Card>
            <Progress
              label={isUploading ? 'Uploading' : 'Saving'}
              fraction={isUploading ? flow.sentFraction : (run?.progress ?? 0)}
            />
            <Text variant="small" color="muted">
              You can use the other tabs meanwhile. The result waits here.
            </Text>
          </Card>
        </ScrollBody>
      </Screen>
    );
  }
  if (flow.previewed) {
    return (
      <Screen
        title={`Import ${kind}`}
        subtitle={flow.previewed.file.name}
        actions={<Button label="Cancel" variant="masthead" onPress={flow.closeFile} />}
      >
        <PreviewStep query={runs} flow={flow} previewed={flow.previewed} />
      </Screen>
    );
  }
  return (
    <Screen title="Import" subtitle="From Excel or CSV">
      <FileStep
        flow={flow}
        kind={kind}
        onKindChange={(chosenKind) => {
          flow.closeFile();
          setKind(chosenKind);
        }}
      />
    </Screen>
  );
}
