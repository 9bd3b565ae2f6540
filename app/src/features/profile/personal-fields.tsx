import { Fact } from '@/ui/fact';
import type { personalFields, User } from '@scheduling/domain/api/users';

type PersonalDetails = Pick<User, keyof typeof personalFields>;

/** The inputs for a person's details, shared by their own form and the manager's. */
export const personalInputs = [
  { name: 'fullName', label: 'Name', autoCapitalize: 'words' },
  { name: 'phone', label: 'Phone', inputMode: 'tel' },
  { name: 'address', label: 'Address', multiline: true },
  { name: 'emergencyContact', label: 'Emergency contact', hint: 'Name and phone number' },
] as const;

export function pickPersonalDetails({
  fullName,
  phone,
  address,
  emergencyContact,
}: PersonalDetails): PersonalDetails {
  return { fullName, phone, address, emergencyContact };
}

export function PersonalFacts({ details }: { details: PersonalDetails }) {
  return personalInputs.map(({ name, label }) => (
    <Fact key={name} label={label} value={details[name]} />
  ));
}
