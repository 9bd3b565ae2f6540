import { isLoopbackUrl } from '../is-loopback-url';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';

/** Plain HTTP leaves this machine only for a trusted proxy, which terminates TLS. */
export function chooseListenHost({
  PUBLIC_URL,
  LISTEN_HOST,
  TLS_CERT_FILE,
  TRUST_PROXY,
}: Settings): string {
  if (new URL(PUBLIC_URL).protocol === 'http:') {
    if (isLoopbackUrl(PUBLIC_URL)) return 'localhost';
    throw new StartupError('PUBLIC_URL must start with https:// unless its host is localhost.');
  }
  if (TLS_CERT_FILE !== undefined || TRUST_PROXY !== undefined) return LISTEN_HOST;
  throw new StartupError(
    'An https PUBLIC_URL needs TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy.',
  );
}
