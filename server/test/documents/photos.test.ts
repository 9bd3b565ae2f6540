import sharp from 'sharp';
import { expect, it } from 'vitest';

import { addDocument } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const { guard } = await createTestCompany(server);

const createPhoto = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } }).jpeg();

async function storePhoto(fileContent: Buffer) {
  const document = await addDocument(guard, { fileContent });
  const content = await guard.call('downloadDocumentFile', { id: document.id });
  return { document, metadata: await sharp(content).metadata() };
}

it('scales 4000×3000 down to 2000×1500', async () => {
  const { metadata } = await storePhoto(await createPhoto(4000, 3000).toBuffer());

  expect(metadata).toMatchObject({ format: 'jpeg', width: 2000, height: 1500 });
});

it('records the size after re-encoding', async () => {
  const { document, metadata } = await storePhoto(await createPhoto(3000, 300).toBuffer());

  expect(document.sizeBytes).toBe(metadata.size);
});

it('does not enlarge a small photo', async () => {
  const { metadata } = await storePhoto(await createPhoto(400, 300).toBuffer());

  expect(metadata).toMatchObject({ width: 400, height: 300 });
});

it('applies the EXIF orientation', async () => {
  const photo = await createPhoto(400, 300).withMetadata({ orientation: 6 }).toBuffer();

  expect((await storePhoto(photo)).metadata).toMatchObject({ width: 300, height: 400 });
});

it('removes the GPS position', async () => {
  const position = { GPSLatitudeRef: 'N', GPSLatitude: '53/1 32/1 28/1' };
  const photo = await createPhoto(400, 300).withExif({ IFD3: position }).toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  expect((await storePhoto(photo)).metadata.exif).toBeUndefined();
});

it('refuses a small file whose header declares 60,000×60,000 pixels', async () => {
  const photo = await createPhoto(16, 16).toBuffer();
  const frameHeaderOffset = photo.indexOf('ffc0', 0, 'hex');
  photo.writeUInt16BE(60_000, frameHeaderOffset + 5);
  photo.writeUInt16BE(60_000, frameHeaderOffset + 7);

  await expect(storePhoto(photo)).rejects.toThrow(/413.*photo_too_large/);
});
