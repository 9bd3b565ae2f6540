export default { getCompany: () => ({}), updateCompany: () => ({ warnDays: 60 }) };
