import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/data/services';
import { usePagedQuery } from '@/data/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { QueryPlaceholder, StaleDataNotice } from '@/ui/screen/query-status';
import { boardEndpoints, type BoardRow, type DayCover } from '@scheduling/domain/api/board';
import { VACANCY_ROW_ID } from '@scheduling/domain/board/place-items';
import { listDates } from '@scheduling/domain/time/day-number';

import { useBoardView } from '../board-view';

import { BoardGrid } from './board-grid';
import { buildShortcuts } from './board-shortcuts';
import { CellHandlersContext } from './cell-handlers';
import { SelectionBar } from './selection-bar';
import { useBoardCursor } from './use-board-cursor';
import { useBoardEdits } from './use-board-edits';

const ROWS_PER_PAGE = { person: 30, site: 8 };

function buildVacancyRow(days: DayCover[] = []): BoardRow {
  const vacancies = days.flatMap(({ firstVacancies }) => firstVacancies);
  return {
    id: VACANCY_ROW_ID,
    name: 'Vacancies',
    active: true,
    zone: null,
    entries: [],
    vacancies,
    timeOff: [],
  };
}

export function Board({ days }: { days: DayCover[] | undefined }) {
  const { ShortcutScope } = useServices();
  const { by, search, scope } = useBoardView();
  const { fromDate, untilDate } = scope;
  const query = usePagedQuery(boardEndpoints.listBoardRows, {
    ...scope,
    by,
    search,
    limit: ROWS_PER_PAGE[by],
  });

  const dates = useMemo(() => listDates({ fromDate, untilDate }), [fromDate, untilDate]);
  const vacancyRow = useMemo(() => buildVacancyRow(days), [days]);
  const storedRows = useMemo(
    () => [...(by === 'person' ? [vacancyRow] : []), ...(query.data ?? [])],
    [by, vacancyRow, query.data],
  );
  const edits = useBoardEdits(storedRows);
  const cursor = useBoardCursor(edits.rows, dates);

  // Stable, or every edit would render every cell again.
  const onPress = useLatestCallback(cursor.pressCell);
  const onDrop = useLatestCallback(edits.dropDraggedItems);
  const cellHandlers = useMemo(() => ({ onPress, onDrop }), [onPress, onDrop]);

  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0 && vacancyRow.vacancies.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Nothing to show"
        message="Add employees and sites, or change the filters."
      />
    );
  }
  return (
    <CellHandlersContext value={cellHandlers}>
      <StaleDataNotice query={query} />
      <ShortcutScope label="Board" shortcuts={buildShortcuts(cursor, edits)}>
        <BoardGrid
          rows={edits.rows}
          dates={dates}
          days={days}
          onPressDay={cursor.openVacancies}
          onEndReached={() =>
            query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })
          }
        />
      </ShortcutScope>
      <SelectionBar edits={edits} onOpen={cursor.openAtCursor} />
    </CellHandlersContext>
  );
}
