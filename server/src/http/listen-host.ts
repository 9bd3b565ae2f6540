import type { Settings } from '../settings';
import { StartupError } from '../startup-error';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Plain HTTP leaves this machine only for a trusted proxy, which terminates TLS. */
export function chooseListenHost({ PUBLIC_URL, TLS_CERT_FILE, TRUST_PROXY }: Settings): string {
  const { protocol, hostname } = new URL(PUBLIC_URL);
  if (protocol === 'http:') {
    if (LOOPBACK_HOSTNAMES.includes(hostname)) return 'localhost';
    throw new StartupError('PUBLIC_URL must start with https:// unless its host is localhost.');
  }
  if (TLS_CERT_FILE !== undefined || TRUST_PROXY !== undefined) return '0.0.0.0';
  throw new StartupError(
    'An https PUBLIC_URL needs TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy.',
  );
}
