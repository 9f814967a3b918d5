import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Quadrilateral, Rotation } from '@/shared/types/geometry';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import type { Retention } from '../retention';

// The tables whose rows sync. Timestamps are epoch milliseconds, and paths are relative to the
// documents directory. There are no foreign keys, because sync delivers records in any order.

const recordColumns = {
  id: text().primaryKey(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  /** Increases with each change to a synced field on this device. The merge does not read it. */
  updatedAt: integer().notNull(),
  /** Lacks the fields that are newer than the row. `getFieldTimestamp` reads it. */
  fieldUpdatedAt: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
  /** Set from the time that this device learns of a deletion until it has erased the content. */
  retention: text({ mode: 'json' }).$type<Retention>(),
};

export const artists = sqliteTable('artists', {
  ...recordColumns,
  name: text().notNull(),
  birthday: text().$type<CalendarDate>(),
  avatarKind: text({ enum: ['preset', 'photo'] }).notNull(),
  /** A preset name or a photo path, according to `avatarKind`. */
  avatarRef: text().notNull(),
  createdAt: integer().notNull(),
  /** What a deletion erased from the record. It stays on this device, in case the artist returns. */
  formerProfile: text({ mode: 'json' }).$type<{ name: string; birthday: CalendarDate | null }>(),
});

/** Each device derives these columns. Every other column syncs and is in `SYNCED_SHAPES`. */
const derivedDrawingColumns = {
  /** Null, like `thumbPath`, until this device has rendered the page or restored its image. */
  imagePath: text(),
  thumbPath: text(),
  imageWidth: integer().notNull(),
  imageHeight: integer().notNull(),
  /** True until the page has been rendered from the current `corners`, `rotation` and `lightMode`. */
  needsRender: integer({ mode: 'boolean' }).notNull(),
  /** `title` and `note` without case or accents. */
  searchText: text().notNull(),
};

export const drawings = sqliteTable(
  'drawings',
  {
    ...recordColumns,
    artistId: text().notNull(),
    position: real().notNull(),
    originalPath: text().notNull(),
    originalWidth: integer().notNull(),
    originalHeight: integer().notNull(),
    /** The photo's 35 mm equivalent focal length, or null if its file has none. */
    focalLength: real(),
    /** The SHA-256 digest of the imported file, or null for a shot. */
    sourceChecksum: text(),
    corners: text({ mode: 'json' }).$type<Quadrilateral>().notNull(),
    /** The detected corners, or null if no paper was found. Never changes. */
    autoCorners: text({ mode: 'json' }).$type<Quadrilateral>(),
    rotation: integer().$type<Rotation>().notNull(),
    lightMode: text({ enum: ['original', 'paperColor', 'clean'] })
      .notNull()
      .default('original'),
    title: text().notNull(),
    note: text().notNull(),
    /** For an approximate date, the middle day of its period. */
    drawnAt: text().$type<CalendarDate>().notNull(),
    drawnPrecision: text({ enum: ['age', 'year', 'month', 'day'] })
      .notNull()
      .default('day'),
    savedAt: integer().notNull(),
    /** The local day of `savedAt` where the drawing was saved, or null if that is unknown. */
    savedOn: text().$type<CalendarDate>(),
    favorite: integer({ mode: 'boolean' }).notNull(),
    needsReview: integer({ mode: 'boolean' }).notNull(),
    voiceNoteId: text(),
    deletedAt: integer(),
    purgedAt: integer(),
    ...derivedDrawingColumns,
  },
  (table) => [
    index('drawings_page_order').on(
      table.deleted,
      table.artistId,
      table.position,
      table.savedAt,
      table.id,
    ),
    index('drawings_drawn_date').on(table.deleted, table.artistId, table.drawnAt),
    index('drawings_needs_review').on(table.needsReview, table.deleted, table.artistId),
    index('drawings_needs_render').on(table.needsRender, table.deleted),
    // Covers search, the filters and the lists of rendered pages, so that they read no table rows.
    index('drawings_search').on(
      table.deleted,
      table.artistId,
      table.position,
      table.savedAt,
      table.id,
      table.favorite,
      table.needsReview,
      table.drawnAt,
      table.drawnPrecision,
      table.searchText,
      table.imagePath,
    ),
    index('drawings_saved_time').on(table.deleted, table.savedAt),
    index('drawings_deletion').on(table.deleted, table.purgedAt, table.deletedAt),
  ],
);

export const voiceNotes = sqliteTable(
  'voice_notes',
  {
    ...recordColumns,
    drawingId: text().notNull(),
    path: text().notNull(),
    durationMs: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('voice_notes_drawing').on(table.drawingId)],
);

export type Artist = typeof artists.$inferSelect;
export type Drawing = typeof drawings.$inferSelect;
export type VoiceNote = typeof voiceNotes.$inferSelect;

export type UnsyncedColumn =
  | 'id'
  | 'updatedAt'
  | 'fieldUpdatedAt'
  | 'retention'
  | 'formerProfile'
  | keyof typeof derivedDrawingColumns;
