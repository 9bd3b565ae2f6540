import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const OWN_DIRECTORY = 'UserFiles';
/** Inside the cache directory: the app's own, and those that the Expo modules write to. */
const USER_FILE_DIRECTORIES = [
  OWN_DIRECTORY,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Returns a path for a new file that `deleteTemporaryFiles` will erase. */
export function createTemporaryLocation(fileName: string): File {
  const directory = new Directory(Paths.cache, OWN_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function deleteTemporaryFiles(): void {
  for (const name of USER_FILE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
