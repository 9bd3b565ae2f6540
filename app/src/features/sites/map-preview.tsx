import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';

import { useServerConfig } from '@/data/use-server-config';
import { Text } from '@/ui/text';
import { RADIUS, spacing, useColors } from '@/ui/theme';
import type { Site } from '@scheduling/domain/api/sites';
import { formatCoordinates } from '@scheduling/domain/sites/coordinates';
import { listMapTiles, TILE_SIZE } from '@scheduling/domain/sites/map-tiles';

const MAP_HEIGHT = 160;
const PIN_SIZE = 40;

// OpenStreetMap's tile servers block the default agents of HTTP libraries.
const TILE_HEADERS = { 'User-Agent': 'StaffShifts/1.0' };

/**
 * A static map around the site. It keeps its height while loading and after a failure, so that the
 * buttons under it never move during a tap.
 */
export function MapPreview({ site }: { site: Site }) {
  const colors = useColors();
  const tileUrl = useServerConfig()?.mapTileUrl;
  const [width, setWidth] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const showsTiles = tileUrl !== undefined && width > 0 && !hasFailed;

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.mutedTint }]}
    >
      {showsTiles && (
        <View
          accessible
          role="img"
          aria-label={`Map of ${site.name}`}
          style={StyleSheet.absoluteFill}
        >
          {listMapTiles(site, { width, height: MAP_HEIGHT }, tileUrl).map(({ url, left, top }) => (
            <Image
              key={url}
              source={{ uri: url, headers: TILE_HEADERS }}
              onError={() => setHasFailed(true)}
              style={[styles.tile, { left, top }]}
            />
          ))}
        </View>
      )}
      <View aria-hidden style={styles.pin}>
        <MapPin
          size={PIN_SIZE}
          color={colors.onMasthead}
          fill={colors.masthead}
          strokeWidth={1.5}
        />
      </View>
      {showsTiles && <Attribution />}
      {hasFailed && (
        <>
          <Text variant="label">{formatCoordinates(site, ', ')}</Text>
          <Text variant="small" color="muted" isCentered>
            The map could not be loaded
          </Text>
        </>
      )}
    </View>
  );
}

function Attribution() {
  const colors = useColors();
  return (
    <Text
      role="link"
      variant="caption"
      onPress={() => void Linking.openURL('https://www.openstreetmap.org/copyright')}
      style={[styles.attribution, { backgroundColor: colors.surface }]}
    >
      © OpenStreetMap contributors
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: MAP_HEIGHT, alignItems: 'center', borderRadius: RADIUS, overflow: 'hidden' },
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE },
  // The pin's tip, not its middle, marks the site.
  pin: { marginTop: MAP_HEIGHT / 2 - PIN_SIZE, marginBottom: spacing.xs },
  attribution: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: spacing.xs },
});
