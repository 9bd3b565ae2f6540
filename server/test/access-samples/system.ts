export default { getHealth: () => ({}), getConfig: () => ({}) };
