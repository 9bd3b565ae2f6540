import { useDeviceTime } from '@/data/device-time';
import { ActionButton } from '@/ui/action-button';
import { Section } from '@/ui/card';
import { DownloadButton } from '@/ui/download-button';
import { Notice } from '@/ui/notice';
import { privacyEndpoints } from '@scheduling/domain/api/privacy';
import { getCalendarDate, type Instant } from '@scheduling/domain/time/calendar';
import { formatDate } from '@scheduling/domain/time/format';

export function PrivacySection({ deletionRequestedAt }: { deletionRequestedAt: Instant | null }) {
  const { zone } = useDeviceTime();
  return (
    <Section title="Your data">
      <DownloadButton
        label="Download my data"
        endpoint={privacyEndpoints.exportOwnData}
        input={{}}
        fileName="my-data.zip"
      />
      {deletionRequestedAt ? (
        <Notice
          tone="accent"
          message={`Deletion requested on ${formatDate(getCalendarDate(deletionRequestedAt, zone))}. Your company will follow up with you.`}
        />
      ) : (
        <ActionButton
          label="Request data deletion"
          variant="danger"
          endpoint={privacyEndpoints.requestDeletion}
          input={{}}
          confirmation={{
            title: 'Request deletion of your data?',
            message:
              'Your company is asked to delete your account, personal details and documents.',
          }}
        />
      )}
    </Section>
  );
}
