import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';

import { useServerConfig } from '@/data/use-server-config';
import { Text } from '@/ui/text';
import { RADIUS, spacing, useColors } from '@/ui/theme';
import type { Site } from '@scheduling/domain/api/sites';
import { listMapTiles, TILE_SIZE } from '@scheduling/domain/sites/map-tiles';

const MAP_HEIGHT = 180;
const PIN_SIZE = 40;

// OpenStreetMap's tile servers block the default agents of HTTP libraries.
const TILE_HEADERS = { 'User-Agent': 'StaffShifts/1.0' };

/** A static map around the site. It removes itself when a tile cannot be loaded. */
export function MapPreview({ site }: { site: Site }) {
  const colors = useColors();
  const config = useServerConfig();
  const [width, setWidth] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  if (!config || hasFailed) return null;
  const tiles =
    width > 0 ? listMapTiles(site, { width, height: MAP_HEIGHT }, config.mapTileUrl) : [];

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.mutedTint }]}
    >
      <View accessible role="img" aria-label={`Map of ${site.name}`} style={styles.map}>
        {tiles.map(({ url, left, top }) => (
          <Image
            key={url}
            source={{ uri: url, headers: TILE_HEADERS }}
            onError={() => setHasFailed(true)}
            style={[styles.tile, { left, top }]}
          />
        ))}
        <View style={styles.pin}>
          <MapPin
            size={PIN_SIZE}
            color={colors.onMasthead}
            fill={colors.masthead}
            strokeWidth={1.5}
          />
        </View>
      </View>
      <Text
        role="link"
        variant="caption"
        onPress={() => void Linking.openURL('https://www.openstreetmap.org/copyright')}
        style={[styles.attribution, { backgroundColor: colors.surface }]}
      >
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS, overflow: 'hidden' },
  map: { height: MAP_HEIGHT, alignItems: 'center' },
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE },
  // The pin's tip, not its middle, marks the site.
  pin: { marginTop: MAP_HEIGHT / 2 - PIN_SIZE },
  attribution: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: spacing.xs },
});
