import { NativeModules, Platform } from 'react-native';

// The library's JavaScript runs as it is; only its native module is replaced.
const nativeModule = {
  getConstants: () => ({
    CachesDirectoryPath: '/app/Caches',
    DocumentDirectoryPath: '/app/files',
    LibraryDirectoryPath: '/app/Library',
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
};
NativeModules.ReactNativeFs = nativeModule;
const { createFileSystem } = require('../createFileSystem');

const fileSystem = createFileSystem();

test.each([
  ['ios', '/app/Library/Application Support/Lullcut'],
  ['android', '/app/files/Lullcut'],
])('keeps data on %s in %s', (os, expectedDirectory) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createFileSystem().dataDirectory).toBe(expectedDirectory);
});

test('excludes a new directory from iCloud backup', async () => {
  await fileSystem.createDirectory('/app/sources');

  expect(nativeModule.mkdir).toHaveBeenCalledWith('/app/sources', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('percent-encodes the path in a file URI', () => {
  expect(fileSystem.getFileUri('/Application Support/100% #1?.mp4')).toBe(
    'file:///Application%20Support/100%25%20%231%3F.mp4',
  );
});

test('reads bytes that are not valid UTF-8 unchanged', async () => {
  const base64 = Buffer.from([0x00, 0x00, 0xc8, 0xc2]).toString('base64');
  nativeModule.readFile.mockResolvedValue(base64);

  expect(await fileSystem.readFileAsBase64('/app/loudness')).toBe(base64);
});

test('reports the free space of internal storage', async () => {
  nativeModule.getFSInfo.mockResolvedValue({ freeSpace: 5, freeSpaceEx: 9 });

  expect(await fileSystem.getFreeBytes()).toBe(5);
});

test('lists files but not subdirectories', async () => {
  nativeModule.exists.mockResolvedValue(true);
  nativeModule.readDir.mockResolvedValue([
    { name: 'a.f32', size: 720, type: '0' },
    { name: 'renders', size: 64, type: '1' },
  ]);

  expect(await fileSystem.listFiles('/app')).toEqual([
    { name: 'a.f32', sizeBytes: 720 },
  ]);
});

test('lists a missing directory as empty', async () => {
  nativeModule.exists.mockResolvedValue(false);
  nativeModule.readDir.mockRejectedValue(new Error('Folder does not exist'));

  expect(await fileSystem.listFiles('/app/missing')).toEqual([]);
});

test('resolves when the file to delete is missing', async () => {
  nativeModule.exists.mockResolvedValue(false);
  nativeModule.unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(fileSystem.deleteFile('/app/missing')).resolves.toBeUndefined();
});

test('rejects when an existing file cannot be deleted', async () => {
  nativeModule.exists.mockResolvedValue(true);
  nativeModule.unlink.mockRejectedValue(new Error('EPERM'));

  await expect(fileSystem.deleteFile('/app/locked')).rejects.toThrow('EPERM');
});
