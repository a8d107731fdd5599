import { z } from 'zod';
import type { FileSystem } from '../../../src/modules/FileSystem';
import type { AppDirectories } from '../protocol';
import { defineMethod, type RemoteMethod } from './createMethodRouter';
import type { PathMapper } from './PathMapper';

type MethodName = Exclude<
  keyof FileSystem,
  keyof AppDirectories | 'getFileUri'
>;

export function createFileSystemMethods(
  fileSystem: FileSystem,
  { pathSchema }: PathMapper,
): Record<MethodName, RemoteMethod> {
  const onePathSchema = z.tuple([pathSchema]);
  return {
    getFreeBytes: defineMethod(z.tuple([]), () => fileSystem.getFreeBytes()),
    hasFile: defineMethod(onePathSchema, ([path]) => fileSystem.hasFile(path)),
    listFiles: defineMethod(onePathSchema, ([directory]) =>
      fileSystem.listFiles(directory),
    ),
    readFileAsBase64: defineMethod(onePathSchema, ([path]) =>
      fileSystem.readFileAsBase64(path),
    ),
    createDirectory: defineMethod(onePathSchema, ([directory]) =>
      fileSystem.createDirectory(directory),
    ),
    moveFile: defineMethod(
      z.tuple([pathSchema, pathSchema]),
      ([sourcePath, destinationPath]) =>
        fileSystem.moveFile(sourcePath, destinationPath),
    ),
    deleteFile: defineMethod(onePathSchema, ([path]) =>
      fileSystem.deleteFile(path),
    ),
  };
}
