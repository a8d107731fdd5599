import type { KeyValueStore } from '../../src/modules/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** `getItem` rejects for these keys. */
  readonly unreadableKeys = new Set<string>();
  isWriteFailing = false;
  writeCount = 0;

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`Simulated read failure for key ${key}`);
    }
    return this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.beginWrite();
    Object.entries(entries).forEach(([key, text]) =>
      this.values.set(key, text),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.beginWrite();
    keys.forEach(key => this.values.delete(key));
  }

  private beginWrite(): void {
    if (this.isWriteFailing) {
      throw new Error('Simulated write failure');
    }
    this.writeCount++;
  }
}
