import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Hand from 'lucide-react-native/icons/hand';
import Siren from 'lucide-react-native/icons/siren';

import { Badge, type BadgeProps } from '@/ui/badge';
import type { ManagedOffer, OwnOffer } from '@scheduling/domain/api/offers';

import { ShiftSummary } from '../shifts/shift-summary';
import { SiteAddress } from '../sites/site-card';

export const offerKindBadges: Record<OwnOffer['kind'], BadgeProps> = {
  vacancy: { tone: 'accent', icon: Hand, label: 'Offer' },
  call_out: { tone: 'critical', icon: Siren, label: 'Call-out' },
  handover: { tone: 'accent', icon: ArrowRight, label: 'Hand-over' },
  swap: { tone: 'accent', icon: ArrowLeftRight, label: 'Swap' },
};

interface OfferSummaryProps {
  offer: OwnOffer | ManagedOffer;
  zone: string;
  zoneLabel?: string;
}

export function OfferSummary({ offer, zone, zoneLabel }: OfferSummaryProps) {
  const { kind, startAt, endAt, note, returnShift } = offer;
  return (
    <>
      <ShiftSummary
        shift={{ startAt, endAt, notes: note }}
        zone={zone}
        zoneLabel={zoneLabel}
        badge={<Badge {...offerKindBadges[kind]} />}
      >
        <SiteAddress site={{ name: offer.siteName, address: offer.siteAddress }} />
      </ShiftSummary>
      {returnShift && (
        <ShiftSummary
          shift={returnShift}
          zone={zone}
          zoneLabel={zoneLabel}
          badge={<Badge {...offerKindBadges.swap} label="In return" />}
        >
          <SiteAddress site={{ name: returnShift.siteName, address: returnShift.siteAddress }} />
        </ShiftSummary>
      )}
    </>
  );
}
