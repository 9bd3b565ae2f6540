export default { getCompany: () => ({}) };
