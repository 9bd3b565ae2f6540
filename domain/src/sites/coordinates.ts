export interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`[+-]?\d{1,3}(?:\.\d+)?`;
const COMMA_DECIMAL = String.raw`[+-]?\d{1,3},\d+`;

/** In order of trust: a link's marked place comes before the centre of its viewport. */
const DECIMAL_PATTERNS = [
  String.raw`^\(?(${DECIMAL})\s*[,;\s]\s*(${DECIMAL})\)?$`,
  String.raw`^(${COMMA_DECIMAL})(?:\s*;\s*|,?\s+)(${COMMA_DECIMAL})$`,
  String.raw`^.*!3d(${DECIMAL})!4d(${DECIMAL})`,
  String.raw`[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?(${DECIMAL}),[+ ]?(${DECIMAL})`,
  String.raw`(?:[?&]ll=|^geo:|/search/|/place/|@)(${DECIMAL}),[+ ]?(${DECIMAL})`,
  String.raw`#map=[\d.]+/(${DECIMAL})/(${DECIMAL})`,
].map((source) => new RegExp(source));

const ANGLE = String.raw`([\d.]+)\s*°?\s*(?:([\d.]+)['′’]\s*)?(?:([\d.]+)["″”]\s*)?`;
const COMPASS_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[,\s]+${ANGLE}([EW])$`, 'i');

function parseDecimalPair(text: string): number[] | undefined {
  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match?.slice(1).map((decimal) => Number(decimal.replace(',', '.')));
}

/** 53°32'28.7"N 9°59'04.2"E */
function parseCompassPair(text: string): number[] | undefined {
  const match = COMPASS_PATTERN.exec(text);
  if (!match) return undefined;
  return [match.slice(1, 5), match.slice(5)].map(
    ([degrees, minutes = 0, seconds = 0, direction = '']) => {
      const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
      return /[SW]/i.test(direction) ? -angle : angle;
    },
  );
}

/** Reads typed coordinates, or a link from Google Maps, Apple Maps or OpenStreetMap. */
export function parseCoordinates(input: string): Coordinates | undefined {
  const text = input.trim().replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/−/g, '-');
  // "53,54" is one number with a decimal comma, not a pair.
  if (new RegExp(`^${COMMA_DECIMAL}$`).test(text)) return undefined;
  const [lat = NaN, lng = NaN] = parseDecimalPair(text) ?? parseCompassPair(text) ?? [];
  // Links that hold only a search term use 0,0 as a placeholder.
  const isPlace = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isPlace ? { lat, lng } : undefined;
}

/** "53.5413,9.9845", never in exponent notation. */
export function formatCoordinates({ lat, lng }: Coordinates, separator = ','): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(separator);
}
