import { sql } from 'kysely';

import type { Output, PublicContext } from '../../operation';

export async function getHealth({ services, now }: PublicContext): Promise<Output<'getHealth'>> {
  await services.database.runAsSystem(now, (db) => sql`select 1`.execute(db));
  return { status: 'ok' };
}

export function getConfig({ services }: PublicContext): Output<'getConfig'> {
  return {
    publicUrl: services.settings.PUBLIC_URL,
    mapTileUrl: services.settings.MAP_TILE_URL,
    isMailAvailable: services.codeSender !== null,
    webPushPublicKey: services.webPushPublicKey,
  };
}

export function listTimeZones(): string[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];
}
