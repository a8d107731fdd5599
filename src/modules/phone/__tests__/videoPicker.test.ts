import { NativeModules } from 'react-native';

// The library's JavaScript runs as it is; only its native module is replaced.
const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = { launchImageLibrary };
const { videoPicker } = require('../videoPicker');

afterEach(() => jest.useRealTimers());

function pickWithResponse(response) {
  launchImageLibrary.mockImplementation((_options, respond) =>
    respond(response),
  );
  return videoPicker.pickVideo();
}

test('asks for one video, without transcoding or a permission prompt', async () => {
  await pickWithResponse({ didCancel: true });

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    mediaType: 'video',
    selectionLimit: 1,
    assetRepresentationMode: 'current',
    includeExtra: false,
  });
});

test('resolves with null when the picker is dismissed', async () => {
  expect(await pickWithResponse({ didCancel: true })).toBeNull();
});

test('returns a content URI unchanged, as the original', async () => {
  const uri = 'content://com.android.providers.media.documents/video%3A42';

  const video = await pickWithResponse({
    assets: [{ uri, fileName: 'raid.mp4' }],
  });

  expect(video).toEqual({ kind: 'original', fileName: 'raid.mp4', uri });
});

test('returns a file URI as the decoded path of a copy', async () => {
  const fileName = '100% run #2 実況.mov';
  const uri = 'file:///tmp/100%25%20run%20%232%20%E5%AE%9F%E6%B3%81.mov';

  const video = await pickWithResponse({ assets: [{ uri, fileName }] });

  expect(video).toEqual({ kind: 'copy', fileName, path: `/tmp/${fileName}` });
});

test.each([
  ['no display name', null],
  ['its media id as its display name', '1000000034.mp4'],
])('names a video with %s after the time', async (_description, fileName) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 4, 30) });
  const uri = 'content://media/picker/0/photopicker/media/1000000034';

  const video = await pickWithResponse({ assets: [{ uri, fileName }] });

  expect(video.fileName).toMatch(/10.*4.30/);
});

test('rejects a permission error with PERMISSION_DENIED', async () => {
  await expect(
    pickWithResponse({ errorCode: 'permission' }),
  ).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
});

test.each([
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'Error Domain=NSCocoaErrorDomain Code=640 "There isn’t enough space."',
  'Error Domain=NSItemProviderErrorDomain Code=-1000 UserInfo={NSUnderlyingError=0x1 {Error Domain=NSPOSIXErrorDomain Code=28}}',
])('rejects with NO_SPACE for "%s"', async errorMessage => {
  await expect(
    pickWithResponse({ errorCode: 'others', errorMessage }),
  ).rejects.toMatchObject({ code: 'NO_SPACE' });
});

test.each([
  { errorCode: 'others', errorMessage: 'Activity error' },
  { errorCode: 'others' },
  { assets: [] },
])('rejects with IMPORT_FAILED for %j', async response => {
  await expect(pickWithResponse(response)).rejects.toMatchObject({
    code: 'IMPORT_FAILED',
  });
});
