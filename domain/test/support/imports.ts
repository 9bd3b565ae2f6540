import { readShifts } from '../../src/imports/read-shifts';

/** Each of `rows` is an array of cells, or their texts joined by "|". */
export function buildSource(rows: (string | unknown[])[], answers = {}) {
  const cells = rows.map((row) => (typeof row === 'string' ? row.split('|') : row));
  return { sheets: [{ name: '', rows: cells }], answers };
}

export const listProblems = ({ rows }) =>
  rows.flatMap(({ problems }) => problems.map(({ cell, message }) => `${cell} ${message}`));

export const listOpenQuestions = ({ questions }) =>
  questions.filter(({ answer }) => answer === null).map(({ id }) => id);

const buildPerson = (id: string, fullName: string, guardId: string, role = 'employee') => ({
  id,
  fullName,
  email: `${id}@example.test`,
  guardId,
  role,
});

export const SHIFT_DIRECTORY = {
  people: [
    buildPerson('lena', 'Lena Vogt', '0073'),
    buildPerson('ida', 'Ida Berg', '0074'),
    buildPerson('maria', 'Maria Keller', '', 'manager'),
  ],
  sites: [
    { id: 'mill', name: 'Mill', address: 'Weg 1', timeZone: null },
    { id: 'depot', name: 'Depot', address: 'Ring 2', timeZone: null },
  ],
  companyZone: 'Europe/Berlin',
  today: '2027-05-10',
};

export const previewShifts = (rows, answers?) =>
  readShifts(buildSource(rows, answers), SHIFT_DIRECTORY).preview;

/** "lena mill 2027-05-20 06:00-14:00" for each row. */
export const describeShifts = ({ rows }) =>
  rows.map(({ values: { userId, siteId, date, startTime, endTime, isTimeOff } }) =>
    isTimeOff
      ? `${userId} ${date} time off`
      : `${userId} ${siteId} ${date} ${startTime}-${endTime}`,
  );
