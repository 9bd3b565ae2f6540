import { useLocalSearchParams } from 'expo-router';

import { useApiMutation } from '@/data/use-api-mutation';
import { useApiQuery } from '@/data/use-api-query';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormBody } from '@/ui/form/form-body';
import { emailInputProps, TextField } from '@/ui/form/text-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { goBack } from '@/ui/navigation/navigate';
import { Screen } from '@/ui/screen/screen';
import { ScrollBody, WhenLoaded } from '@/ui/screen/scroll-body';
import type { EndpointInput } from '@scheduling/domain/api/endpoint';
import { peopleEndpoints } from '@scheduling/domain/api/people';

import { personalInputs, pickPersonalDetails } from '../profile/personal-fields';

import { TemporaryPassword } from './temporary-password';

type PersonInput = EndpointInput<typeof peopleEndpoints.createUser>;

const roleOptions = [
  { value: 'employee', label: 'Employee' },
  { value: 'manager', label: 'Manager' },
] as const;

const emptyPerson: PersonInput = {
  fullName: '',
  email: '',
  role: 'employee',
  guardId: '',
  phone: '',
  address: '',
  emergencyContact: '',
};

export function NewPersonScreen() {
  const createUser = useApiMutation(peopleEndpoints.createUser);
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
      <PersonForm
        defaultValues={emptyPerson}
        submitLabel="Create account"
        onSubmit={(input) => createUser.mutateAsync(input)}
      />
    </Screen>
  );
}

export function EditPersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(peopleEndpoints.getUser, { id });
  const updateUser = useSaveAndClose(peopleEndpoints.updateUser, 'Details saved');
  return (
    <Screen title="Edit employee">
      <WhenLoaded query={query}>
        {({ email, role, guardId, ...user }) => (
          <PersonForm
            defaultValues={{ email, role, guardId, ...pickPersonalDetails(user) }}
            submitLabel="Save"
            onSubmit={(input) => updateUser({ id, ...input })}
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}

interface PersonFormProps {
  defaultValues: PersonInput;
  submitLabel: string;
  onSubmit: (input: PersonInput) => Promise<unknown>;
}

function PersonForm({ defaultValues, submitLabel, onSubmit }: PersonFormProps) {
  const form = useShapeForm({ shape: peopleEndpoints.createUser.input, defaultValues, onSubmit });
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
