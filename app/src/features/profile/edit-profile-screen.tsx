import { FormBody } from '@/ui/form/form-body';
import { TextField } from '@/ui/form/text-field';
import { useEditForm } from '@/ui/form/use-edit-form';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { type Profile, profileEndpoints } from '@scheduling/domain/api/profile';

import { personalInputs, pickPersonalDetails } from './personal-fields';
import { useProfile } from './use-profile';

export function EditProfileScreen() {
  const query = useProfile();
  return (
    <Screen title="Edit details">
      <WhenLoaded query={query}>{(profile) => <ProfileForm profile={profile} />}</WhenLoaded>
    </Screen>
  );
}

function ProfileForm({ profile }: { profile: Profile }) {
  const form = useEditForm({
    shape: profileEndpoints.updateProfile.input,
    storedValues: pickPersonalDetails(profile),
    onSubmit: useSaveAndClose(profileEndpoints.updateProfile, 'Details saved'),
  });
  return (
    <FormBody form={form} submitLabel="Save">
      {personalInputs.map((input) => (
        <TextField key={input.name} form={form} {...input} />
      ))}
    </FormBody>
  );
}
