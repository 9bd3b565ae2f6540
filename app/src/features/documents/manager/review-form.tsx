import { router } from 'expo-router';
import { useState } from 'react';

import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { useApiQuery } from '@/data/use-api-query';
import { usePagedQuery } from '@/data/use-paged-query';
import { OnlineButton } from '@/ui/button';
import { DateField } from '@/ui/form/date-time-fields';
import { ReasonDialog } from '@/ui/form/reason-dialog';
import { SubmitButton } from '@/ui/form/submit-button';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { goBack } from '@/ui/navigation/navigate';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/overlay/toast';
import { QueryPlaceholder } from '@/ui/screen/query-status';
import { documentEndpoints, type ManagedDocument } from '@scheduling/domain/api/documents';
import { type Qualification, qualificationEndpoints } from '@scheduling/domain/api/qualifications';
import { describeExpiry } from '@scheduling/domain/credentials/expiry';
import { isDueForRenewal, isRenewalOf } from '@scheduling/domain/qualifications/renewal';

import { QualificationNameField } from '../../qualifications/qualification-name-field';

export function ReviewForm({ document }: { document: ManagedDocument }) {
  const { today } = useDeviceTime();
  const query = useApiQuery(qualificationEndpoints.listQualifications, { id: document.userId });
  if (!query.data) return <QueryPlaceholder query={query} />;
  const dueQualifications = query.data.filter((held) => isDueForRenewal(held, today));
  return <ReviewFields document={document} dueQualifications={dueQualifications} />;
}

interface ReviewFieldsProps {
  document: ManagedDocument;
  dueQualifications: Qualification[];
}

function ReviewFields({ document, dueQualifications }: ReviewFieldsProps) {
  const { id, issuedOn, expiresOn } = document;
  const [isRejecting, setIsRejecting] = useState(false);
  const { data: queue } = usePagedQuery(documentEndpoints.listManagedDocuments, {
    review: 'pending',
  });

  const review = useApiMutation(documentEndpoints.reviewDocument, {
    onSuccess(reviewed) {
      showToast(`${reviewed.title} ${reviewed.review}`);
      const nextDocument = queue?.find((pending) => pending.id !== id);
      if (nextDocument) router.replace(`/manage/document/${nextDocument.id}`);
      else goBack();
    },
  });
  const qualificationName = dueQualifications.find((due) => isRenewalOf(document, due))?.name ?? '';
  const form = useShapeForm({
    shape: documentEndpoints.reviewDocument.input,
    defaultValues: { review: 'approved', issuedOn, expiresOn, qualificationName },
    onSubmit: (input) => review.mutateAsync({ id, ...input }),
  });

  return (
    <>
      {document.replacesId && <ReplacementNotice replacedId={document.replacesId} />}
      <DateField form={form} name="issuedOn" label="Issue date" isOptional />
      <DateField form={form} name="expiresOn" label="Expiry date" isOptional />
      {document.type === 'certificate' && (
        <>
          {dueQualifications.map((due) => (
            <DueNotice key={due.id} qualification={due} />
          ))}
          <QualificationNameField
            form={form}
            name="qualificationName"
            label="Record as qualification"
            hint="Optional. It takes the dates above."
          />
        </>
      )}
      <SubmitButton form={form} label="Approve" />
      <OnlineButton label="Reject" variant="danger" onPress={() => setIsRejecting(true)} />
      {isRejecting && (
        <ReasonDialog
          title="Reject this document?"
          hint={`${document.userName} is told this reason.`}
          submitLabel="Reject document"
          onSubmit={(rejectReason) => review.mutateAsync({ id, review: 'rejected', rejectReason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

function DueNotice({
  qualification: { name, validUntil, warnDays },
}: {
  qualification: Qualification;
}) {
  const expiry = describeExpiry({ expiresOn: validUntil, warnDays }, useDeviceTime().today);
  return (
    <Notice
      tone="caution"
      message={`${name}: ${expiry}. It is renewed only if it is named below.`}
    />
  );
}

/** The guard chooses what a renewal replaces, so the manager must see it before approving. */
function ReplacementNotice({ replacedId }: { replacedId: string }) {
  const { data: replaced } = useApiQuery(documentEndpoints.getManagedDocument, { id: replacedId });
  const title = replaced?.title ?? 'an earlier document';
  return (
    <Notice
      tone="accent"
      message={`This replaces ${title}, which stops warning once you approve.`}
    />
  );
}
