import { fork } from 'node:child_process';

export default async function startBackend() {
  const backend = fork(require.resolve('./backend-process.mts'), { execArgv: ['--import=tsx'] });
  globalThis.backendProcess = backend;
  process.env.BACKEND_CONTROL_URL = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', (code) => reject(new Error(`The test backend exited with code ${code}`)));
  });
}
