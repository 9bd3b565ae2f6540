import { MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';

import {
  createEnrolledAccount,
  createNewAccount,
  createSignedInAccount,
  PASSWORD,
  startPasswordRecovery,
} from '../support/accounts';

export default {
  async signIn(_company, server) {
    const { email, temporaryPassword } = await createNewAccount(server);
    return { email, password: temporaryPassword };
  },
  async enrolMfa(_company, server) {
    const { getTicket, temporaryPassword } = await createNewAccount(server);
    return { ticket: await getTicket(temporaryPassword), method: 'totp' };
  },
  async resendSignInCode(_company, server) {
    const ticket = await (await createSignedInAccount(server, 'email')).getTicket();
    server.clock.advance(MILLISECONDS_PER_MINUTE);
    return { ticket };
  },
  async verifyMfa(_company, server) {
    const { getTicket, getCode } = await createSignedInAccount(server);
    return { ticket: await getTicket(), code: getCode() };
  },
  async setFirstPassword(_company, server) {
    return { ticket: (await createEnrolledAccount(server)).passwordTicket, newPassword: PASSWORD };
  },
  sendPasswordChangeCode: {
    getCaller: (_company, server) => createSignedInAccount(server, 'email'),
    buildInput: () => ({}),
  },
  changePassword: {
    getCaller: (_company, server) => createSignedInAccount(server),
    buildInput: (_company, _server, caller) => ({
      currentPassword: PASSWORD,
      newPassword: `new ${PASSWORD}`,
      code: caller.getCode(),
    }),
  },
  requestPasswordRecovery: ({ guard }) => ({ email: guard.email }),
  recoverPassword: async (_company, server) =>
    startPasswordRecovery(server, await createSignedInAccount(server)),
  listOwnSessions: () => ({}),
  endOwnSession: async ({ guard }) => ({ id: (await guard.call('listOwnSessions'))[0].id }),
  refreshSession: () => ({}),
  signOut: () => ({}),
};
