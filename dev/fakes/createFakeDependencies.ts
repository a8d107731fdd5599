import type { AppDependencies } from '../../src/modules/AppDependencies';
import { FakeMediaPermissions } from './FakeMediaPermissions';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSilenceEngine } from './FakeSilenceEngine';
import { FakeVideoPicker } from './FakeVideoPicker';
import { MemoryFileSystem } from './MemoryFileSystem';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

export interface FakeDependencies extends AppDependencies {
  engine: FakeSilenceEngine;
  fileSystem: MemoryFileSystem;
  keyValueStore: MemoryKeyValueStore;
  picker: FakeVideoPicker;
  permissions: FakeMediaPermissions;
  shareSheet: FakeShareSheet;
}

export function createFakeDependencies(): FakeDependencies {
  const fileSystem = new MemoryFileSystem();
  return {
    engine: new FakeSilenceEngine(fileSystem),
    fileSystem,
    keyValueStore: new MemoryKeyValueStore(),
    picker: new FakeVideoPicker(fileSystem),
    permissions: new FakeMediaPermissions(),
    shareSheet: new FakeShareSheet(),
    generateId: () => crypto.randomUUID(),
    getSystemLanguageTags: () => ['en-GB'],
  };
}
