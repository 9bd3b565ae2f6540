import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';

import type { FileStore } from '../../ports';

// One photo at a time and no cache, so that many uploads at once need no more memory than one.
const runExclusively = pLimit(1);
sharp.cache(false);
// Reused, because the garbage collector frees buffers of this size too late.
const inputBuffer = Buffer.alloc(limits.documentBytes);

/** The result is valid until the next call. */
async function readIntoInputBuffer(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) byteCount += chunk.copy(inputBuffer, byteCount);
  return inputBuffer.subarray(0, byteCount);
}

function rejectAsDamaged(): never {
  throw new ApiError('photo_damaged');
}

/**
 * Rewrites a stored JPEG upright, within the size limit and without metadata, and returns its size.
 * A phone's compressor copies the GPS position, and may return the original untouched.
 */
export function normalizePhoto(files: FileStore, fileKey: string): Promise<number> {
  return runExclusively(async () => {
    const photo = sharp(await readIntoInputBuffer(await files.read(fileKey)), {
      limitInputPixels: false,
      failOn: 'error',
    });
    // Read from the header alone.
    const { width, height } = await photo.metadata().catch(rejectAsDamaged);
    if (width * height > limits.photoPixels) throw new ApiError('photo_too_large');

    const jpeg = await photo
      .autoOrient()
      .resize(limits.photoEdgePixels, limits.photoEdgePixels, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      // Optimised coding would hold the whole picture in memory, which each thread then retains.
      .jpeg({ quality: 85, optimiseCoding: false })
      .toBuffer()
      .catch(rejectAsDamaged);
    return files.write(fileKey, jpeg);
  });
}
