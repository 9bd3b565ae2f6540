import type { Site } from '../api/sites';

import { formatCoordinates } from './coordinates';

type Destination = Pick<Site, 'name' | 'lat' | 'lng'>;

export function buildGeoUri(site: Destination): string {
  const coordinates = formatCoordinates(site);
  // A parenthesis in the name would end the label, and encodeURIComponent leaves those alone.
  const label = encodeURIComponent(site.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

export function buildAppleMapsUrl(site: Destination): string {
  return `https://maps.apple.com/?daddr=${formatCoordinates(site)}`;
}

export function buildGoogleMapsUrl(site: Destination): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${formatCoordinates(site)}`;
}
