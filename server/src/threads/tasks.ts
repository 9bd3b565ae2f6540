import { runAutoFillSearch } from '../features/auto-fill/search-task';
import { planPeopleFile, planSitesFile, readShiftsFile } from '../features/imports/file-tasks';
import { writeSpreadsheet } from '../spreadsheets/write-spreadsheet';

/** The work that would block the event loop. Inputs and results must be plain data. */
const tasks = {
  runAutoFillSearch,
  planPeopleFile,
  planSitesFile,
  readShiftsFile,
  writeSpreadsheet,
};

export type Tasks = typeof tasks;

/** The entry of a worker thread. */
export default function runTask({ name, input }: { name: keyof Tasks; input: unknown }): unknown {
  // `ThreadPool.run` has matched the input to the task.
  return (tasks[name] as (input: unknown) => unknown)(input);
}
