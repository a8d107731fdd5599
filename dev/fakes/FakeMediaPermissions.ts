import type { MediaPermissions } from '../../src/modules/MediaPermissions';

export class FakeMediaPermissions implements MediaPermissions {
  isGranted = true;
  openSettingsCount = 0;

  async hasAccess(): Promise<boolean> {
    return this.isGranted;
  }

  async requestAccess(): Promise<boolean> {
    return this.isGranted;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount++;
  }
}
