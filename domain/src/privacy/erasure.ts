import type { User } from '../api/users';

/** Takes the place of an erased person's email, which must stay unique. */
export function getErasedEmail(userId: string): string {
  return `${userId}@erased.invalid`;
}

export function isErased({ id, email, active }: Pick<User, 'id' | 'email' | 'active'>): boolean {
  return !active && email === getErasedEmail(id);
}
