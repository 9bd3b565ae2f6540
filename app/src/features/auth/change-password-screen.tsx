import { ActionButton } from '@/ui/action-button';
import { FormBody } from '@/ui/form/form-body';
import { PasswordField } from '@/ui/form/password-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Screen } from '@/ui/screen/screen';
import { authEndpoints } from '@scheduling/domain/api/auth';
import { PASSWORD_HINT } from '@scheduling/domain/auth/password-rules';

import { useProfile } from '../profile/use-profile';

import { CodeField } from './code-field';

export function ChangePasswordScreen() {
  const hasMailedCodes = useProfile().data?.mfaMethod === 'email';
  const form = useShapeForm({
    shape: authEndpoints.changePassword.input,
    defaultValues: { currentPassword: '', newPassword: '', code: '' },
    onSubmit: useSaveAndClose(
      authEndpoints.changePassword,
      'Password changed. Your other devices are signed out.',
    ),
  });

  return (
    <Screen title="Change password">
      <FormBody form={form} submitLabel="Change password">
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
        <PasswordField
          form={form}
          name="newPassword"
          label="New password"
          hint={PASSWORD_HINT}
          autoComplete="new-password"
        />
        {hasMailedCodes && (
          <ActionButton
            label="Mail me a code"
            endpoint={authEndpoints.sendPasswordChangeCode}
            input={{}}
            successMessage="A code is on its way"
          />
        )}
        <CodeField
          form={form}
          name="code"
          label="6-digit code"
          hint={hasMailedCodes ? undefined : 'Your authenticator app shows it.'}
        />
      </FormBody>
    </Screen>
  );
}
