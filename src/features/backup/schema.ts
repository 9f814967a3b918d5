import { z } from 'zod';

import { syncRecordSchema } from '@/features/records';
import { createPathSchema } from '@/lib/database/syncedFields';

export const FORMAT_NAME = 'cornersun-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
/** Holds the checksum of `MANIFEST_PATH`, which holds those of all other files. */
export const CHECKSUM_PATH = 'manifest.sha256';
/** Written first and deleted last, so that an interrupted backup is recognizable in Files too. */
export const INCOMPLETE_MARKER_PATH = 'INCOMPLETE.txt';

/** These limits apply to each manifest file, and bound the memory that reading one takes. */
export const MAX_ENTRY_COUNT = 500;
export const MAX_MANIFEST_BYTE_COUNT = 8_000_000;

function createFileSchema(directory: string): z.ZodType<BackupFile> {
  return z.object({
    path: createPathSchema(directory),
    byteCount: z.int().nonnegative(),
    sha256: z.string(),
  });
}

/** Checks the length before any item, and omits each invalid item so that it costs no other. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .custom<unknown[]>(Array.isArray)
    .check(z.maxLength(MAX_ENTRY_COUNT))
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

const entrySchema = z.object({
  record: syncRecordSchema,
  /** The original, audio or avatar. Null if the record has none, or the device did not have it. */
  file: createFileSchema('(originals|voice-notes|avatars)').nullable().catch(null),
  /** The cropped page, for use without the app or without an intact `file`. */
  page: createFileSchema('pages').nullable().catch(null),
});

/** The fields that every format version has. */
export const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

export const continuationSchema = z.object({ entries: createListSchema(entrySchema) });

export const manifestSchema = z.object({
  ...headerSchema.shape,
  createdAt: z.coerce.date(),
  /** Includes the drawings in `continuations` and in Recently deleted. */
  drawingCount: z.int(),
  /** The files that list further entries, in order. */
  continuations: createListSchema(createFileSchema('manifests')),
  ...continuationSchema.shape,
});

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupEntry = z.infer<typeof entrySchema>;

export interface BackupFile {
  path: string;
  byteCount: number;
  sha256: string;
}
