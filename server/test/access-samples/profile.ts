export default { getProfile: () => ({}), updateProfile: () => ({ phone: '+49 40 123456' }) };
