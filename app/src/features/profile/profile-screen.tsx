import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import { useServices } from '@/data/services';
import { Button } from '@/ui/button';
import { Card, RowGroup, Section } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { askConfirmation } from '@/ui/overlay/confirmation';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { Text } from '@/ui/text';

import { PrivacySection } from '../privacy/privacy-section';
import { OwnQualifications } from '../qualifications/own-qualifications';
import { RenewalButtons } from '../qualifications/renewal-buttons';
import { useRolePath } from '../shell/role-path';

import { PersonalFacts } from './personal-fields';
import { useProfile } from './use-profile';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out?',
  message: 'This device will stop getting your notifications until you sign in again.',
  confirmLabel: 'Sign out',
};

export function ProfileScreen() {
  const { session } = useServices();
  const query = useProfile();
  const rolePath = useRolePath();

  async function signOut() {
    if (await askConfirmation(SIGN_OUT_CONFIRMATION)) await session.signOut();
  }

  return (
    <Screen
      title="Profile"
      actions={<Button label="Sign out" icon={LogOut} variant="masthead" onPress={signOut} />}
    >
      <QueryBody query={query}>
        {(profile) => (
          <>
            {profile.role === 'employee' && <GuardIdCard guardId={profile.guardId} />}
            {(profile.role === 'employee' || profile.qualifications.length > 0) && (
              <OwnQualifications qualifications={profile.qualifications} />
            )}
            {profile.role === 'employee' && <RenewalButtons />}
            {profile.role === 'employee' && (
              <Section title="Your schedule">
                <RowGroup>
                  <LinkRow title="Time off" icon={TreePalm} href="/time-off" />
                  <LinkRow title="Wishes" icon={ThumbsUp} href="/wishes" />
                  <LinkRow title="Calendar link" icon={CalendarPlus} href="/calendar-link" />
                </RowGroup>
              </Section>
            )}
            <Section title="Personal details">
              <Card>
                <PersonalFacts details={profile} />
                <LinkButton
                  label="Edit details"
                  icon={Pencil}
                  href={`${rolePath}/account/details`}
                />
              </Card>
            </Section>
            <Section title="Account">
              <RowGroup>
                <ListRow title="Signed in as" subtitle={profile.email} icon={AtSign} />
                <LinkRow
                  title="Change password"
                  icon={KeyRound}
                  href={`${rolePath}/account/password`}
                />
                <LinkRow
                  title="Your devices"
                  icon={MonitorSmartphone}
                  href={`${rolePath}/account/devices`}
                />
              </RowGroup>
            </Section>
            <PrivacySection deletionRequestedAt={profile.deletionRequestedAt} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function GuardIdCard({ guardId }: { guardId: string }) {
  return (
    <Card>
      <Column gap="none">
        <Text variant="overline" color="muted">
          Guard ID
        </Text>
        <Text selectable variant={guardId ? 'title' : 'body'}>
          {guardId || 'Not set'}
        </Text>
        <Text variant="small" color="muted">
          Only your manager can change it.
        </Text>
      </Column>
    </Card>
  );
}
