import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';

import { ActionButton } from '@/ui/action-button';
import { Row } from '@/ui/layout';
import { absenceEndpoints } from '@scheduling/domain/api/absences';
import { offerEndpoints } from '@scheduling/domain/api/offers';
import { formatCount } from '@scheduling/domain/text/format-count';

import { useAbsence } from '../../absences/absence-notice';
import type { OpenPost } from '../../vacancies/assign-button';

/** Offers a post to the ticked candidates, or to all who are eligible when nobody is ticked. */
export function OfferButton({ post, chosenIds }: { post: OpenPost; chosenIds: string[] }) {
  const hasReportedAbsence = useAbsence(post.id) !== undefined;
  const userIds = chosenIds.length > 0 ? chosenIds : undefined;
  const audience = userIds ? formatCount(userIds.length, 'guard') : 'all eligible';
  const button = {
    label: `Offer to ${audience}`,
    icon: Send,
    variant: 'primary',
    fill: true,
  } as const;

  if (!('version' in post)) {
    return (
      <ActionButton
        {...button}
        endpoint={offerEndpoints.offerVacancy}
        input={{ id: post.id, userIds }}
        onSuccess={({ id }) => router.replace(`/manage/offer/${id}`)}
      />
    );
  }

  const { id, version, user } = post;
  const showResult = ({ offerId, vacancyId }: { offerId: string | null; vacancyId: string }) =>
    router.replace(offerId ? `/manage/offer/${offerId}` : `/manage/vacancy/${vacancyId}`);
  const confirmation = {
    title: `Release ${user.fullName}?`,
    message:
      'They are taken off what is left of the shift, and the post is vacant until somebody takes it.',
  };
  return (
    <Row wrap>
      <ActionButton
        label="Release"
        fill
        endpoint={absenceEndpoints.releaseShift}
        input={{ id, version }}
        confirmation={confirmation}
        onSuccess={showResult}
      />
      <ActionButton
        {...button}
        label={`Release and offer to ${userIds?.length ?? 'all'}`}
        icon={undefined}
        endpoint={absenceEndpoints.releaseShift}
        input={{ id, version, offer: true, userIds, requiresAbsence: hasReportedAbsence }}
        confirmation={hasReportedAbsence ? undefined : confirmation}
        onSuccess={showResult}
      />
    </Row>
  );
}
