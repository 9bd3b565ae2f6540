import { tsImport } from 'tsx/esm/api';

// A worker thread does not inherit the loader that lets development and tests run TypeScript.
const tasks = await tsImport('@scheduling/server/src/threads/tasks', import.meta.url);

export default tasks.default;
