const MIN_PASSWORD_LENGTH = 10;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters, with a letter and a digit`;

export function findPasswordProblem(password: string): string | undefined {
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  }
  if (!/\p{L}/u.test(password)) return 'Include a letter';
  if (!/\p{Nd}/u.test(password)) return 'Include a digit';
  return undefined;
}
