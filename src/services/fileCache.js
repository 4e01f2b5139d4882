import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const USER_FILE_DIRECTORY_NAME = 'UserFiles';
// The manipulator's output, and the cropper's on Android, stay in their libraries' directories.
const DIRECTORY_NAMES = [USER_FILE_DIRECTORY_NAME, 'ImageManipulator', 'ImagePicker'];

/** Returns the directory for shared reports and picked photos, which `fileCache.clear` removes. */
export function createUserFileDirectory() {
  const directory = new Directory(Paths.cache, USER_FILE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const fileCache = {
  async clear() {
    DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter(({ exists }) => exists)
      .forEach((directory) => directory.delete());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
