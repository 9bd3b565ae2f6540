import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { EmptyState } from '@/ui/empty-state';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen/screen';
import { ScrollBody, WhenLoaded } from '@/ui/screen/scroll-body';
import { autoFillEndpoints, type AutoFillRun } from '@scheduling/domain/api/auto-fill';
import { formatDateRange } from '@scheduling/domain/time/format';

import { RunSummary } from './run-summary';
import { StartForm } from './start-form';

const PROGRESS_POLL_INTERVAL_MS = 300;

const isUnderWay = ({ state }: AutoFillRun) => state === 'queued' || state === 'running';

export function AutoFillScreen() {
  const query = useApiQuery(
    autoFillEndpoints.listAutoFillRuns,
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.some(isUnderWay) === true && PROGRESS_POLL_INTERVAL_MS,
    },
  );
  const run = query.data?.[0];
  return (
    <Screen title="Auto-fill" subtitle={run ? formatDateRange(run) : 'Fills vacancies as drafts'}>
      <WhenLoaded query={query}>{() => (run ? <RunStatus run={run} /> : <StartForm />)}</WhenLoaded>
    </Screen>
  );
}

function RunStatus({ run }: { run: AutoFillRun }) {
  const { id, state, progress, summary } = run;
  if (summary) return <RunSummary run={run} summary={summary} />;
  if (state === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="The search was interrupted"
        message="Nothing in the plan has changed."
      >
        <ActionButton
          label="Start again"
          endpoint={autoFillEndpoints.discardAutoFill}
          input={{ id }}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollBody>
      <Progress
        label={state === 'queued' ? 'Waiting to start' : 'Searching for the best roster'}
        fraction={progress}
      />
      <ActionButton
        label="Stop and keep the best so far"
        endpoint={autoFillEndpoints.stopAutoFill}
        input={{ id }}
      />
    </ScrollBody>
  );
}
