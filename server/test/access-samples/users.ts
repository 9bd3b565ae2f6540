import { createEmail } from '../support/test-company';

export default {
  listUsers: () => ({}),
  getUser: ({ guard }) => ({ id: guard.id }),
  createUser: () => ({ email: createEmail(), fullName: 'Lena Vogt' }),
  updateUser: ({ guard }) => ({ id: guard.id, guardId: '0043' }),
  unlockUser: ({ guard }) => ({ id: guard.id }),
  resetSecondFactor: ({ guard }) => ({ id: guard.id }),
  resetPassword: ({ guard }) => ({ id: guard.id }),
};
