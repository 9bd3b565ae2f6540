import Joi from 'joi';

import { findPasswordProblem } from '../auth/password-rules';

import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { boolean, email, instant, opaqueString, text, uuid } from './primitives';
import { defineShape, type Infer, list, object, oneOf, refine, union } from './shape';
import { mfaMethod, user } from './users';

// Not `text`: a password is never trimmed.
const password = defineShape<string>(() => Joi.string().max(limits.passwordLength));

const newPassword = refine(password, findPasswordProblem);

// Authenticator apps show and copy "012 345".
const mfaCode = refine(
  defineShape<string>(() => Joi.string().replace(/\s/g, '')),
  (value) => (/^\d{6}$/.test(value) ? undefined : 'Enter the 6 digits'),
);

const ticket = opaqueString;

const sessionFields = { token: opaqueString, expiresAt: instant, user };
const session = object(sessionFields);
export type Session = Infer<typeof session>;

const enrolStep = object({ step: oneOf('enrol'), ticket, methods: list(mfaMethod) });
const verifyStep = object({ step: oneOf('verify'), ticket, method: mfaMethod });
const passwordStep = object({ step: oneOf('password'), ticket });
const doneStep = object({ step: oneOf('done'), ...sessionFields });

export type SignInStep = Infer<
  typeof enrolStep | typeof verifyStep | typeof passwordStep | typeof doneStep
>;

const enrolment = union(
  object({ method: oneOf('totp'), secret: opaqueString, otpauthUri: opaqueString }),
  object({ method: oneOf('email') }),
);
export type Enrolment = Infer<typeof enrolment>;

export const authEndpoints = defineEndpoints({
  signIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Check email and password. An account with mailed codes is sent one.',
    input: object({ email, password }),
    output: union(enrolStep, verifyStep),
  },
  enrolMfa: {
    method: 'POST',
    path: '/auth/mfa/enrol',
    access: 'public',
    summary: 'Start enrolling a second factor. Verify a code with the same ticket to finish.',
    input: object({ ticket, method: mfaMethod }),
    output: enrolment,
  },
  resendSignInCode: {
    method: 'POST',
    path: '/auth/mfa/resend',
    access: 'public',
    summary: 'Mail a new sign-in code.',
    input: object({ ticket }),
  },
  verifyMfa: {
    method: 'POST',
    path: '/auth/mfa/verify',
    access: 'public',
    summary: 'Check a second-factor code.',
    input: object({ ticket, code: mfaCode }),
    output: union(passwordStep, doneStep),
  },
  setFirstPassword: {
    method: 'POST',
    path: '/auth/first-password',
    access: 'public',
    summary: 'Replace the temporary password and start the session.',
    input: object({ ticket, newPassword }),
    output: doneStep,
  },
  sendPasswordChangeCode: {
    method: 'POST',
    path: '/auth/password/code',
    access: 'member',
    summary: 'Mail the code that a password change needs, for an account with mailed codes.',
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    access: 'member',
    summary: "Change the caller's password and end their other sessions.",
    input: object({ currentPassword: password, newPassword, code: mfaCode }),
  },
  requestPasswordRecovery: {
    method: 'POST',
    path: '/auth/forgot-password',
    access: 'public',
    summary: 'Mail a recovery code, if the account exists and uses an authenticator app.',
    input: object({ email }),
  },
  recoverPassword: {
    method: 'POST',
    path: '/auth/recover-password',
    access: 'public',
    summary: "Set a new password with the mailed code and the authenticator's. Ends every session.",
    input: object({ email, mailedCode: mfaCode, code: mfaCode, newPassword }),
  },
  listOwnSessions: {
    method: 'GET',
    path: '/auth/sessions',
    access: 'member',
    summary: 'List where the caller is signed in.',
    output: list(
      object({
        id: uuid,
        deviceName: text(),
        createdAt: instant,
        expiresAt: instant,
        isCurrent: boolean,
      }),
    ),
  },
  endOwnSession: {
    method: 'DELETE',
    path: '/auth/sessions/{id}',
    access: 'member',
    summary: "End one of the caller's sessions.",
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: "Get a token for the session named by the bearer or the browser's session cookie.",
    output: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    summary: "End the session named by the bearer or the browser's session cookie.",
  },
});
