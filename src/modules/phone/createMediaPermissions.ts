import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { MediaPermissions } from '../MediaPermissions';

/** From Android 10, an app adds to MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    // Add-only access allows neither an album nor playing the saved video.
    return [PERMISSIONS.IOS.PHOTO_LIBRARY];
  }
  // Playing and sharing an export need read access, which Android 8 and 9
  // grant only if it is requested too. Both share one dialog.
  return Platform.Version < SCOPED_STORAGE_API_LEVEL
    ? [
        PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
        PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
      ]
    : [];
}

function isGranted(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export function createMediaPermissions(): MediaPermissions {
  const permissions = getRequiredPermissions();

  async function resolveAccess(
    getStatuses: typeof checkMultiple,
  ): Promise<boolean> {
    return (
      permissions.length === 0 ||
      Object.values(await getStatuses(permissions)).every(isGranted)
    );
  }

  return {
    hasAccess: () => resolveAccess(checkMultiple),
    requestAccess: () => resolveAccess(requestMultiple),
    openSettings: () => openSettings('application'),
  };
}
