import { buildPeriod } from '../../../domain/test/support/periods';

const may = { from: '2027-05-01T00:00Z', to: '2027-06-01T00:00Z' };

export default {
  listOwnShifts: () => may,
  listUpcomingShifts: () => ({}),
  getOwnShift: ({ shift }) => ({ id: shift.id }),
  confirmShifts: ({ shift }) => ({ ids: [shift.id], versions: { [shift.id]: 1 } }),
  confirmShift: ({ shift }) => ({ id: shift.id, version: 1 }),
  listManagedShifts: () => may,
  countManagedShifts: () => may,
  getManagedShift: ({ shift }) => ({ id: shift.id }),
  createShift: ({ buildShift }) => buildShift(buildPeriod('2027-05-20', '08:00', '16:00')),
  updateShift: ({ shift }) => ({ id: shift.id, notes: 'Gate B' }),
  cancelShift: ({ shift }) => ({ id: shift.id }),
};
