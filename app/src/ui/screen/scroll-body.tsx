import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '../theme';

import { useContentStyle } from './content-width';
import {
  getCurrentData,
  QueryPlaceholder,
  type QueryState,
  StaleDataNotice,
  useRefreshControl,
} from './query-status';

export function ScrollBody(props: ScrollViewProps) {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
      {...props}
    />
  );
}

interface QueryBodyProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A screen's body with the loading, error and offline states of `query`, and pull to refresh. */
export function QueryBody<Data>({ query, children }: QueryBodyProps<Data>) {
  const refreshControl = useRefreshControl();
  const data = getCurrentData(query);
  return (
    <ScrollBody refreshControl={refreshControl}>
      <StaleDataNotice query={query} />
      {data === undefined ? <QueryPlaceholder query={query} /> : children(data)}
    </ScrollBody>
  );
}

/** Renders `children` once `query` has data, for a form that starts from a stored record. */
export function WhenLoaded<Data>({ query, children }: QueryBodyProps<Data>) {
  const data = getCurrentData(query);
  return data === undefined ? <QueryPlaceholder query={query} /> : children(data);
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.lg, gap: spacing.lg } });
