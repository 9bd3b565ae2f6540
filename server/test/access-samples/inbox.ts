export default {
  listNotifications: () => ({}),
  countUnreadNotifications: () => ({}),
  markNotificationsRead: () => ({}),
};
