import { mapValues, omit } from 'es-toolkit/object';
import { z } from 'zod';

import {
  type Artist,
  type Drawing,
  drawings,
  type UnsyncedColumn,
  type VoiceNote,
} from './schema/records';

// These limits apply at input, in graphemes. Longer stored or synced text stays valid.
export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

const INVALID_PATH_MESSAGE = 'path must be a file name inside its directory';

/** Accepts only a plain file name directly inside `directory`. */
export function createPathSchema(directory: string): z.ZodString {
  return z.string().regex(new RegExp(`^${directory}/[\\w-]+\\.\\w+$`), INVALID_PATH_MESSAGE);
}

export const idSchema = z.string().regex(/^[\w-]+$/);
export const timestampSchema = z.int();
const pointSchema = z.looseObject({ x: z.number(), y: z.number() });
const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);

/** Requires a schema for each column of `Row` that is not declared as unsynced. */
type SyncedShape<Row> = { [Field in Exclude<keyof Row, UnsyncedColumn>]: z.ZodType<Row[Field]> };

/**
 * The fields that sync and backups carry. A field takes its default when a record lacks it, as the
 * records of an earlier release do. `PURGED_VALUES` derives from the defaults too.
 */
export const SYNCED_SHAPES = {
  artists: {
    name: z.string(),
    birthday: z.iso.date().nullable(),
    avatarKind: z.enum(['preset', 'photo']),
    avatarRef: z.string(),
    createdAt: timestampSchema,
    deleted: z.boolean(),
  } satisfies SyncedShape<Artist>,

  drawings: {
    artistId: idSchema,
    position: z.number(),
    originalPath: createPathSchema('originals'),
    originalWidth: z.int().positive(),
    originalHeight: z.int().positive(),
    focalLength: z.number().positive().nullable().default(null),
    sourceChecksum: z.string().nullable().default(null),
    corners: cornersSchema,
    autoCorners: cornersSchema.nullable(),
    rotation: z.literal([0, 90, 180, 270]),
    lightMode: z.enum(drawings.lightMode.enumValues).default('original'),
    title: z.string().default(''),
    note: z.string().default(''),
    drawnAt: z.iso.date(),
    drawnPrecision: z.enum(drawings.drawnPrecision.enumValues).default('day'),
    savedAt: timestampSchema,
    savedOn: z.iso.date().nullable().default(null),
    favorite: z.boolean(),
    needsReview: z.boolean(),
    voiceNoteId: idSchema.nullable(),
    deleted: z.boolean(),
    deletedAt: timestampSchema.nullable(),
    purgedAt: timestampSchema.nullable(),
  } satisfies SyncedShape<Drawing>,

  voiceNotes: {
    drawingId: idSchema,
    path: createPathSchema('voice-notes'),
    durationMs: z.number().nonnegative(),
    createdAt: timestampSchema,
    deleted: z.boolean(),
  } satisfies SyncedShape<VoiceNote>,
};

type SyncedShapes = typeof SYNCED_SHAPES;

export const SYNCED_FIELDS = mapValues(SYNCED_SHAPES, (shape) => Object.keys(shape)) as {
  [Table in keyof SyncedShapes]: (keyof SyncedShapes[Table])[];
};

export const DELETION_FIELDS: ('deleted' | 'deletedAt')[] = ['deleted', 'deletedAt'];

/** The fields of a group are valid only together, so a merge takes all of them from one side. */
const FIELD_GROUPS: string[][] = [
  ['avatarKind', 'avatarRef'],
  ['drawnAt', 'drawnPrecision'],
  DELETION_FIELDS,
];

export const DRAWING_DEFAULTS = z.object(SYNCED_SHAPES.drawings).partial().parse({});

/**
 * What a purge writes. The omitted fields say nothing about the family, and a version 1 device
 * that undeletes the drawing has no copy of them.
 */
export const PURGED_VALUES = omit(DRAWING_DEFAULTS, [
  'focalLength',
  'lightMode',
  'drawnPrecision',
  'savedOn',
]);

/** What deleting an artist writes. */
export const ERASED_PROFILE = {
  name: '',
  birthday: null,
  avatarKind: 'preset',
  avatarRef: '',
} as const;

/** Returns the fields that merge as one value with `field`, including `field`. */
export function getFieldGroup(field: string): string[] {
  return FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];
}

/** Returns when `field` was last written, or 0 if `record` is older than the field. */
export function getFieldTimestamp(record: Pick<Drawing, 'fieldUpdatedAt'>, field: string): number {
  return record.fieldUpdatedAt[field] ?? 0;
}

export function getLatestTimestamp(
  record: Pick<Drawing, 'fieldUpdatedAt'>,
  fields: string[],
): number {
  return Math.max(...fields.map((field) => getFieldTimestamp(record, field)));
}
