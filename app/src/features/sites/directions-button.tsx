import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';

import { useServices } from '@/data/services';
import { Button } from '@/ui/button';
import { CopyButton } from '@/ui/copy-button';
import { Fact } from '@/ui/fact';
import { Dialog } from '@/ui/overlay/dialog';
import type { Site } from '@scheduling/domain/api/sites';

export function DirectionsButton({ site, fill }: { site: Site; fill?: boolean }) {
  const { openDirections } = useServices();
  const [isAddressShown, setIsAddressShown] = useState(false);

  return (
    <>
      <Button
        label="Directions"
        accessibilityLabel={`Directions to ${site.name}`}
        icon={Navigation}
        fill={fill}
        onPress={() => openDirections(site).catch(() => setIsAddressShown(true))}
      />
      {isAddressShown && (
        <Dialog title="No map app opened" onClose={() => setIsAddressShown(false)}>
          <Fact label={site.name} value={site.address} />
          <CopyButton label="Copy address" text={site.address} />
        </Dialog>
      )}
    </>
  );
}
