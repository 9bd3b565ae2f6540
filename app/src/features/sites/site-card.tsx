import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Site } from '@scheduling/domain/api/sites';

import { DirectionsButton } from './directions-button';
import { MapPreview } from './map-preview';

export function SiteAddress({ site }: { site: Pick<Site, 'name' | 'address'> }) {
  return (
    <Column gap="none">
      <Text variant="heading">{site.name}</Text>
      <Text color="muted">{site.address}</Text>
    </Column>
  );
}

export function SiteCard({ site }: { site: Site }) {
  return (
    <Card>
      <SiteAddress site={site} />
      <MapPreview site={site} />
      <DirectionsButton site={site} />
    </Card>
  );
}
