export default {
  registerPushToken: () => ({ token: 'ExponentPushToken[sample]', platform: 'ios' }),
};
