import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { DeviceFiles } from '@/file-ports';

import { compressPhoto } from './compress-photo';
import { createTemporaryLocation, deleteFile, deleteTemporaryFiles } from './temporary-files';

export const phoneFiles: DeviceFiles = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.[0]?.uri ?? null;
  },

  async recoverPickedPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },

  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    // A provider may report neither size nor type.
    const { uri, name, mimeType = 'application/octet-stream' } = assets[0];
    return { uri, name, mimeType, sizeBytes: new File(uri).size };
  },

  compressPhoto,

  upload: ({ url, method, headers, file, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      httpMethod: method,
      headers,
      signal,
      // A background session on iOS waits for the network without end, and reports no failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  storeTemporarily(chunks, name, mimeType) {
    const file = createTemporaryLocation(name);
    file.create();
    for (const chunk of chunks) file.write(chunk, { append: true });
    return { uri: file.uri, name, mimeType, sizeBytes: file.size };
  },

  release: ({ uri }) => deleteFile(uri),

  releaseAll: () => Promise.resolve().then(deleteTemporaryFiles),
};
