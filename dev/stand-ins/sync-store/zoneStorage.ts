import fs from 'node:fs';
import nodePath from 'node:path';

import { noop } from 'es-toolkit/function';

/** A zone is an append-only log. A change token is valid only in the generation that issued it. */
export type LogEntry =
  | { type: 'generation'; name: string }
  | { type: 'record'; name: string; payload: string; version: string }
  | { type: 'upload' | 'deletion'; name: string };

export interface ZoneStorage {
  readLog(): LogEntry[];
  appendEntry(entry: LogEntry): void;
  readFile(name: string): Uint8Array;
  writeFile(name: string, bytes: Uint8Array): void;
  deleteFile(name: string): void;
  deleteAll(): void;
}

export function createMemoryStorage(): ZoneStorage {
  const contents = new Map<string, Uint8Array>();

  return {
    readLog: () => [],
    appendEntry: noop,
    readFile: (name) => contents.get(name)!,
    writeFile: (name, bytes) => contents.set(name, bytes),
    deleteFile: (name) => contents.delete(name),
    deleteAll: () => contents.clear(),
  };
}

export function createDirectoryStorage(directory: string): ZoneStorage {
  const logPath = nodePath.join(directory, 'log.jsonl');
  const filesDirectory = nodePath.join(directory, 'files');

  /** The encoding removes every separator, so the result is inside `filesDirectory`. */
  function getFilePath(name: string): string {
    return nodePath.join(filesDirectory, encodeURIComponent(name));
  }

  return {
    readLog() {
      if (!fs.existsSync(logPath)) return [];
      const lines = fs.readFileSync(logPath, 'utf8').trimEnd().split('\n');
      return lines.map((line) => JSON.parse(line));
    },
    appendEntry(entry) {
      fs.mkdirSync(filesDirectory, { recursive: true });
      fs.appendFileSync(logPath, `${JSON.stringify(entry)}\n`);
    },
    readFile: (name) => fs.readFileSync(getFilePath(name)),
    writeFile: (name, bytes) => fs.writeFileSync(getFilePath(name), bytes),
    deleteFile: (name) => fs.rmSync(getFilePath(name)),
    deleteAll: () => fs.rmSync(directory, { recursive: true, force: true }),
  };
}
