import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image as Compressor } from 'react-native-compressor';

import { phoneFiles } from '../../adapters/phone/files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));

/** Writes to the in-memory file system that jest-expo provides. */
function createCachedFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write('12345');
  return file;
}

const storeChunks = (...chunks) => phoneFiles.storeTemporarily(chunks, 'a.pdf', 'application/pdf');

test('a picked file is measured when its provider reports no size', async () => {
  const { uri } = createCachedFile('DocumentPicker/a.pdf');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'a.pdf' }] });

  expect(await phoneFiles.pickFile(['application/pdf'])).toMatchObject({ uri, sizeBytes: 5 });
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFiles.pickFile(['application/pdf'])).toBeNull();
});

test("a download's chunks are stored in order", async () => {
  const { uri } = storeChunks(Uint8Array.of(1, 2), Uint8Array.of(3));

  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

test("releaseAll deletes the app's files and those that the Expo modules left", async () => {
  const files = [storeChunks(Uint8Array.of(1)), createCachedFile('Camera/a.jpg')];

  await phoneFiles.releaseAll();

  expect(files.filter(({ uri }) => new File(uri).exists)).toEqual([]);
});

describe('compressPhoto', () => {
  let original, decoded;
  beforeEach(() => {
    original = createCachedFile('ImagePicker/original.heic');
    decoded = createCachedFile('ImageManipulator/decoded.jpg');
    const image = { saveAsync: async () => decoded, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: async () => image,
      release: jest.fn(),
    });
    Compressor.compress.mockResolvedValue(createCachedFile('compressed.jpg').uri);
  });

  test('the compressor gets a decoded JPEG to shrink to 2000 px, never the original', async () => {
    await phoneFiles.compressPhoto(original.uri);

    expect(Compressor.compress).toHaveBeenCalledWith(
      decoded.uri,
      expect.objectContaining({ compressionMethod: 'auto', maxWidth: 2000, maxHeight: 2000 }),
    );
  });

  test('the full-size copies are deleted', async () => {
    await phoneFiles.compressPhoto(original.uri);

    expect([original.exists, decoded.exists]).toEqual([false, false]);
  });

  test("the result is moved out of the compressor's directory, which sign-out skips", async () => {
    const photo = await phoneFiles.compressPhoto(original.uri);

    expect(photo).toMatchObject({ uri: expect.stringContaining('/UserFiles/'), sizeBytes: 5 });
    expect(new File(Paths.cache, 'compressed.jpg').exists).toBe(false);
  });
});
