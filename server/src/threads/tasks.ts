import { searchRoster } from '../features/auto-fill/search-roster';

/** The work that would block the event loop. Inputs and results must be plain data. */
const tasks = { searchRoster };

export type Tasks = typeof tasks;

/** The entry of a worker thread. */
export default function runTask({ name, input }: { name: keyof Tasks; input: never }): unknown {
  return tasks[name](input);
}
