import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';

import { useDeviceTime } from '@/data/device-time';
import { Badge } from '@/ui/badge';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import type { Qualification } from '@scheduling/domain/api/qualifications';
import { describeExpiry } from '@scheduling/domain/credentials/expiry';
import { formatDate } from '@scheduling/domain/time/format';

import { TrafficLightBadge } from '../credentials/traffic-light';

interface QualificationRowProps extends Pick<ListRowProps, 'onPress' | 'children'> {
  qualification: Qualification;
}

export function QualificationRow({ qualification, ...row }: QualificationRowProps) {
  const { today } = useDeviceTime();
  const { name, validUntil, warnDays, withdrawnOn, isRenewed } = qualification;
  if (withdrawnOn) {
    return (
      <ListRow
        {...row}
        title={name}
        subtitle={`Withdrawn from ${formatDate(withdrawnOn)}`}
        trailing={<Badge tone="muted" icon={Ban} label="Withdrawn" />}
      />
    );
  }

  const expiry = { expiresOn: validUntil, warnDays };
  const badge = isRenewed ? (
    <Badge tone="muted" icon={Archive} label="Renewed" />
  ) : (
    <TrafficLightBadge expiry={expiry} />
  );
  return (
    <ListRow {...row} title={name} subtitle={describeExpiry(expiry, today)} trailing={badge} />
  );
}
