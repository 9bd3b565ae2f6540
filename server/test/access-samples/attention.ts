export default { countPendingReviews: () => ({}) };
