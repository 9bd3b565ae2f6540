import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Column } from '../layout';
import { RADIUS, spacing, useColors } from '../theme';

import { useContentStyle } from './content-width';
import {
  QueryPlaceholder,
  type QueryState,
  Spinner,
  StaleDataNotice,
  useRefreshControl,
} from './query-status';

interface ListQuery extends QueryState {
  hasNextPage?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

interface QueryListProps<Item> {
  query: ListQuery;
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactNode;
  emptyState: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list with the loading, empty, error and offline states of `query`. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
  footer,
}: QueryListProps<Item>) {
  const colors = useColors();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl();
  const rowColors = { backgroundColor: colors.surface, borderColor: colors.border };
  const lastIndex = (items?.length ?? 0) - 1;

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            rowColors,
            index === 0 && styles.firstRow,
            index === lastIndex && styles.lastRow,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        // The empty view turns the last gap into space above the first row.
        <Column>
          <StaleDataNotice query={query} />
          {header}
          <View />
        </Column>
      }
      ListEmptyComponent={items ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        query.hasNextPage ? <Spinner /> : <Column style={styles.footer}>{footer}</Column>
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  footer: { paddingVertical: spacing.lg },
});
