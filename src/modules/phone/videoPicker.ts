import {
  type ImagePickerResponse,
  launchImageLibrary,
} from 'react-native-image-picker';
import { AppError, type ErrorCode } from '../../domain/errors';
import type { VideoPicker } from '../VideoPicker';
import { convertUriToPath, isFileUri } from './fileUri';

/** Android's errno name, and iOS's NSFileWriteOutOfSpaceError and ENOSPC. */
const DISK_FULL_PATTERN =
  /\b(ENOSPC|NSCocoaErrorDomain Code=640|NSPOSIXErrorDomain Code=28)\b/;

function getFailureCode({
  errorCode,
  errorMessage = '',
}: ImagePickerResponse): ErrorCode {
  if (errorCode === 'permission') {
    return 'PERMISSION_DENIED';
  }
  return DISK_FULL_PATTERN.test(errorMessage) ? 'NO_SPACE' : 'IMPORT_FAILED';
}

/**
 * Android's photo picker hides the real name behind the media id, and another
 * provider may have none. The time of the import identifies the video better.
 */
function getFileName(uri: string, displayName: string | undefined): string {
  const mediaId = uri.slice(uri.lastIndexOf('/') + 1);
  if (displayName && !displayName.startsWith(`${mediaId}.`)) {
    return displayName;
  }
  return new Date().toLocaleString(undefined, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/**
 * Depends on the library's patch in patches/, with which a `file://` URI is
 * always a complete copy, and a `content://` URI has a persisted read grant.
 */
export const videoPicker: VideoPicker = {
  async pickVideo() {
    const response = await launchImageLibrary({
      mediaType: 'video',
      // With the default, iOS may transcode for minutes before it responds.
      assetRepresentationMode: 'current',
    });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new AppError(
        getFailureCode(response),
        `launchImageLibrary returned no asset: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
      );
    }
    const { uri } = asset;
    const fileName = getFileName(uri, asset.fileName);
    return isFileUri(uri)
      ? { kind: 'copy', fileName, path: convertUriToPath(uri) }
      : { kind: 'original', fileName, uri };
  },
};
