import { randomUUID } from 'node:crypto';

import type { CloudKitResponse, CloudKitSaveResult } from '@modules/cloud-sync';

import type { ChangePage, RecordChange, ServerRecord } from '@/lib/services/syncStore';

import type { CloudZone } from './types';
import { createMemoryStorage, type LogEntry, type ZoneStorage } from './zoneStorage';

const MAX_RECORDS_PER_REQUEST = 400;

const ZONE_DELETED = { error: { code: 'zoneDeleted', message: 'zone does not exist' } } as const;
const NOT_FOUND = { error: { code: 'notFound', message: 'record does not exist' } } as const;

interface FakeZoneOptions {
  storage?: ZoneStorage;
  pageSize?: number;
}

/** A CloudKit record zone. Jest keeps it in memory, and the dev server in a directory. */
export class FakeZone implements CloudZone {
  private readonly storage: ZoneStorage;
  private readonly pageSize: number;
  private readonly latestEntries = new Map<string, LogEntry>();
  private log: LogEntry[] = [];
  /** Null while the zone does not exist. */
  private generation: string | null = null;

  constructor({ storage = createMemoryStorage(), pageSize = 100 }: FakeZoneOptions = {}) {
    this.storage = storage;
    this.pageSize = pageSize;
    storage.readLog().forEach((entry) => this.applyEntry(entry));
  }

  async createZone(): Promise<CloudKitResponse<null>> {
    if (!this.generation) this.appendEntry({ type: 'generation', name: randomUUID() });
    return { value: null };
  }

  async expireTokens(): Promise<CloudKitResponse<null>> {
    if (!this.generation) return ZONE_DELETED;
    this.appendEntry({ type: 'generation', name: randomUUID() });
    return { value: null };
  }

  async deleteZone(): Promise<CloudKitResponse<null>> {
    this.storage.deleteAll();
    this.latestEntries.clear();
    this.log = [];
    this.generation = null;
    return { value: null };
  }

  async saveRecords(changes: RecordChange[]): Promise<CloudKitResponse<CloudKitSaveResult>> {
    if (!this.generation) return ZONE_DELETED;
    if (changes.length > MAX_RECORDS_PER_REQUEST) {
      const message = `changes.length must be at most ${MAX_RECORDS_PER_REQUEST}`;
      return { error: { code: 'rejected', message } };
    }

    const result: CloudKitSaveResult = { records: [], failures: [] };
    for (const { key, payload, version } of changes) {
      if (version === (this.findRecord(key)?.version ?? null)) {
        this.appendEntry({ type: 'record', name: key, payload, version: randomUUID() });
      }
      const record = this.findRecord(key);
      if (record) result.records.push(record);
      else result.failures.push({ key, ...NOT_FOUND });
    }
    return { value: result };
  }

  /** A page omits superseded entries, so it can be empty, and it lists the rest newest first. */
  async fetchChanges(token: string | null): Promise<CloudKitResponse<ChangePage>> {
    if (!this.generation) return ZONE_DELETED;
    const [generation, startIndex] = token?.split(':') ?? [this.generation, '0'];
    if (generation !== this.generation) {
      return { error: { code: 'tokenExpired', message: `token ${token} has expired` } };
    }

    const endIndex = Math.min(Number(startIndex) + this.pageSize, this.log.length);
    const entries = this.log
      .slice(Number(startIndex), endIndex)
      .filter((entry) => this.latestEntries.get(entry.name) === entry)
      .reverse();
    return {
      value: {
        records: entries.flatMap(({ name }) => this.findRecord(name) ?? []),
        uploadedPaths: listNames(entries, 'upload'),
        deletedPaths: listNames(entries, 'deletion'),
        token: `${generation}:${endIndex}`,
        hasMore: endIndex < this.log.length,
      },
    };
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<CloudKitResponse<null>> {
    if (!this.generation) return ZONE_DELETED;
    this.storage.writeFile(path, bytes);
    this.appendEntry({ type: 'upload', name: path });
    return { value: null };
  }

  async readFile(path: string): Promise<CloudKitResponse<Uint8Array>> {
    if (!this.generation) return ZONE_DELETED;
    return this.hasFile(path) ? { value: this.storage.readFile(path) } : NOT_FOUND;
  }

  async deleteFile(path: string): Promise<CloudKitResponse<null>> {
    if (!this.generation) return ZONE_DELETED;
    if (!this.hasFile(path)) return NOT_FOUND;
    this.appendEntry({ type: 'deletion', name: path });
    this.storage.deleteFile(path);
    return { value: null };
  }

  findRecord(key: string): ServerRecord | null {
    const entry = this.latestEntries.get(key);
    if (entry?.type !== 'record') return null;
    return { key, payload: entry.payload, version: entry.version };
  }

  getChangeCount(): number {
    return this.log.length;
  }

  listRecordKeys(): string[] {
    return listNames([...this.latestEntries.values()], 'record');
  }

  listFilePaths(): string[] {
    return listNames([...this.latestEntries.values()], 'upload');
  }

  private hasFile(path: string): boolean {
    return this.latestEntries.get(path)?.type === 'upload';
  }

  private appendEntry(entry: LogEntry): void {
    this.storage.appendEntry(entry);
    this.applyEntry(entry);
  }

  private applyEntry(entry: LogEntry): void {
    this.log.push(entry);
    this.latestEntries.set(entry.name, entry);
    if (entry.type === 'generation') this.generation = entry.name;
  }
}

function listNames(entries: LogEntry[], type: LogEntry['type']): string[] {
  return entries.filter((entry) => entry.type === type).map(({ name }) => name);
}
