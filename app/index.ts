import { createPhonePorts } from './adapters/phone/phone-ports';
import { readServerOrigin } from './adapters/phone/server-origin';
import { startApp } from './src/start-app';

startApp(createPhonePorts(readServerOrigin()));
