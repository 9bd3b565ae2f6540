import { browserPorts } from './adapters/browser/browser-ports';
import { registerServiceWorker } from './adapters/browser/register-service-worker';
import { startApp } from './src/start-app';

startApp(browserPorts);
void registerServiceWorker();
