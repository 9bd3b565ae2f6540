import Users from 'lucide-react-native/icons/users';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { Card, RowGroup, Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryList } from '@/ui/screen/query-list';
import { ScreenFooter } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import {
  autoFillEndpoints,
  type AutoFillRun,
  type AutoFillSummary,
} from '@scheduling/domain/api/auto-fill';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';
import { formatCount } from '@scheduling/domain/text/format-count';
import { getWeekDates } from '@scheduling/domain/time/day-number';

import { setBoardView, useBoardView } from '../board/board-view';
import { showNewDrafts } from '../roster/drafting-preview';

import { getTotalHours, HoursBar } from './hours-bar';

export function RunSummary({
  run: { id, fromDate, untilDate, siteIds },
  summary,
}: {
  run: AutoFillRun;
  summary: AutoFillSummary;
}) {
  const query = useApiQuery(autoFillEndpoints.listAutoFillRuns, {});
  const { vacancyCount, filledCount, wishCount, metWishCount } = summary;
  const people = [...summary.people].sort(
    (first, second) =>
      second.addedHours - first.addedHours || getTotalHours(second) - getTotalHours(first),
  );
  const mostHours = Math.max(0, ...people.map(getTotalHours));
  const view = useBoardView();

  /** Publish takes only what the board shows, so the board widens to the whole run. */
  function showRunOnBoard() {
    const isWithinWeek = untilDate <= getWeekDates(fromDate).untilDate;
    const isWithinSite = siteIds?.every((siteId) => siteId === view.site?.id);
    setBoardView({
      date: fromDate,
      span: isWithinWeek ? view.span : 'month',
      site: isWithinSite ? view.site : undefined,
    });
  }

  const header = (
    <>
      <Card>
        <Row gap="xl" wrap>
          <Figure label="Vacancies filled" value={`${filledCount} of ${vacancyCount}`} />
          {wishCount > 0 && <Figure label="Wishes met" value={`${metWishCount} of ${wishCount}`} />}
        </Row>
        {vacancyCount === 0 && (
          <Text color="muted">
            No future post is vacant in this period. A site&apos;s cover is set under Sites.
          </Text>
        )}
      </Card>
      {filledCount < vacancyCount && <UnfilledPosts summary={summary} />}
      <Section title="Hours per person">
        <Text variant="small" color="muted">
          Grey was planned before; blue is added.
        </Text>
      </Section>
    </>
  );

  return (
    <>
      <QueryList
        query={query}
        items={people}
        header={header}
        renderItem={(person) => <HoursBar person={person} fullHours={mostHours} />}
        emptyState={<EmptyState icon={Users} title="No active employees" />}
      />
      <ScreenFooter>
        <Row wrap>
          <ActionButton
            label="Discard"
            endpoint={autoFillEndpoints.discardAutoFill}
            input={{ id }}
          />
          <ActionButton
            label={`Accept ${formatCount(filledCount, 'draft')}`}
            variant="primary"
            fill
            isDisabled={filledCount === 0}
            endpoint={autoFillEndpoints.acceptAutoFill}
            input={{ id }}
            onSuccess={(result) => {
              showRunOnBoard();
              showNewDrafts(result);
            }}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none">
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </Column>
  );
}

function UnfilledPosts({
  summary: { unfilled, vacancyCount, filledCount },
}: {
  summary: AutoFillSummary;
}) {
  const unlistedCount = unfilled.reduce(
    (remaining, { count }) => remaining - count,
    vacancyCount - filledCount,
  );
  return (
    <Section title="Still vacant">
      <RowGroup>
        {unfilled.map(({ siteName, zone, count, reason, ...period }, index) => (
          <ListRow
            key={index}
            title={`${count > 1 ? `${count} × ` : ''}${describeDatedShift(period, siteName, zone)}`}
            subtitle={reason}
          />
        ))}
        {unlistedCount > 0 && <ListRow title={`And ${unlistedCount} more`} />}
      </RowGroup>
    </Section>
  );
}
