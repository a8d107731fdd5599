import { fireEvent, screen } from '@testing-library/react-native';
import { TransportBar } from '../editor/TransportBar';
import { WaveformPlot } from '../editor/WaveformPlot';
import {
  dragSlider,
  expectText,
  getSlider,
  playTo,
  returnToApp,
  scrubWaveform,
  setSlider,
  tapButton,
  tapWaveform,
} from './support/actions';
import {
  emitAppState,
  emitVideoEvent,
  getSeekTimesMs,
  getVideo,
} from './support/platform';
import { waitUntilSettled } from './support/renderApp';
import { openAnalyzedEditor, removeFiles } from './support/scenarios';

let fakes;

beforeEach(async () => {
  fakes = await openAnalyzedEditor();
});

test('plays on Play', async () => {
  await tapButton('Play');

  expect(getVideo()).toHaveProp('paused', false);
});

test('pauses on Pause', async () => {
  await tapButton('Play');

  await tapButton('Pause');

  expect(getVideo()).toHaveProp('paused', true);
});

test('plays through a cut without Preview kept', async () => {
  await tapButton('Play');

  await playTo(5500);

  expect(getSeekTimesMs()).toEqual([]);
  expectText('0:06 / 2:00');
});

test('jumps over a cut with Preview kept', async () => {
  await tapButton('Preview kept');

  await playTo(5000);

  expect(getSeekTimesMs()).toEqual([7850]);
});

test('previews the cuts of the latest settings', async () => {
  await tapButton('Preview kept');
  await dragSlider('Sensitivity', -60);

  await playTo(5000);

  expect(getSeekTimesMs()).toEqual([]);
});

test('Next cut plays from just before the seam', async () => {
  await tapButton('Next cut');

  expect(getSeekTimesMs()).toEqual([3650]);
  expect(getVideo()).toHaveProp('paused', false);
});

test('Previous cut plays from just before the previous seam', async () => {
  await tapWaveform(18 / 30);

  await tapButton('Previous cut');

  expect(getSeekTimesMs()).toEqual([18_000, 11_650]);
});

test('moves the viewport when the playhead leaves the visible range', async () => {
  await tapButton('Play');

  await playTo(30_500);

  expect(getSlider('Waveform')).toHaveAccessibilityValue({
    text: '0:26 to 0:56',
  });
});

describe('playback stops', () => {
  beforeEach(() => tapButton('Play'));

  test('when the user scrubs', async () => {
    await scrubWaveform([0.2, 0.4]);

    expect(getVideo()).toHaveProp('paused', true);
  });

  test('when another screen opens', async () => {
    const video = getVideo();

    await tapButton('Export');

    expect(video).toHaveProp('paused', true);
  });

  test('when the app goes to the background', () => {
    emitAppState('background');

    expect(getVideo()).toHaveProp('paused', true);
  });

  test('when headphones are unplugged', () => {
    emitVideoEvent('AudioBecomingNoisy');

    expect(getVideo()).toHaveProp('paused', true);
  });

  test('when another app takes the audio focus', () => {
    fireEvent(getVideo(), 'audioFocusChanged', {
      nativeEvent: { hasAudioFocus: false },
    });

    expect(getVideo()).toHaveProp('paused', true);
  });

  test('when the source disappears', async () => {
    const restoreSource = removeFiles(fakes, '/originals');
    emitVideoEvent('Error', { error: {} });
    await waitUntilSettled();
    restoreSource();

    await returnToApp();

    expect(getVideo()).toHaveProp('paused', true);
  });
});

describe('rendering', () => {
  /** A component that renders gives its children new props objects. */
  async function detectRenders(action) {
    const getChildProps = () =>
      [TransportBar, WaveformPlot].map(
        type => screen.UNSAFE_getByType(type).props,
      );
    const previousProps = getChildProps();
    await action();
    const [editor, waveform] = getChildProps().map(
      (props, index) => props !== previousProps[index],
    );
    return { editor, waveform };
  }

  test('a saved setting renders the Editor and the waveform', async () => {
    const renders = await detectRenders(() => setSlider('Sensitivity', -30));

    expect(renders).toEqual({ editor: true, waveform: true });
  });

  test('playback renders neither', async () => {
    const renders = await detectRenders(async () => {
      await tapButton('Preview kept');
      await playTo(5000);
      await playTo(9000);
    });

    expectText('0:09 / 2:00');
    expect(renders).toEqual({ editor: false, waveform: false });
  });

  test('scrubbing renders neither', async () => {
    const renders = await detectRenders(() => scrubWaveform([0.1, 0.3, 0.6]));

    expectText('0:18 / 2:00');
    expect(renders).toEqual({ editor: false, waveform: false });
  });
});
