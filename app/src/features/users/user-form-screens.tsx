import { useLocalSearchParams } from 'expo-router';

import { useApiMutation } from '@/data/use-api-mutation';
import { useApiQuery } from '@/data/use-api-query';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormBody } from '@/ui/form/form-body';
import { emailInputProps, TextField } from '@/ui/form/text-field';
import { useEditForm } from '@/ui/form/use-edit-form';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { type ShapeForm, useShapeForm } from '@/ui/form/use-shape-form';
import { goBack } from '@/ui/navigation/navigate';
import { Screen } from '@/ui/screen/screen';
import { ScrollBody, WhenLoaded } from '@/ui/screen/scroll-body';
import type { EndpointInput } from '@scheduling/domain/api/endpoint';
import { userEndpoints } from '@scheduling/domain/api/users';

import { personalInputs, pickPersonalDetails } from '../profile/personal-fields';

import { TemporaryPassword } from './temporary-password';

type UserInput = EndpointInput<typeof userEndpoints.createUser>;

const roleOptions = [
  { value: 'employee', label: 'Employee' },
  { value: 'manager', label: 'Manager' },
] as const;

const emptyUser: UserInput = {
  fullName: '',
  email: '',
  role: 'employee',
  guardId: '',
  phone: '',
  address: '',
  emergencyContact: '',
};

export function NewUserScreen() {
  const createUser = useApiMutation(userEndpoints.createUser);
  const form = useShapeForm({
    shape: userEndpoints.createUser.input,
    defaultValues: emptyUser,
    onSubmit: (input) => createUser.mutateAsync(input),
  });
  if (createUser.data) {
    return (
      <Screen title="Account created">
        <ScrollBody>
          <TemporaryPassword {...createUser.data} />
          <Button label="Done" variant="primary" onPress={goBack} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen title="New employee">
      <UserForm form={form} submitLabel="Create account" />
    </Screen>
  );
}

export function EditUserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(userEndpoints.getUser, { id });
  return (
    <Screen title="Edit employee">
      <WhenLoaded query={query}>
        {({ email, role, guardId, ...user }) => (
          <EditUserForm id={id} details={{ email, role, guardId, ...pickPersonalDetails(user) }} />
        )}
      </WhenLoaded>
    </Screen>
  );
}

function EditUserForm({ id, details }: { id: string; details: UserInput }) {
  const updateUser = useSaveAndClose(userEndpoints.updateUser, 'Details saved');
  const form = useEditForm({
    shape: userEndpoints.createUser.input,
    storedValues: details,
    onSubmit: (changes) => updateUser({ id, ...changes }),
  });
  return <UserForm form={form} submitLabel="Save" />;
}

function UserForm({ form, submitLabel }: { form: ShapeForm<UserInput>; submitLabel: string }) {
  const [nameInput, ...contactInputs] = personalInputs;
  return (
    <FormBody form={form} submitLabel={submitLabel}>
      <TextField form={form} {...nameInput} />
      <TextField
        form={form}
        name="email"
        label="Email"
        hint="They sign in with this. Everything below is optional."
        {...emailInputProps}
      />
      <TextField
        form={form}
        name="guardId"
        label="Guard ID"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField form={form} name="role" label="Role" options={roleOptions} />
      {contactInputs.map((input) => (
        <TextField key={input.name} form={form} {...input} />
      ))}
    </FormBody>
  );
}
