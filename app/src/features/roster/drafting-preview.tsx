import { keepPreviousData } from '@tanstack/react-query';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { describeError } from '@/data/request-error';
import { useApiQuery } from '@/data/use-api-query';
import { Badge } from '@/ui/badge';
import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { openTab } from '@/ui/navigation/navigate';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/overlay/toast';
import type { Endpoint, EndpointInput } from '@scheduling/domain/api/endpoint';
import { limits } from '@scheduling/domain/api/limits';
import type { DraftingResult, draftingResult } from '@scheduling/domain/api/roster';
import { formatCount } from '@scheduling/domain/text/format-count';

import { pushUndoStep } from './use-roster-edits';

function describeResult({ draftCount, skippedCount, warnedCount }: DraftingResult): string {
  const parts = [
    formatCount(draftCount, 'draft'),
    warnedCount > 0 && `${warnedCount} with a warning`,
    skippedCount > 0 && `${skippedCount} left out`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** After drafts were made in bulk: they can be undone, and the plan shows them. */
export function showNewDrafts(result: DraftingResult): void {
  if (result.draftIds.length <= limits.idsPerRequest) {
    pushUndoStep(
      result.draftIds.map((id) => ({ id, version: 1, isDraft: true, assignment: null })),
    );
  }
  showToast(`Added ${describeResult(result)}`);
  openTab('/manage/plan');
}

interface DraftingPreviewProps<E extends Endpoint> {
  endpoint: E;
  input: EndpointInput<E>;
}

/** What an operation that makes drafts would do, from a dry run of it. */
export function DraftingPreview<E extends Endpoint & { output: typeof draftingResult }>({
  endpoint,
  input,
}: DraftingPreviewProps<E>) {
  const query = useApiQuery(
    endpoint,
    { ...input, dryRun: true },
    { placeholderData: keepPreviousData },
  );
  const result = query.data as DraftingResult | undefined;
  if (query.error) return <Notice tone="critical" message={describeError(query.error)} />;
  if (!result) return null;
  const hasFindings = result.findings.length > 0;

  return (
    <Section title="Preview">
      <Notice
        tone={hasFindings ? 'caution' : 'accent'}
        message={`${describeResult(result)}${hasFindings ? '' : ', no conflicts'}`}
      />
      {hasFindings && (
        <RowGroup>
          {result.findings.map(({ subject, message, isBlocking }, index) => (
            <ListRow
              key={index}
              title={subject}
              subtitle={message}
              trailing={
                isBlocking ? (
                  <Badge tone="critical" icon={OctagonX} label="Left out" />
                ) : (
                  <Badge tone="caution" icon={TriangleAlert} label="Warning" />
                )
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
