import { useState } from 'react';

import { useUserId } from '@/data/session-store';
import { ActionButton } from '@/ui/action-button';
import { Section } from '@/ui/card';
import { Dialog } from '@/ui/overlay/dialog';
import { type IssuedPassword, type ManagedUser, userEndpoints } from '@scheduling/domain/api/users';

import { TemporaryPassword } from './temporary-password';

export function AccountActions({ user }: { user: ManagedUser }) {
  const { id, fullName } = user;
  const [issuedPassword, setIssuedPassword] = useState<IssuedPassword>();
  // A reset would end the manager's own session before they could read the new password.
  if (id === useUserId()) return null;

  return (
    <Section title="Account">
      {user.isLocked && (
        <ActionButton
          label="Unlock sign-in"
          variant="primary"
          endpoint={userEndpoints.unlockUser}
          input={{ id }}
          successMessage="Unlocked"
        />
      )}
      <ActionButton
        label="Reset password"
        endpoint={userEndpoints.resetPassword}
        input={{ id }}
        confirmation={{
          title: 'Reset the password?',
          message: `${fullName} is signed out everywhere and needs the temporary password that you get next.`,
        }}
        onSuccess={setIssuedPassword}
      />
      {user.mfaMethod && (
        <ActionButton
          label="Reset second factor"
          endpoint={userEndpoints.resetSecondFactor}
          input={{ id }}
          confirmation={{
            title: 'Reset the second factor?',
            message: `${fullName} is signed out everywhere and sets up a new one at the next sign-in. Make sure that it is really them asking.`,
          }}
          successMessage="Second factor reset"
        />
      )}
      {user.active ? (
        <ActionButton
          label="Disable account"
          variant="danger"
          endpoint={userEndpoints.updateUser}
          input={{ id, active: false }}
          confirmation={{
            title: `Disable ${fullName}?`,
            message:
              'They are signed out and cannot be given shifts. Their future shifts, listed on this page, will count as uncovered.',
          }}
          successMessage="Account disabled"
        />
      ) : (
        <ActionButton
          label="Re-enable account"
          endpoint={userEndpoints.updateUser}
          input={{ id, active: true }}
          successMessage="Account enabled"
        />
      )}
      {issuedPassword && (
        <Dialog title="Password reset" onClose={() => setIssuedPassword(undefined)}>
          <TemporaryPassword {...issuedPassword} />
        </Dialog>
      )}
    </Section>
  );
}
