import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppDependencies } from '../../../src/modules/AppDependencies';
import type { FileSystem } from '../../../src/modules/FileSystem';
import type { SilenceEngine } from '../../../src/modules/SilenceEngine';
import type { PickedVideo } from '../../../src/modules/VideoPicker';
import {
  type AppDirectories,
  ENGINE_URL,
  FILE_SYSTEM_URL,
  getFileUri,
  getSampleUri,
  PROGRESS_URL,
  UPLOAD_URL,
} from '../protocol';
import { bindMethod, callServer } from './callServer';
import type { PickerSelection } from './showPickerSheet';

function createRemoteEngine(): SilenceEngine {
  const progressSource = new EventSource(PROGRESS_URL);
  return {
    probeVideo: bindMethod(ENGINE_URL, 'probeVideo'),
    extractThumbnail: bindMethod(ENGINE_URL, 'extractThumbnail'),
    measureLoudness: bindMethod(ENGINE_URL, 'measureLoudness'),
    renderVideo: bindMethod(ENGINE_URL, 'renderVideo'),
    cancelJob: bindMethod(ENGINE_URL, 'cancelJob'),
    saveToGallery: bindMethod(ENGINE_URL, 'saveToGallery'),
    isUriReadable: bindMethod(ENGINE_URL, 'isUriReadable'),
    prepareShareUri: bindMethod(ENGINE_URL, 'prepareShareUri'),
    releaseUriAccess: bindMethod(ENGINE_URL, 'releaseUriAccess'),
    onProgress(listener) {
      const controller = new AbortController();
      progressSource.addEventListener(
        'message',
        event => listener(JSON.parse(event.data)),
        { signal: controller.signal },
      );
      return { remove: () => controller.abort() };
    },
  };
}

function createRemoteFileSystem(directories: AppDirectories): FileSystem {
  return {
    ...directories,
    getFileUri,
    getFreeBytes: bindMethod(FILE_SYSTEM_URL, 'getFreeBytes'),
    hasFile: bindMethod(FILE_SYSTEM_URL, 'hasFile'),
    listFiles: bindMethod(FILE_SYSTEM_URL, 'listFiles'),
    readFileAsBase64: bindMethod(FILE_SYSTEM_URL, 'readFileAsBase64'),
    createDirectory: bindMethod(FILE_SYSTEM_URL, 'createDirectory'),
    moveFile: bindMethod(FILE_SYSTEM_URL, 'moveFile'),
    deleteFile: bindMethod(FILE_SYSTEM_URL, 'deleteFile'),
  };
}

/** A sample is read in place, as on Android; a file is copied, as on iOS. */
export async function resolveSelection({
  fileName,
  localFile,
}: PickerSelection): Promise<PickedVideo> {
  if (!localFile) {
    return { kind: 'original', fileName, uri: getSampleUri(fileName) };
  }
  const path = await callServer<string>(
    `${UPLOAD_URL}?${new URLSearchParams({ fileName })}`,
    { method: 'POST', body: localFile },
  );
  return { kind: 'copy', fileName, path };
}

/** Stand-ins that do real work through the preview's server. */
export function createRemoteStandIns(
  directories: AppDirectories,
): Pick<AppDependencies, 'engine' | 'fileSystem' | 'keyValueStore'> {
  return {
    engine: createRemoteEngine(),
    fileSystem: createRemoteFileSystem(directories),
    keyValueStore: createAsyncStorage('lullcut'),
  };
}
