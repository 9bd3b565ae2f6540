import { randomUUID } from 'node:crypto';

import { addDocument, SAMPLE_PDF } from '../support/documents';

const buildIdInput = async ({ guard }) => ({ id: (await addDocument(guard)).id });

async function buildListInput({ guard }) {
  await addDocument(guard);
  return {};
}

export default {
  uploadDocumentFile: {
    buildInput: () => ({ id: randomUUID(), fileContent: SAMPLE_PDF }),
    hasNewId: true,
  },
  async createDocument({ guard }) {
    const id = randomUUID();
    await guard.call('uploadDocumentFile', { id, fileContent: SAMPLE_PDF });
    return {
      id,
      type: 'training',
      title: 'Fire safety',
      replacesId: (await addDocument(guard)).id,
    };
  },
  listOwnDocuments: buildListInput,
  downloadDocumentFile: buildIdInput,
  deleteDocument: buildIdInput,
  listManagedDocuments: buildListInput,
  getManagedDocument: buildIdInput,
  archiveDocument: buildIdInput,
  reviewDocument: async (company) => ({ ...(await buildIdInput(company)), review: 'approved' }),
};
