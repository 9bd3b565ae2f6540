import { presetRotations } from '@scheduling/domain/rotations/presets';

import { MAY_DATES } from '../support/roster';

const [rotation] = presetRotations;
let rotationCount = 0;
const buildRotation = () => ({ ...rotation, name: `Rotation ${++rotationCount}` });

export default {
  async listRotations({ manager }) {
    await manager.call('createRotation', buildRotation());
    return {};
  },
  createRotation: buildRotation,
  deleteRotation: async ({ manager }) => ({
    id: (await manager.call('createRotation', buildRotation())).id,
  }),
  applyRotation: ({ site, guard }) => ({
    ...MAY_DATES,
    siteId: site.id,
    crews: [{ ...rotation.crews[0], userIds: [guard.id] }],
    times: rotation.times,
  }),
};
