import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';

import { useServices } from '@/data/services';
import { useServerConfig } from '@/data/use-server-config';
import { ActionButton, showErrorToast } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { openTab } from '@/ui/navigation/navigate';
import { Notice } from '@/ui/notice';
import { renderPrintedTable } from '@/ui/print-table';
import { QueryList } from '@/ui/screen/query-list';
import type { QueryState } from '@/ui/screen/query-status';
import { ScreenFooter } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import type { ImportSummary, PasswordSlip } from '@scheduling/domain/api/import-report';
import { importEndpoints, type ImportRun } from '@scheduling/domain/api/imports';
import { formatCount } from '@scheduling/domain/text/format-count';

import { setBoardView } from '../board/board-view';

import { RowCounts } from './row-counts';

const DISCARD_SLIPS_CONFIRMATION = {
  title: 'Have you printed the slips?',
  message: 'These passwords will not be shown again. A lost one can be reset under Employees.',
};

function renderSlips(slips: PasswordSlip[], publicUrl = 'the Staff Shifts app'): string {
  return renderPrintedTable({
    title: 'Sign-in slips',
    subtitle: 'Cut along the lines, and hand each person their own.',
    columns: [],
    rows: slips.map(({ fullName, email, temporaryPassword }) => [
      `${fullName}\nSign in within 7 days at\n${publicUrl}\nHave an authenticator app ready.`,
      `Email\n${email}\nTemporary password\n${temporaryPassword}`,
    ]),
    isCutIntoSlips: true,
  });
}

interface ResultStepProps {
  query: QueryState;
  run: ImportRun;
  summary: ImportSummary;
  onClose: () => void;
}

export function ResultStep({
  query,
  run: { id, slips },
  summary: { counts, firstDate },
  onClose,
}: ResultStepProps) {
  const { sharing } = useServices();
  const publicUrl = useServerConfig()?.publicUrl;
  const hasSlips = slips.length > 0;
  const closeButton = { endpoint: importEndpoints.deleteImportRun, input: { id }, fill: true };

  function openPlan(date: string) {
    onClose();
    setBoardView({ span: 'month', date, site: undefined, search: '' });
    openTab('/manage/plan');
  }

  return (
    <>
      <QueryList
        query={query}
        items={slips.map((slip) => ({ ...slip, id: slip.userId }))}
        header={
          hasSlips && (
            <>
              <Notice
                tone="positive"
                message="Import saved. Print the slips now: these passwords are shown only here, and work for 7 days."
              />
              <Section title="Temporary passwords" />
            </>
          )
        }
        renderItem={({ fullName, email, temporaryPassword }) => (
          <ListRow
            title={fullName}
            subtitle={email}
            trailing={
              <Text selectable variant="heading">
                {temporaryPassword}
              </Text>
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title="Import saved"
            message={
              firstDate
                ? 'The shifts are drafts. Guards see them once you publish them in the plan.'
                : undefined
            }
          >
            <RowCounts counts={counts} />
          </EmptyState>
        }
      />
      <ScreenFooter>
        <Row wrap>
          <ActionButton
            {...closeButton}
            label="Done"
            variant={hasSlips || firstDate ? 'secondary' : 'primary'}
            confirmation={hasSlips ? DISCARD_SLIPS_CONFIRMATION : undefined}
            onSuccess={onClose}
          />
          {hasSlips && (
            <Button
              label={`Print ${formatCount(slips.length, 'slip')}`}
              icon={Printer}
              variant="primary"
              fill
              onPress={() => sharing.printHtml(renderSlips(slips, publicUrl)).catch(showErrorToast)}
            />
          )}
          {firstDate ? (
            <ActionButton
              {...closeButton}
              label="Open the plan"
              variant="primary"
              onSuccess={() => openPlan(firstDate)}
            />
          ) : null}
        </Row>
      </ScreenFooter>
    </>
  );
}
