import { defineEndpoints } from './endpoint';
import { boolean, opaqueString, timeZone } from './primitives';
import { list, nullable, object, oneOf } from './shape';

export const systemEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answer 200 once the database does.',
    output: object({ status: oneOf('ok') }),
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    access: 'public',
    summary: 'Get the server settings that the app needs.',
    output: object({
      publicUrl: opaqueString,
      mapTileUrl: opaqueString,
      isMailAvailable: boolean,
      webPushPublicKey: nullable(opaqueString),
    }),
    isCachedOffline: true,
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    access: 'public',
    summary: 'List the names of the time zones, which a phone cannot enumerate itself.',
    output: list(timeZone),
  },
});
