import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatCoordinates, parseCoordinates } from '../../src/sites/coordinates';
import { buildGeoUri } from '../../src/sites/directions';
import { listMapTiles } from '../../src/sites/map-tiles';

describe('parseCoordinates', () => {
  it.each([
    '53.5413, 9.9845',
    '53.5413 9.9845',
    '53,5413; 9,9845',
    '53,5413, 9,9845',
    `53°32'28.7"N 9°59'04.2"E`,
    '53.5413° N, 9.9845° E',
    'https://www.google.com/maps/place/Gate/@53.6,10.1,12z/data=!4m2!3d53.5413!4d9.9845',
    'https://www.google.com/maps/@53.5413,9.9845,17z',
    'https://www.google.com/maps/search/?api=1&query=53.5413%2C9.9845',
    'https://maps.apple.com/?q=Gate&ll=53.5413,9.9845',
    'https://www.openstreetmap.org/?mlat=53.5413&mlon=9.9845#map=12/53.6/10.1',
    'https://www.openstreetmap.org/#map=17/53.5413/9.9845',
    'geo:0,0?q=53.5413,9.9845(Gate)',
  ])('reads %s', (input) => {
    expect(parseCoordinates(input)).toEqual({
      lat: expect.closeTo(53.5413, 4),
      lng: expect.closeTo(9.9845, 4),
    });
  });

  it.each(['https://maps.app.goo.gl/abc123', '91, 10', '53,54', 'Harbour Gate', 'geo:0,0?q=Gate'])(
    'finds none in %s',
    (input) => {
      expect(parseCoordinates(input)).toBeUndefined();
    },
  );

  it('inverts formatCoordinates', () => {
    const generateDegrees = (limit) =>
      fc
        .integer({ min: -limit * 1e6, max: limit * 1e6 })
        .filter(Boolean)
        .map((micro) => micro / 1e6);
    fc.assert(
      fc.property(
        fc.record({ lat: generateDegrees(90), lng: generateDegrees(180) }),
        (coordinates) => {
          expect(parseCoordinates(formatCoordinates(coordinates, ', '))).toEqual(coordinates);
        },
      ),
    );
  });
});

it("buildGeoUri keeps a site's name inside the label", () => {
  expect(buildGeoUri({ name: 'Gate (B) & Co', lat: 53.5, lng: -9.9 })).toBe(
    'geo:53.5,-9.9?q=53.5,-9.9(Gate%20%28B%29%20%26%20Co)',
  );
});

it('listMapTiles centres the four tiles that meet at 0, 0', () => {
  expect(listMapTiles({ lat: 0, lng: 0 }, { width: 300, height: 200 }, '{z}/{x}/{y}')).toEqual([
    { url: '16/32767/32767', left: -106, top: -156 },
    { url: '16/32768/32767', left: 150, top: -156 },
    { url: '16/32767/32768', left: -106, top: 100 },
    { url: '16/32768/32768', left: 150, top: 100 },
  ]);
});
