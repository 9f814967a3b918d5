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

const fileContent = { byteCount: z.int().nonnegative(), sha256: z.string() };

const entrySchema = z.object({
  record: syncRecordSchema,
  /** The original, audio or avatar. Null if the record has none, or the device did not have it. */
  file: z
    .object({ path: createPathSchema('(originals|voice-notes|avatars)'), ...fileContent })
    .nullable(),
  /** The cropped page, for use without the app or without an intact `file`. */
  page: z.object({ path: createPathSchema('pages'), ...fileContent }).nullable(),
});

/** The fields that every format version has. */
export const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

export const continuationSchema = z.object({ entries: z.array(entrySchema) });

export const manifestSchema = z.object({
  ...headerSchema.shape,
  createdAt: z.iso.datetime(),
  /** Includes the drawings in `continuations` and in Recently deleted. */
  drawingCount: z.int(),
  /** The files that list further entries, in order. */
  continuations: z.array(z.object({ path: createPathSchema('manifests'), ...fileContent })),
  ...continuationSchema.shape,
});

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupEntry = z.infer<typeof entrySchema>;
export type BackupFile = NonNullable<BackupEntry['file']>;
