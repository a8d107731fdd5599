import * as RNFS from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FileSystem } from '../FileSystem';
import { convertPathToUri } from './fileUri';

/** Separates the app's files from those that libraries keep beside them. */
const APP_DIRECTORY_NAME = 'Lullcut';

/** On iOS, Documents is for files that the user may see. */
function getPrivateDirectory(): string {
  return Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/Application Support`
    : RNFS.DocumentDirectoryPath;
}

export function createFileSystem(): FileSystem {
  return {
    dataDirectory: `${getPrivateDirectory()}/${APP_DIRECTORY_NAME}`,
    cacheDirectory: `${RNFS.CachesDirectoryPath}/${APP_DIRECTORY_NAME}`,
    getFileUri: convertPathToUri,
    hasFile: RNFS.exists,
    moveFile: RNFS.moveFile,
    readFileAsBase64: path => RNFS.readFile(path, 'base64'),

    // Every file of the app is in a directory that this method created, so
    // iOS backs up none. On Android the manifest disables backup.
    createDirectory: directory =>
      RNFS.mkdir(directory, { NSURLIsExcludedFromBackupKey: true }),

    async getFreeBytes() {
      const { freeSpace } = await RNFS.getFSInfo();
      return freeSpace;
    },

    async listFiles(directory) {
      if (!(await RNFS.exists(directory))) {
        return [];
      }
      const entries = await RNFS.readDir(directory);
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, size }) => ({ name, sizeBytes: size }));
    },

    async deleteFile(path) {
      try {
        await RNFS.unlink(path);
      } catch (error) {
        // A missing file rejects, with a different code on each platform.
        if (await RNFS.exists(path)) {
          throw error;
        }
      }
    },
  };
}
