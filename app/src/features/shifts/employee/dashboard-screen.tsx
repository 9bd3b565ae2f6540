import Coffee from 'lucide-react-native/icons/coffee';

import { useDeviceTime } from '@/data/device-time';
import { RowGroup, Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import type { Shift } from '@scheduling/domain/api/shifts';
import { findNextShift, selectTodayShifts } from '@scheduling/domain/shifts/schedule';
import { formatDay } from '@scheduling/domain/time/format';

import { CoverageGapNotices } from '../../attention/coverage-gap-notices';
import { SessionExpiryNotice } from '../../auth/session-expiry-notice';
import { ExpiryBanner } from '../../documents/employee/expiry-banner';
import { InboxButton } from '../../notifications/inbox-button';
import { NotificationHint } from '../../notifications/notification-hint';
import { OfferSection, usePendingOffers } from '../../offers/employee/pending-offers';
import { DutyToggle } from '../../profile/duty-status';

import { ShiftCard } from './shift-card';
import { useUpcomingShifts } from './shift-queries';
import { ShiftRow } from './shift-row';

export function DashboardScreen() {
  const { today } = useDeviceTime();
  const offers = usePendingOffers();
  const query = useUpcomingShifts();
  return (
    <Screen
      title="Dashboard"
      subtitle={formatDay(today)}
      actions={<InboxButton />}
      toolbar={<DutyToggle />}
    >
      <QueryBody query={query}>
        {(shifts) => (
          <>
            <OfferSection
              title="Needed now"
              offers={offers.filter(({ kind, shiftId }) => kind === 'call_out' && !shiftId)}
            />
            <SessionExpiryNotice />
            <ExpiryBanner />
            <TodayShifts shifts={shifts} />
            <OfferSection
              title="Offers and swaps"
              offers={offers.filter(({ kind }) => kind !== 'call_out')}
            />
            <CoverageGapNotices />
            <NotificationHint />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function TodayShifts({ shifts }: { shifts: Shift[] }) {
  const { now, zone } = useDeviceTime();
  const todayShifts = selectTodayShifts(shifts, now, zone);
  const laterShifts = shifts.filter((shift) => !todayShifts.includes(shift));
  const nextShift = findNextShift(laterShifts, now);

  return (
    <>
      {todayShifts.length === 0 && <EmptyState icon={Coffee} title="No shifts today" />}
      {todayShifts.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
      {nextShift && (
        <Section title="Next shift">
          <RowGroup>
            <ShiftRow shift={nextShift} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
