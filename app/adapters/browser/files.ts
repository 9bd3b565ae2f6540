import type { RawResponse } from '@/data/raw-response';
import type { DeviceFiles, LocalFile, UploadRequest } from '@/file-ports';
import { limits } from '@scheduling/domain/api/limits';

const JPEG_QUALITY = 0.85;

const blobsByUri = new Map<string, Blob>();

function storeBlob(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, mimeType: blob.type || 'application/octet-stream', sizeBytes: blob.size };
}

function releaseBlob(uri: string): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

function pickFile(mimeTypes: string[]): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? storeBlob(file, file.name) : null);
    };
    // Safari fires no change event on a detached input.
    document.body.append(input);
    input.click();
  });
}

/** Drawing applies the EXIF orientation and drops all metadata. A small picture is not enlarged. */
export async function encodeJpeg(
  picture: CanvasImageSource,
  width: number,
  height: number,
): Promise<LocalFile> {
  const scale = Math.min(1, limits.photoEdgePixels / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG would turn transparent areas black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return storeBlob(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
    'photo.jpg',
  );
}

/** `fetch` reports no upload progress. */
function upload({
  url,
  method,
  headers,
  file,
  signal,
  onProgress,
}: UploadRequest): Promise<RawResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload got no response'));
    signal.addEventListener('abort', () => request.abort());
    request.send(blobsByUri.get(file.uri));
  });
}

export const browserFiles: DeviceFiles = {
  pickFile,
  pickPhoto: async () => (await pickFile(['image/*']))?.uri ?? null,
  recoverPickedPhoto: () => Promise.resolve(null),
  async compressPhoto(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode().finally(() => releaseBlob(uri));
    return encodeJpeg(image, image.naturalWidth, image.naturalHeight);
  },
  upload,
  storeTemporarily: (chunks, name, type) => storeBlob(new Blob(chunks, { type }), name),
  release: ({ uri }) => releaseBlob(uri),
  releaseAll() {
    for (const uri of blobsByUri.keys()) releaseBlob(uri);
    return Promise.resolve();
  },
};
