import { once } from 'node:events';

export default async function stopBackend() {
  globalThis.backendProcess.disconnect();
  const [code] = await once(globalThis.backendProcess, 'exit');
  if (code !== 0) throw new Error(`The test backend exited with code ${code}`);
}
