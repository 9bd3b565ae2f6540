import { FormBody } from '@/ui/form/form-body';
import { TextField } from '@/ui/form/text-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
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
  const form = useShapeForm({
    shape: profileEndpoints.updateProfile.input,
    defaultValues: pickPersonalDetails(profile),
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
