export const MIN_PASSWORD_LENGTH = 12;

export type PasswordProblem = 'too_short' | 'mismatch';

export function findPasswordProblem(
  password: string,
  confirmation: string,
): PasswordProblem | null {
  if (Array.from(password.normalize('NFC')).length < MIN_PASSWORD_LENGTH) return 'too_short';
  if (password !== confirmation) return 'mismatch';
  return null;
}
