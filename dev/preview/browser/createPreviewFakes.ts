import { AppError } from '../../../src/domain/errors';
import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../fakes/createFakeDependencies';
import { getSampleUri } from '../protocol';
import { captureFrame } from './captureFrame';
import { type FakeOptions, SOURCE_VARIANTS } from './queryOptions';

/** What every fake video plays, and every fake thumbnail shows. */
const PLAYBACK_URI = getSampleUri('night-circuit.mp4');

function applyOptions(fakes: FakeDependencies, options: FakeOptions): void {
  const { engine, fileSystem, keyValueStore, picker } = fakes;
  if (options.source) {
    Object.assign(engine.probe, SOURCE_VARIANTS[options.source]);
  }
  engine.loudnessProfile = options.loudness;
  engine.faults = options.fault;
  engine.stepDelayMs = options.stepDelayMs;
  engine.isInAlbum = options.photos !== 'limited';
  fileSystem.freeBytes = options.freeBytes ?? fileSystem.freeBytes;
  keyValueStore.isWriteFailing = options.storage === 'failing';
  if (options.pickerFault) {
    picker.outcome = new AppError(
      options.pickerFault,
      'Simulated failure of pickVideo',
    );
  }
  if (options.sourceFile === 'missing') {
    engine.isUriReadable = async () => false;
  }
}

/** The test fakes, set up from the URL, with URIs that a browser can load. */
export async function createPreviewFakes(
  options: FakeOptions,
): Promise<FakeDependencies> {
  const fakes = createFakeDependencies();
  applyOptions(fakes, options);

  const { width, height } = fakes.engine.probe;
  const frameUri = await captureFrame(PLAYBACK_URI, width / height);
  // The fragment keeps the URIs of different files distinct.
  fakes.fileSystem.getFileUri = path =>
    `${path.endsWith('.jpg') ? frameUri : PLAYBACK_URI}#${encodeURI(path)}`;
  return fakes;
}
