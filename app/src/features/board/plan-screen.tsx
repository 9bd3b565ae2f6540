import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Wrench from 'lucide-react-native/icons/wrench';

import { useApiQuery } from '@/data/use-api-query';
import { showErrorToast } from '@/ui/action-button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { useIsWideWindow } from '@/ui/navigation/placement';
import { ContentWidthContext } from '@/ui/screen/content-width';
import { Screen, ScreenFooter } from '@/ui/screen/screen';
import { boardEndpoints } from '@scheduling/domain/api/board';
import { formatCount } from '@scheduling/domain/text/format-count';
import { getMonthOfDate } from '@scheduling/domain/time/calendar';
import { formatDayOfMonth, formatMonth } from '@scheduling/domain/time/format';

import { useRosterEdits } from '../roster/use-roster-edits';

import { BoardFilters } from './board-filters';
import { useBoardView } from './board-view';
import { DayPlan } from './day-plan';
import { Board } from './grid/board';
import { PublishButton } from './publish-button';

export function PlanScreen() {
  const isWide = useIsWideWindow();
  const { scope, span, date } = useBoardView();
  const { data: summary } = useApiQuery(boardEndpoints.getBoardSummary, scope);
  const { canUndo, undoLastEdit } = useRosterEdits();
  const draftCount = summary?.draftCount ?? 0;
  const vacancyCount = summary?.days.reduce((total, day) => total + day.vacancyCount, 0) ?? 0;
  const period =
    span === 'month'
      ? formatMonth(getMonthOfDate(date))
      : `${formatDayOfMonth(scope.fromDate)} – ${formatDayOfMonth(scope.untilDate)}`;
  const publishButton = draftCount > 0 && <PublishButton draftCount={draftCount} />;

  const actions = (
    <Row>
      <IconButton
        icon={Undo2}
        label="Undo"
        color="onMasthead"
        isDisabled={!canUndo}
        onPress={() => void undoLastEdit().catch(showErrorToast)}
      />
      <LinkButton label="Tools" icon={Wrench} variant="masthead" href="/manage/plan-tools" />
      {isWide && (
        <LinkButton
          label="Auto-fill"
          icon={WandSparkles}
          variant="masthead"
          href="/manage/auto-fill"
        />
      )}
      {isWide && publishButton}
    </Row>
  );

  return (
    <ContentWidthContext value="100%">
      <Screen
        title={isWide ? period : 'Plan'}
        subtitle={
          summary
            ? `${isWide ? '' : `${period}: `}${formatCount(vacancyCount, 'vacancy', 'vacancies')}, ${formatCount(draftCount, 'draft')}`
            : 'Plan'
        }
        actions={actions}
      >
        {isWide && <BoardFilters />}
        {isWide ? <Board days={summary?.days} /> : <DayPlan days={summary?.days} />}
        {!isWide && publishButton && <ScreenFooter>{publishButton}</ScreenFooter>}
      </Screen>
    </ContentWidthContext>
  );
}
