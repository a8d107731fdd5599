import { Platform } from 'react-native';
import appManifest from '../../app.json';
import packageManifest from '../../package.json';

export const APP_NAME = appManifest.displayName;
export const APP_VERSION = packageManifest.version;

/** iOS has no Movies directory: its album is in Photos. */
export const GALLERY_LOCATION =
  Platform.OS === 'ios' ? `Photos/${APP_NAME}` : `Movies/${APP_NAME}`;
