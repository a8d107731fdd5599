export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** Access to the app's own directories. Paths are absolute, not URIs. */
export interface FileSystem {
  /** Persistent, and excluded from cloud backup. */
  readonly dataDirectory: string;
  /** The OS may purge it at any time. */
  readonly cacheDirectory: string;
  /** Returns the URI by which the engine, images and players open `path`. */
  getFileUri(path: string): string;
  getFreeBytes(): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  /** Resolves with an empty list if `directory` does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readFileAsBase64(path: string): Promise<string>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(directory: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves without effect if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}
