/** Each of `rows` is an array of cells, or their texts joined by "|". */
export function buildSource(rows: (string | unknown[])[], answers = {}) {
  const cells = rows.map((row) => (typeof row === 'string' ? row.split('|') : row));
  return { sheets: [{ name: '', rows: cells }], answers };
}

export const listProblems = ({ rows }) =>
  rows.flatMap(({ problems }) => problems.map(({ cell, message }) => `${cell} ${message}`));

export const listOpenQuestions = ({ questions }) =>
  questions.filter(({ answer }) => answer === null).map(({ id }) => id);
