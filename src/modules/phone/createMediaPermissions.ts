import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { MediaPermissions } from '../MediaPermissions';

/** From Android 10, an app adds to MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

function getSavePermission(): Permission | null {
  if (Platform.OS === 'android') {
    return Platform.Version < SCOPED_STORAGE_API_LEVEL
      ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
      : null;
  }
  // Add-only access allows neither an album nor playing the saved video.
  return PERMISSIONS.IOS.PHOTO_LIBRARY;
}

function isGranted(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export function createMediaPermissions(): MediaPermissions {
  const permission = getSavePermission();
  return {
    hasAccess: async () => !permission || isGranted(await check(permission)),
    requestAccess: async () =>
      !permission || isGranted(await request(permission)),
    openSettings: () => openSettings('application'),
  };
}
