import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import type { Settings } from '../settings';
import { StartupError } from '../startup-error';

export function readTlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return {};
  try {
    const https = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(https);
    return { https };
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key: ${String(error)}`,
    );
  }
}
