import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { OnlineButton } from '@/ui/button';
import { DateField } from '@/ui/form/date-time-fields';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Row } from '@/ui/layout';
import { Dialog } from '@/ui/overlay/dialog';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { type Qualification, qualificationEndpoints } from '@scheduling/domain/api/qualifications';

import { useCompanyToday } from '../company/use-company';
import { useUserName } from '../users/use-user-name';

import { QualificationForm } from './qualification-form';

export function NewQualificationScreen() {
  const today = useCompanyToday();
  const {
    id,
    name = '',
    grantedOn = today,
    validUntil = null,
  } = useLocalSearchParams<{
    id: string;
    name?: string;
    grantedOn?: string;
    validUntil?: string;
  }>();
  const addQualification = useSaveAndClose(
    qualificationEndpoints.addQualification,
    'Qualification recorded',
  );
  const userName = useUserName(id);
  return (
    <Screen title={name ? 'Record a renewal' : 'Add qualification'} subtitle={userName}>
      <QualificationForm
        defaultValues={{ name, grantedOn, validUntil }}
        submitLabel="Record"
        onSubmit={(input) => addQualification({ id, ...input })}
      />
    </Screen>
  );
}

export function QualificationScreen() {
  const { id, qualificationId } = useLocalSearchParams<{ id: string; qualificationId: string }>();
  const query = useApiQuery(qualificationEndpoints.listQualifications, { id });
  const qualification = query.data?.find((candidate) => candidate.id === qualificationId);
  const userName = useUserName(id);
  return (
    <Screen title="Qualification" subtitle={userName}>
      <WhenLoaded query={query}>
        {() => qualification && <EditQualificationForm qualification={qualification} />}
      </WhenLoaded>
    </Screen>
  );
}

function EditQualificationForm({ qualification }: { qualification: Qualification }) {
  const { id, userId, name, grantedOn, validUntil, warnDays } = qualification;
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const updateQualification = useSaveAndClose(
    qualificationEndpoints.updateQualification,
    'Qualification saved',
  );
  const renewalHref = `/manage/employee/${userId}/qualification/new?name=${encodeURIComponent(name)}`;

  return (
    <QualificationForm
      defaultValues={{ name, grantedOn, validUntil, warnDays }}
      submitLabel="Save correction"
      onSubmit={(input) => updateQualification({ id, ...input })}
    >
      <Row wrap>
        <OnlineButton
          label="Record a renewal"
          icon={RefreshCw}
          fill
          onPress={() => router.replace(renewalHref)}
        />
        <OnlineButton
          label="Withdraw"
          variant="danger"
          fill
          onPress={() => setIsWithdrawing(true)}
        />
      </Row>
      {isWithdrawing && (
        <WithdrawDialog qualification={qualification} onClose={() => setIsWithdrawing(false)} />
      )}
    </QualificationForm>
  );
}

function WithdrawDialog({
  qualification,
  onClose,
}: {
  qualification: Qualification;
  onClose: () => void;
}) {
  const today = useCompanyToday();
  const withdraw = useSaveAndClose(
    qualificationEndpoints.withdrawQualification,
    'Qualification withdrawn',
  );
  const form = useShapeForm({
    shape: qualificationEndpoints.withdrawQualification.input,
    defaultValues: { withdrawnOn: qualification.withdrawnOn ?? today },
    onSubmit: (input) => withdraw({ id: qualification.id, ...input }),
  });
  return (
    <Dialog title={`Withdraw ${qualification.name}?`} onClose={onClose}>
      <DateField
        form={form}
        name="withdrawnOn"
        label="No longer counts from"
        hint="It stays on record for the days before."
      />
      <SubmitButton form={form} label="Withdraw qualification" variant="danger" />
    </Dialog>
  );
}
