import MapPin from 'lucide-react-native/icons/map-pin';

import { usePagedQuery } from '@/data/use-paged-query';
import { Badge } from '@/ui/badge';
import { DayStepper } from '@/ui/day-stepper';
import { EmptyState } from '@/ui/empty-state';
import { FieldRow } from '@/ui/form/field-row';
import { ListRow } from '@/ui/list-row';
import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { QueryList } from '@/ui/screen/query-list';
import { Text } from '@/ui/text';
import { boardEndpoints, type BoardRow, type DayCover } from '@scheduling/domain/api/board';
import { listItems } from '@scheduling/domain/board/place-items';
import { formatCount } from '@scheduling/domain/text/format-count';

import { TimeRange } from '../shifts/time-range';

import { SiteFilter, SpanChoice } from './board-filters';
import { setBoardView, useBoardView } from './board-view';
import { getItemHref, itemStateBadges } from './item-state';

/** The board on a phone: one day, site by site. */
export function DayPlan({ days }: { days: DayCover[] | undefined }) {
  const { date, site } = useBoardView();
  const cover = days?.find((day) => day.date === date);
  const query = usePagedQuery(boardEndpoints.listBoardRows, {
    by: 'site',
    fromDate: date,
    untilDate: date,
    siteId: site?.id,
  });
  return (
    <QueryList
      query={query}
      items={query.data}
      header={
        <>
          <FieldRow minFieldWidth={160}>
            <SpanChoice />
            <SiteFilter />
          </FieldRow>
          <DayStepper date={date} onChange={(chosenDate) => setBoardView({ date: chosenDate })} />
          {cover && cover.neededCount > 0 && (
            <Text variant="label" color={cover.vacancyCount > 0 ? 'critical' : 'muted'}>
              {cover.filledCount} of {cover.neededCount} filled
            </Text>
          )}
        </>
      }
      renderItem={(row) => <SiteDay row={row} />}
      emptyState={
        <EmptyState icon={MapPin} title="No sites yet">
          <LinkButton label="Add your first site" href="/manage/site/new" />
        </EmptyState>
      }
    />
  );
}

function SiteDay({ row }: { row: BoardRow }) {
  const items = listItems(row);
  return (
    <>
      <ListRow
        icon={MapPin}
        title={
          <Text role="heading" aria-level={2} variant="overline">
            {row.name}
          </Text>
        }
        subtitle={
          items.length > 0
            ? formatCount(row.vacancies.length, 'vacancy', 'vacancies')
            : 'Nothing planned'
        }
      />
      {items.map((item) => (
        <LinkRow
          key={item.id}
          href={getItemHref(item)}
          title={<TimeRange shift={item} zone={item.zone} />}
          subtitle={item.state === 'vacant' ? undefined : item.userName}
          trailing={<Badge {...itemStateBadges[item.state]} />}
        >
          {item.state !== 'vacant' &&
            item.objections.map(({ message, isBlocking }) => (
              <Text key={message} variant="small" color={isBlocking ? 'critical' : 'caution'}>
                {message}
              </Text>
            ))}
        </LinkRow>
      ))}
    </>
  );
}
