import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image as Compressor } from 'react-native-compressor';

import type { LocalFile } from '@/file-ports';
import { limits } from '@scheduling/domain/api/limits';

import { createTemporaryLocation, deleteFile } from './temporary-files';

/**
 * The compressor copies the GPS position, crashes on iOS when it cannot decode its input, and on
 * Android may return that input untouched, be it PNG or HEIC. So it is only ever given an upright
 * JPEG without metadata.
 */
async function decodeToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 })).uri;
  } finally {
    // Both hold the decoded bitmap, about 48 MB for 12 megapixels.
    image.release();
    context.release();
  }
}

async function shrinkJpeg(jpegUri: string): Promise<LocalFile> {
  const uri = await Compressor.compress(jpegUri, {
    // "manual" would also enlarge a small photo.
    compressionMethod: 'auto',
    maxWidth: limits.photoEdgePixels,
    maxHeight: limits.photoEdgePixels,
    output: 'jpg',
  });
  // The compressor writes to a directory that sign-out does not erase.
  const photo = createTemporaryLocation('photo.jpg');
  await new File(uri).move(photo);
  return { uri: photo.uri, name: photo.name, mimeType: 'image/jpeg', sizeBytes: photo.size };
}

/** `photoUri` is the camera's or picker's copy in the cache. Only the result is left on disk. */
export async function compressPhoto(photoUri: string): Promise<LocalFile> {
  const jpegUri = await decodeToJpeg(photoUri).finally(() => deleteFile(photoUri));
  return shrinkJpeg(jpegUri).finally(() => deleteFile(jpegUri));
}
