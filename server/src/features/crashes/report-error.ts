import path from 'node:path';

import { parse as parseStack } from 'stacktrace-parser';

import type { CallerContext, Input, Services } from '../../operation';
import type { ErrorReport } from '../../ports';
import { scrubError } from '../../scrub-error';

const IDENTIFIER_PATTERN = /^[\w$.<>]{1,100}$/;
const SOURCE_FILE_PATTERN = /^[\w.[\]-]+\.(m?js|tsx?|bundle|jsbundle|hbc)$/;
const MAX_FRAME_LENGTH = 300;

/**
 * The parser does not know Hermes's "address at" prefix, and its regular expressions take cubic
 * time on long lines and on runs of whitespace.
 */
function normalizeStack(stack: string): string {
  return stack
    .split('\n')
    .filter((line) => line.length <= MAX_FRAME_LENGTH)
    .map((line) => line.replace(/\s+/g, ' ').replace('(address at ', '('))
    .join('\n');
}

/** Keeps only what is recognisably code, because the first lines of a stack repeat the message. */
function extractFrames(stack: string): ErrorReport['frames'] {
  return parseStack(normalizeStack(stack)).flatMap(({ file, methodName, lineNumber, column }) => {
    const fileName = path.basename(file ?? '');
    if (lineNumber === null || !SOURCE_FILE_PATTERN.test(fileName)) return [];
    const name = methodName.replace(/^(async|new) /, '');
    return [
      {
        fileName,
        methodName: IDENTIFIER_PATTERN.test(name) ? name : '',
        lineNumber,
        columnNumber: column ?? 0,
      },
    ];
  });
}

export function reportCrash(
  { services, caller }: CallerContext,
  { name, stack, platform }: Input<'reportCrash'>,
): Promise<void> {
  services.errorReporter?.report({
    source: platform,
    name: /^\w*Error$/.test(name) ? name : 'Error',
    frames: extractFrames(stack),
    userId: caller.userId,
  });
  return Promise.resolve();
}

/** Logs and reports a fault of the server. `source` is the route pattern or the job's name. */
export function reportServerError(
  { logger, errorReporter }: Services,
  error: unknown,
  source: string,
  userId?: string,
): void {
  logger.error({ error, source, userId }, 'Unexpected error');
  const { name, code, stack } = scrubError(error);
  errorReporter?.report({
    source,
    name: code ? `${name} ${code}` : name,
    frames: extractFrames(stack),
    userId,
  });
}
