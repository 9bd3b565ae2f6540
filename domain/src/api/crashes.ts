import { defineEndpoints } from './endpoint';
import { text } from './primitives';
import { type Infer, object, oneOf } from './shape';

export const MAX_STACK_LENGTH = 8_000;

// No message: it can quote anything that the user typed.
const crash = object({
  name: text({ allowEmpty: true }),
  stack: text({ maxLength: MAX_STACK_LENGTH, allowEmpty: true, multiline: true }),
  platform: oneOf('ios', 'android', 'web'),
});
export type Crash = Infer<typeof crash>;

export const crashEndpoints = defineEndpoints({
  reportCrash: {
    method: 'POST',
    path: '/crashes',
    access: 'member',
    summary: "Relay one of the app's uncaught errors to the error reporting service.",
    input: crash,
  },
});
