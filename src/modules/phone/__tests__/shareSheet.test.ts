import { NativeModules, Platform } from 'react-native';

// The library's JavaScript runs as it is; only its native module is replaced.
const open = jest.fn();
NativeModules.RNShare = {
  open,
  isBase64File: async () => false,
  getConstants: () => ({}),
};
const { shareSheet } = require('../shareSheet');

const VIDEO_URI = 'file:///Caches/raid%20night.mp4';

test('shares the URI as an MP4 video', async () => {
  open.mockResolvedValue({ success: true });

  await shareSheet.shareVideo(VIDEO_URI);

  expect(open.mock.lastCall[0]).toMatchObject({
    urls: [VIDEO_URI],
    type: 'video/mp4',
  });
});

test('passes a content URI on Android as url, the option that the patch covers', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const url = 'content://media/external_primary/video/media/42';
  open.mockResolvedValue({ success: true });

  await shareSheet.shareVideo(url);
  platform.restore();

  expect(open.mock.lastCall[0]).toEqual({
    url,
    type: 'video/mp4',
    failOnCancel: false,
  });
});

test('resolves when the share sheet is dismissed', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(shareSheet.shareVideo(VIDEO_URI)).resolves.toBeUndefined();
});

test('rejects when the share sheet cannot open', async () => {
  open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareVideo(VIDEO_URI)).rejects.toThrow(
    'not_available',
  );
});
