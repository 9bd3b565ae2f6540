export default { reportCrash: () => ({ name: 'TypeError', stack: '', platform: 'web' }) };
