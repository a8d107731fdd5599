import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/errors';
import type { Records } from '../../domain/records';
import { segmentSchema, type Segment } from '../../domain/segments';
import type { AppDependencies } from '../../modules/AppDependencies';
import {
  EMPTY_RECORDS,
  RECORD_KEYS,
  RECORD_SCHEMAS,
  validateNewRecords,
  type RecordKey,
} from './recordSchemas';
import { parseStoredValue, serializeStoredValue } from './storedValue';

const SEGMENTS_PREFIX = 'segments/';
const BACKUP_PREFIX = 'backup/';

export interface Changes extends Partial<Records> {
  projectSegments?: { projectId: string; segments: Segment[] };
}

/** Receives the latest records, and returns the lists that it replaces. */
export type Transaction = (records: Records) => Changes;

/** Holds the stored records in memory, and writes one transaction at a time. */
export class StorageService {
  readonly state = createStore<Records>(() => EMPTY_RECORDS);

  private readonly mutex = new Mutex();
  private readonly unreadKeys = new Set(RECORD_KEYS);
  /** The text of each damaged value, by key, until it has a backup. */
  private readonly damagedValues = new Map<string, string>();
  /** The records as last read or written, to find the keys that changed. */
  private storedRecords = EMPTY_RECORDS;

  constructor(
    private readonly dependencies: Pick<
      AppDependencies,
      'keyValueStore' | 'generateId'
    >,
  ) {}

  /** Never rejects: a key that cannot be read stays empty until a write. */
  async loadRecords(): Promise<void> {
    await this.mutex.runExclusive(() => this.readUnreadKeys());
  }

  /** Applies `transaction`, or rejects and leaves the records as they were. */
  async commit(transaction: Transaction): Promise<void> {
    await this.mutex.runExclusive(async () => {
      await this.readUnreadKeys();
      if (!this.hasReadAllKeys()) {
        throw new AppError(
          'STORAGE_FAILED',
          `Cannot write while keys are unreadable: ${[...this.unreadKeys]}`,
        );
      }
      const previous = this.state.getState();
      const { projectSegments, ...changes } = transaction(previous);
      const records = { ...previous, ...changes };
      validateNewRecords(records, previous);
      await this.writeRecords(records, projectSegments);
      this.state.setState(records);
    });
  }

  /**
   * Records how a job ended. The job has ended whether or not the write
   * succeeds, so the records change in memory even when this rejects, and the
   * next write stores them.
   */
  async commitOutcome(
    transaction: (records: Records) => Partial<Records>,
  ): Promise<void> {
    await this.mutex.runExclusive(async () => {
      const previous = this.state.getState();
      const records = { ...previous, ...transaction(previous) };
      try {
        await this.writeRecords(records);
      } finally {
        this.state.setState(records);
      }
    });
  }

  /** Resolves with an empty list if the segments are absent or unreadable. */
  async readSegments(projectId: string): Promise<Segment[]> {
    return this.mutex.runExclusive(() =>
      this.readValue(SEGMENTS_PREFIX + projectId, segmentSchema).catch(
        () => [],
      ),
    );
  }

  async deleteSegments(projectIds: string[]): Promise<void> {
    const keys = projectIds.map(projectId => SEGMENTS_PREFIX + projectId);
    await this.dependencies.keyValueStore.removeMany(keys);
  }

  async listSegmentProjectIds(): Promise<string[]> {
    return this.listKeySuffixes(SEGMENTS_PREFIX);
  }

  hasReadAllKeys(): boolean {
    return this.unreadKeys.size === 0;
  }

  /** False if stored records of this type may be absent from `state`. */
  async hasAllRecords(key: RecordKey): Promise<boolean> {
    if (this.unreadKeys.has(key) || this.damagedValues.has(key)) {
      return false;
    }
    const backupIds = await this.listKeySuffixes(`${BACKUP_PREFIX}${key}/`);
    return backupIds.length === 0;
  }

  private async listKeySuffixes(prefix: string): Promise<string[]> {
    const keys = await this.dependencies.keyValueStore.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  private async readValue<Item>(
    key: string,
    itemSchema: z.ZodType<Item>,
  ): Promise<Item[]> {
    const text = await this.dependencies.keyValueStore.getItem(key);
    const { items, isDamaged } = parseStoredValue(text, itemSchema);
    if (text !== null && isDamaged) {
      this.damagedValues.set(key, text);
    }
    return items;
  }

  private async readUnreadKeys(): Promise<void> {
    const reads = [...this.unreadKeys].map(async key => {
      const items = await this.readValue<unknown>(key, RECORD_SCHEMAS[key]);
      this.unreadKeys.delete(key);
      this.storedRecords = { ...this.storedRecords, [key]: items };
      this.state.setState({ [key]: items });
    });
    await Promise.allSettled(reads);
  }

  private async writeRecords(
    records: Records,
    projectSegments?: Changes['projectSegments'],
  ): Promise<void> {
    const { keyValueStore, generateId } = this.dependencies;
    const entries: Record<string, string> = {};
    for (const key of RECORD_KEYS) {
      if (records[key] !== this.storedRecords[key]) {
        entries[key] = serializeStoredValue(records[key]);
      }
    }
    if (projectSegments) {
      const { projectId, segments } = projectSegments;
      entries[SEGMENTS_PREFIX + projectId] = serializeStoredValue(segments);
    }

    // A backup is written in the same batch that replaces the damaged value.
    const writtenKeys = Object.keys(entries);
    for (const [key, text] of this.damagedValues) {
      if (writtenKeys.includes(key)) {
        entries[`${BACKUP_PREFIX}${key}/${generateId()}`] = text;
      }
    }

    try {
      await keyValueStore.setMany(entries);
    } catch (error) {
      throw new AppError(
        'STORAGE_FAILED',
        `Cannot write keys ${writtenKeys}: ${error}`,
      );
    }
    this.storedRecords = records;
    writtenKeys.forEach(key => this.damagedValues.delete(key));
  }
}
