import type { Coordinates } from './coordinates';

export const TILE_SIZE = 256;

const ZOOM = 16;
const TILES_PER_AXIS = 2 ** ZOOM;
const MAX_MERCATOR_LATITUDE = 85;

interface Viewport {
  width: number;
  height: number;
}

export interface PlacedTile {
  url: string;
  left: number;
  top: number;
}

/** Web Mercator, in pixels from the north-west corner of the world. */
function projectToPixels({ lat, lng }: Coordinates) {
  const latitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  const worldSize = TILES_PER_AXIS * TILE_SIZE;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI)) * worldSize,
  };
}

/** The tiles that cover a viewport centred on `center`, and no others. */
export function listMapTiles(
  center: Coordinates,
  { width, height }: Viewport,
  urlTemplate: string,
): PlacedTile[] {
  const { x, y } = projectToPixels(center);
  const viewLeft = Math.round(x - width / 2);
  const viewTop = Math.round(y - height / 2);

  const tiles = [];
  for (let row = Math.floor(viewTop / TILE_SIZE); row * TILE_SIZE < viewTop + height; row++) {
    for (
      let column = Math.floor(viewLeft / TILE_SIZE);
      column * TILE_SIZE < viewLeft + width;
      column++
    ) {
      const url = urlTemplate
        .replace('{z}', String(ZOOM))
        .replace('{x}', String((column + TILES_PER_AXIS) % TILES_PER_AXIS))
        .replace('{y}', String(row));
      tiles.push({ url, left: column * TILE_SIZE - viewLeft, top: row * TILE_SIZE - viewTop });
    }
  }
  return tiles;
}
