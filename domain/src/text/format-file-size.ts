const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  return `${Math.ceil((byteCount / MEGABYTE) * 10) / 10} MB`;
}

export function findFileSizeProblem(byteCount: number, maxBytes: number): string | undefined {
  if (byteCount === 0) return 'The file is empty.';
  if (byteCount <= maxBytes) return undefined;
  return `The file is too large: ${formatFileSize(byteCount)}. The limit is ${formatFileSize(maxBytes)}.`;
}
