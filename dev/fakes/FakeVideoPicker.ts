import type { PickedVideo, VideoPicker } from '../../src/modules/VideoPicker';
import type { MemoryFileSystem } from './MemoryFileSystem';

/** Picks a new file on each call, as an original (Android) or a copy (iOS). */
export class FakeVideoPicker implements VideoPicker {
  fileName = 'Night circuit final.mp4';
  outcome: PickedVideo['kind'] | 'dismissed' | Error = 'original';

  private pickCount = 0;

  constructor(private readonly fileSystem: MemoryFileSystem) {}

  async pickVideo(): Promise<PickedVideo | null> {
    const { fileName, outcome } = this;
    if (outcome instanceof Error) {
      throw outcome;
    }
    if (outcome === 'dismissed') {
      return null;
    }
    const directory = outcome === 'original' ? '/originals' : '/tmp';
    const path = `${directory}/picked-${++this.pickCount}.mp4`;
    this.fileSystem.files.set(path, new Uint8Array(1));
    return outcome === 'original'
      ? { kind: 'original', fileName, uri: this.fileSystem.getFileUri(path) }
      : { kind: 'copy', fileName, path };
  }
}
