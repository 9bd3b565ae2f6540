import FileSearch from 'lucide-react-native/icons/file-search';
import { useMemo, useState } from 'react';

import { OnlineButton } from '@/ui/button';
import { Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryList } from '@/ui/screen/query-list';
import type { QueryState } from '@/ui/screen/query-status';
import { ScreenFooter } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import type { ImportRow } from '@scheduling/domain/api/import-report';
import { formatCount } from '@scheduling/domain/text/format-count';

import { ColumnSection } from './column-section';
import { PreviewRow } from './preview-row';
import { describeAnswer } from './question-field';
import { QuestionForm } from './question-form';
import { ACTIONS_BY_URGENCY, RowCounts } from './row-counts';
import { SummaryCard } from './summary-card';
import type { ImportFlow, PreviewedImport } from './use-import-flow';

interface PreviewProps {
  flow: ImportFlow;
  previewed: PreviewedImport;
}

function sortByUrgency(rows: ImportRow[]) {
  return rows
    .map((row, index) => ({ ...row, id: String(index) }))
    .sort(
      (first, second) =>
        ACTIONS_BY_URGENCY.indexOf(first.action) - ACTIONS_BY_URGENCY.indexOf(second.action) ||
        Math.sign(second.warnings.length) - Math.sign(first.warnings.length),
    );
}

export function PreviewStep({ query, flow, previewed }: PreviewProps & { query: QueryState }) {
  const { report } = previewed;
  const { columns, questions, problems, counts } = report;
  // The form stays, with what was typed, until a new report replaces this one.
  const [reopenedReport, setReopenedReport] = useState<typeof report>();
  const rows = useMemo(() => sortByUrgency(report.rows), [report.rows]);
  const columnSection = columns.length > 0 && (
    <ColumnSection previewed={previewed} onAnswer={flow.addAnswers} />
  );

  const hasOpenQuestion = problems.length === 0 && questions.some(({ answer }) => answer === null);
  if (hasOpenQuestion || reopenedReport === report) {
    return (
      <QuestionForm flow={flow} questions={questions} onSubmit={flow.addAnswers}>
        {columnSection}
      </QuestionForm>
    );
  }

  const header = (
    <>
      {problems.map((problem) => (
        <Notice key={problem} tone="critical" message={problem} />
      ))}
      {questions.some(({ answer }) => answer) && (
        <SummaryCard
          title="Answers"
          lines={questions.map((question) => ({
            label: question.text,
            value: describeAnswer(question),
          }))}
          onEdit={() => setReopenedReport(report)}
        />
      )}
      {columnSection}
      {rows.length > 0 && (
        <Section
          title={`Preview of ${formatCount(rows.length, 'row')}`}
          action={<RowCounts counts={counts} />}
        />
      )}
    </>
  );
  return (
    <>
      <QueryList
        query={query}
        items={rows}
        header={header}
        renderItem={(row) => <PreviewRow row={row} />}
        emptyState={<EmptyState icon={FileSearch} title="No rows to show" />}
      />
      <PreviewFooter flow={flow} previewed={previewed} />
    </>
  );
}

function PreviewFooter({ flow, previewed: { kind, report } }: PreviewProps) {
  const { counts, problems } = report;
  const changeCount = counts.new + counts.changed;
  const hasProblems = counts.problem + problems.length > 0;
  const canSave = !hasProblems && changeCount > 0;

  return (
    <ScreenFooter>
      {flow.problem ? <Notice tone="critical" message={flow.problem} /> : null}
      {!canSave && (
        <Text variant="small" color="muted">
          {hasProblems
            ? 'Nothing is saved while there is a problem. Correct the file, then choose it again.'
            : 'There is nothing new in this file.'}
        </Text>
      )}
      <OnlineButton
        label={canSave ? `Accept ${formatCount(changeCount, 'change')}` : 'Choose file again'}
        variant={canSave ? 'primary' : 'secondary'}
        isPending={flow.isPending}
        onPress={canSave ? flow.saveFile : () => flow.pickFile(kind)}
      />
    </ScreenFooter>
  );
}
