import { CallButton } from '@/ui/call-button';
import { Card } from '@/ui/card';
import { Fact } from '@/ui/fact';
import { Column, Row } from '@/ui/layout';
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
      {site.instructions ? <Fact label="Standing instructions" value={site.instructions} /> : null}
      {site.requiredQualifications.length > 0 && (
        <Fact label="Requires" value={site.requiredQualifications.join(', ')} />
      )}
      {site.phone ? (
        <Row justify="space-between" wrap>
          <Fact label="Site phone" value={site.phone} />
          <CallButton name={site.name} phone={site.phone} />
        </Row>
      ) : null}
    </Card>
  );
}
