import { expect, it } from 'vitest';

import { scrubError } from '../src/scrub-error';

it('drops personal data when the message was extended after the stack was captured', () => {
  const error = new Error('No mailbox amira@example.test');
  expect(error.stack).toContain('amira');
  error.message += ' on this server';

  const scrubbedError = scrubError(error);

  expect(JSON.stringify(scrubbedError)).not.toContain('amira');
  expect(scrubbedError.stack).toContain('scrub-error.test.ts');
});
