import { createSessionScopedStore } from '@/data/session-scoped-store';
import type { RosterScope } from '@scheduling/domain/api/roster';
import type { CalendarDate } from '@scheduling/domain/time/calendar';
import { getMonthDates, getWeekDates } from '@scheduling/domain/time/day-number';

import { useCompanyToday } from '../company/use-company';
import type { SiteOption } from '../sites/site-options';

interface BoardView {
  by: 'person' | 'site';
  span: 'week' | 'month';
  /** Any day of the shown period. Undefined follows today. */
  date?: CalendarDate;
  site?: SiteOption;
  search: string;
}

const useViewStore = createSessionScopedStore<BoardView>({
  by: 'person',
  span: 'week',
  search: '',
});

export function setBoardView(changes: Partial<BoardView>): void {
  useViewStore.setState(changes);
}

/** What the plan shows. The tools beside it start from the same period and site. */
export function useBoardView() {
  const today = useCompanyToday();
  const { date = today, ...view } = useViewStore();
  const scope: RosterScope = {
    ...(view.span === 'week' ? getWeekDates(date) : getMonthDates(date)),
    siteId: view.site?.id,
  };
  return { ...view, date, scope };
}
