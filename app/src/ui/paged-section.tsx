import { Fragment, type ReactNode } from 'react';

import { Button } from './button';
import { RowGroup, Section } from './card';
import { ListRow } from './list-row';

export const SECTION_PAGE_SIZE = 5;

interface PagedSectionProps<Item> {
  title: string;
  query: { data: Item[] | undefined; hasNextPage?: boolean; fetchNextPage?: () => unknown };
  renderItem: (item: Item) => ReactNode;
  /** Without it, an empty section is hidden. */
  emptyText?: string;
}

/** A list that shares its screen with others, and so grows only on request. */
export function PagedSection<Item extends { id: string }>({
  title,
  query,
  renderItem,
  emptyText,
}: PagedSectionProps<Item>) {
  const { data: items, hasNextPage, fetchNextPage } = query;
  if (!items || (items.length === 0 && !emptyText)) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {items.map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
        {items.length === 0 && <ListRow title={null} subtitle={emptyText} />}
        {hasNextPage && (
          <Button label="Show more" variant="plain" onPress={() => fetchNextPage?.()} />
        )}
      </RowGroup>
    </Section>
  );
}
