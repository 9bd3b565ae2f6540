import { defineEndpoints } from './endpoint';
import { boolean, opaqueString } from './primitives';
import { nullable, object, oneOf } from './shape';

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
      mapTileUrl: opaqueString,
      isMailAvailable: boolean,
      webPushPublicKey: nullable(opaqueString),
    }),
  },
});
