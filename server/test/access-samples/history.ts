export default { listHistory: ({ shift }) => ({ recordId: shift.id }) };
