export default { getHealth: () => ({}), getConfig: () => ({}), listTimeZones: () => ({}) };
