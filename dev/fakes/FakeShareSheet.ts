import type { ShareSheet } from '../../src/modules/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedUris: string[] = [];

  async shareVideo(uri: string): Promise<void> {
    this.sharedUris.push(uri);
  }
}
