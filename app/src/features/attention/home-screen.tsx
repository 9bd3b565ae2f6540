import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';

import { useApiQuery } from '@/data/use-api-query';
import { usePagedQuery } from '@/data/use-paged-query';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { openTab } from '@/ui/navigation/navigate';
import { Notice } from '@/ui/notice';
import { PagedSection, SECTION_PAGE_SIZE } from '@/ui/paged-section';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { attentionEndpoints } from '@scheduling/domain/api/attention';
import { formatCount } from '@scheduling/domain/text/format-count';

import { AbsencesSection } from '../absences/absences-section';
import { SessionExpiryNotice } from '../auth/session-expiry-notice';
import { useCompany } from '../company/use-company';
import { InboxButton } from '../notifications/inbox-button';
import { NotificationHint } from '../notifications/notification-hint';
import { ManagedOfferSection, useManagedOffers } from '../offers/manager/managed-offers';
import { ManagedShiftRow } from '../shifts/manager/managed-shift-row';
import { VacancyRow } from '../vacancies/vacancy-row';

import { describeGap } from './coverage-gap-notices';
import { GettingStarted } from './getting-started';
import { usePendingReviewCount } from './use-pending-review-count';

const firstPage = { limit: SECTION_PAGE_SIZE };

export function HomeScreen() {
  const companyName = useCompany().data?.name;
  const vacancies = usePagedQuery(attentionEndpoints.listUrgentVacancies, firstPage);
  const unconfirmedShifts = usePagedQuery(
    attentionEndpoints.listUrgentUnconfirmedShifts,
    firstPage,
  );
  const gaps = usePagedQuery(attentionEndpoints.listCoverageGaps, firstPage);
  const draftCount = useApiQuery(attentionEndpoints.countUrgentDrafts, {}).data?.count ?? 0;
  const offers = useManagedOffers();
  const reviewCount = usePendingReviewCount();

  return (
    <Screen
      title="Home"
      subtitle={companyName}
      actions={
        <Row gap="xs">
          <InboxButton />
          <LinkButton label="Call-out" icon={Siren} variant="masthead" href="/manage/call-out" />
        </Row>
      }
    >
      <QueryBody query={vacancies}>
        {() => (
          <>
            <SessionExpiryNotice />
            <GettingStarted />
            <AbsencesSection />
            <ManagedOfferSection title="Offers and call-outs" offers={offers.underWay} />
            {draftCount > 0 && (
              <Notice
                tone="critical"
                message={`${formatCount(draftCount, 'draft')} in the next 48 hours. Nobody comes until you publish.`}
                action={{ label: 'Open plan', onPress: () => openTab('/manage/plan') }}
              />
            )}
            <PagedSection
              title="Vacant in the next 48 hours"
              query={vacancies}
              emptyText="No vacancies."
              renderItem={(vacancy) => <VacancyRow vacancy={vacancy} />}
            />
            <PagedSection
              title="No longer covered"
              query={gaps}
              renderItem={(gap) => (
                <LinkRow
                  icon={ShieldAlert}
                  title={gap.userName}
                  subtitle={describeGap(gap)}
                  href={`/manage/employee/${gap.userId}/affected-shifts`}
                />
              )}
            />
            <PagedSection
              title="Not confirmed in the next 48 hours"
              query={unconfirmedShifts}
              emptyText="Everything is confirmed."
              renderItem={(shift) => <ManagedShiftRow shift={shift} />}
            />
            {reviewCount > 0 && (
              <Notice
                tone="accent"
                message={`${formatCount(reviewCount, 'item awaits', 'items await')} your decision.`}
                action={{ label: 'Open review', onPress: () => openTab('/manage/review') }}
              />
            )}
            <NotificationHint />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
