import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { useIsOnline } from '@/data/connection-store';
import { useDeviceTime } from '@/data/device-time';
import { describeError, hasErrorCode } from '@/data/request-error';
import { useServices } from '@/data/services';
import { formatTimestamp } from '@scheduling/domain/time/format';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { Notice } from '../notice';
import { spacing, useColors } from '../theme';

/** The part of a TanStack query that a screen needs in order to show its state. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
}

/** A 404 means that the record is gone, so what was loaded earlier must not stay on screen. */
export function getCurrentData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}

function useReload() {
  const { queryClient } = useServices();
  const [isReloading, setIsReloading] = useState(false);

  async function reload() {
    setIsReloading(true);
    await queryClient.invalidateQueries();
    setIsReloading(false);
  }
  return { isReloading, reload };
}

export function useRefreshControl() {
  const { isReloading, reload } = useReload();
  const { accent, surface } = useColors();
  return (
    <RefreshControl
      refreshing={isReloading}
      onRefresh={() => void reload()}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}

export function Spinner() {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

/** The loading or error state of a query without data. */
export function QueryPlaceholder({ query }: { query: QueryState }) {
  const isOnline = useIsOnline();
  const { isReloading, reload } = useReload();

  if (hasErrorCode(query.error, 'not_found')) {
    return <EmptyState icon={SearchX} title="No longer available" message={query.error.message} />;
  }
  if (isOnline && !query.error) return <Spinner />;
  return (
    <EmptyState
      icon={CloudOff}
      title={isOnline ? 'Could not load' : 'Offline'}
      message={
        isOnline ? describeError(query.error) : 'This has not been loaded on this device yet.'
      }
    >
      <Button label="Retry" isPending={isReloading} onPress={reload} />
    </EmptyState>
  );
}

/** Says how old the data on screen is, once it can no longer be refreshed. */
export function StaleDataNotice({ query }: { query: QueryState }) {
  const isOnline = useIsOnline();
  const { now, zone } = useDeviceTime();
  const { isReloading, reload } = useReload();
  if (getCurrentData(query) === undefined || (isOnline && !query.error)) return null;

  const updatedAt = formatTimestamp(new Date(query.dataUpdatedAt).toISOString(), now, zone);
  return (
    <Notice
      tone="muted"
      icon={CloudOff}
      message={`${isOnline ? 'Could not refresh' : 'Offline'}, last updated ${updatedAt}`}
      action={{ label: isReloading ? 'Retrying…' : 'Retry', onPress: reload }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 2 * spacing.xl } });
