export const DEMO_PASSWORD = 'harbour-night-42';
export const NEW_HIRE_PASSWORD = 'first-shift-2468';

/** The demo accounts are enrolled like any other. The dev server merely knows their secret. */
export const DEMO_TOTP_SECRET = 'KN2GCZTGKNUGSZTUONCGK3LPJNSXSMBR';

export const demoAccounts = {
  manager: { fullName: 'Maria Keller', email: 'manager@demo.test' },
  guard: { fullName: 'Amira Haddad', email: 'guard@demo.test' },
  newHire: { fullName: 'Noah Fischer', email: 'new-hire@demo.test' },
};
