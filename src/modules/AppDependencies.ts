import type { FileSystem } from './FileSystem';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaPermissions } from './MediaPermissions';
import type { ShareSheet } from './ShareSheet';
import type { SilenceEngine } from './SilenceEngine';
import type { VideoPicker } from './VideoPicker';

/** Everything that the entry point passes to the app. */
export interface AppDependencies {
  engine: SilenceEngine;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  picker: VideoPicker;
  permissions: MediaPermissions;
  shareSheet: ShareSheet;
  /** Returns a new UUID. */
  generateId(): string;
  /** Returns the system's BCP 47 language tags, most preferred first. */
  getSystemLanguageTags(): string[];
}
