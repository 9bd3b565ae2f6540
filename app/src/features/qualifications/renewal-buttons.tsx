import Upload from 'lucide-react-native/icons/upload';

import { useDeviceTime } from '@/data/device-time';
import { LinkButton } from '@/ui/navigation/link-button';
import { isDueForRenewal } from '@scheduling/domain/qualifications/renewal';

import { useProfile } from '../profile/use-profile';

/** One button for each of the guard's expiring or expired qualifications. */
export function RenewalButtons() {
  const { today } = useDeviceTime();
  const qualifications = useProfile().data?.qualifications ?? [];
  return qualifications
    .filter((qualification) => isDueForRenewal(qualification, today))
    .map(({ id, name }) => (
      <LinkButton
        key={id}
        label={`Upload renewed ${name}`}
        icon={Upload}
        href={{ pathname: '/document/new', params: { title: name } }}
      />
    ));
}
