import { useServices } from '@/data/services';
import { DateRangeFields } from '@/ui/form/date-range-fields';
import { FormBody } from '@/ui/form/form-body';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { renderPrintedTable } from '@/ui/print-table';
import { Screen } from '@/ui/screen/screen';
import { boardEndpoints, type BoardRow } from '@scheduling/domain/api/board';
import { limits } from '@scheduling/domain/api/limits';
import { dateRangeFields, withDateRange } from '@scheduling/domain/api/ranges';
import { anyObject, object } from '@scheduling/domain/api/shape';
import { listItems } from '@scheduling/domain/board/place-items';
import { formatTimeRange } from '@scheduling/domain/shifts/period';
import { formatDate, formatDay } from '@scheduling/domain/time/format';

import { SiteField, type SiteOption } from '../sites/site-options';

import { useBoardView } from './board-view';
import { itemStateBadges } from './item-state';

const printForm = withDateRange(
  object({ site: anyObject<SiteOption>(), ...dateRangeFields }),
  limits.boardDays,
);

function toPrintedRows(row: BoardRow): string[][] {
  return listItems(row).map((item, index, items) => [
    items[index - 1]?.date === item.date ? '' : formatDay(item.date),
    formatTimeRange(item, item.zone),
    item.state === 'vacant' ? '' : item.userName,
    itemStateBadges[item.state].label,
  ]);
}

export function PrintRosterScreen() {
  const { api, sharing } = useServices();
  const { scope, site: shownSite } = useBoardView();
  const form = useShapeForm({
    shape: printForm,
    defaultValues: { site: shownSite, fromDate: scope.fromDate, untilDate: scope.untilDate },
    async onSubmit({ site, fromDate, untilDate }) {
      const { items } = await api.call(boardEndpoints.listBoardRows, {
        by: 'site',
        siteId: site.id,
        fromDate,
        untilDate,
      });
      const subtitle = `Roster for ${formatDate(fromDate)} to ${formatDate(untilDate)}`;
      await sharing.printHtml(
        renderPrintedTable({
          title: site.name,
          subtitle,
          columns: ['Day', 'Time', 'Guard', 'State'],
          rows: items.flatMap(toPrintedRows),
        }),
      );
    },
  });

  return (
    <Screen title="Print a roster">
      <FormBody form={form} submitLabel="Print">
        <SiteField form={form} name="site" label="Site" />
        <DateRangeFields form={form} />
      </FormBody>
    </Screen>
  );
}
