async function createLink({ guard }) {
  await guard.call('createCalendarLink');
  return {};
}

export default {
  getCalendarLink: createLink,
  createCalendarLink: () => ({}),
  revokeCalendarLink: createLink,
  async getCalendarFeed({ guard }) {
    const { url } = await guard.call('createCalendarLink');
    return { token: url.split('/').at(-2) };
  },
};
