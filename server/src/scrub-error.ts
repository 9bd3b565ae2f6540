export interface ScrubbedError {
  name: string;
  code?: string;
  message: string;
  stack: string;
}

/** Libraries put the offending value into their messages. These are the forms it takes. */
const VALUE_PATTERNS = [
  /"[^"]*"|'[^']*'|`[^`]*`/g,
  /\([^)]*\)|\{.*\}|\[.*\]/gs,
  /\S*(@|:\/\/)\S*/g,
  /\S{32,}/g,
  /\+?\d[\d ./-]{5,}/g,
];

const MAX_MESSAGE_LENGTH = 500;

function scrubMessage(message: string): string {
  return VALUE_PATTERNS.reduce(
    (scrubbed, pattern) => scrubbed.replace(pattern, '<removed>'),
    message.slice(0, MAX_MESSAGE_LENGTH),
  );
}

/** The stack starts with the original message, which a library may have changed since. */
function extractStackFrames({ stack = '', message }: Error): string {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/** Keeps what locates a fault, and drops the values that could identify a person. */
export function scrubError(error: unknown): ScrubbedError {
  if (!(error instanceof Error)) return { name: typeof error, message: '', stack: '' };
  return {
    name: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    message: scrubMessage(error.message),
    stack: extractStackFrames(error),
  };
}
