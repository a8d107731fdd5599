import {
  expectText,
  getSlider,
  performAccessibilityAction,
  playTo,
  pressBackButton,
  setSlider,
  tapButton,
} from './support/actions';
import {
  emitAppState,
  emitVideoEvent,
  getSeekTimesMs,
  getVideo,
} from './support/platform';
import { listGalleryUris, startExport } from './support/scenarios';

let fakes;

beforeEach(async () => {
  fakes = await startExport();
  await tapButton('Play');
});

test('starts playing the saved video', () => {
  expect([getVideo().props.src.uri]).toEqual(listGalleryUris(fakes));
  expect(getVideo()).toHaveProp('paused', false);
});

test('shows the position', async () => {
  await playTo(12_000);

  expectText('0:12 / 1:20');
});

test('seeks with the slider', async () => {
  await setSlider('Playback position', 50);

  expect(getSeekTimesMs()).toEqual([39_750]);
});

test('seeks with a screen reader', async () => {
  await performAccessibilityAction(getSlider('Playback position'), 'increment');

  expect(getSeekTimesMs()).toEqual([795]);
});

test('plays from the start after the end', async () => {
  emitVideoEvent('End');

  await tapButton('Play');

  expect(getSeekTimesMs()).toEqual([0]);
});

test('pauses and shares on Share', async () => {
  await tapButton('Share');

  expect(getVideo()).toHaveProp('paused', true);
  expect(fakes.shareSheet.sharedUris).toEqual(listGalleryUris(fakes));
});

test('pauses when the app goes to the background', () => {
  emitAppState('background');

  expect(getVideo()).toHaveProp('paused', true);
});

test('releases the player when the screen is left', async () => {
  const video = getVideo();

  await pressBackButton();

  expect(video).not.toBeOnTheScreen();
});

test('says what to do when the video cannot be played', () => {
  emitVideoEvent('Error', { error: {} });

  expectText("Can't play this video");
});
