import { presetRotations } from '@scheduling/domain/rotations/presets';

import { MAY_DATES } from '../support/roster';

const [rotation] = presetRotations;

export default {
  async listRotations({ manager }) {
    await manager.call('createRotation', rotation);
    return {};
  },
  createRotation: () => rotation,
  deleteRotation: async ({ manager }) => ({
    id: (await manager.call('createRotation', rotation)).id,
  }),
  applyRotation: ({ site, guard }) => ({
    ...MAY_DATES,
    siteId: site.id,
    crews: [{ ...rotation.crews[0], userIds: [guard.id] }],
    times: rotation.times,
  }),
};
