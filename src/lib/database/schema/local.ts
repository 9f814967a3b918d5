import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ProductId } from '@/lib/services/billing';

import type { Retention } from '../retention';

// The tables that stay on this device. A migration inserts the one row of `settings` and of
// `entitlement`.

export const settings = sqliteTable('settings', {
  activeArtistId: text(),
  syncEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  lastSyncAt: integer(),
  /** The version of `normalizeSearchText` that wrote the stored `searchText` values. */
  searchTextVersion: integer().notNull().default(1),
});

export const entitlement = sqliteTable('entitlement', {
  premium: integer({ mode: 'boolean' }).notNull().default(false),
  productId: text().$type<ProductId>(),
  expiresAt: integer(),
  lastVerifiedAt: integer(),
  /** What the App Store does when the subscription's period ends, even if Lifetime is owned too. */
  renewal: text({ enum: ['renewing', 'cancelled', 'paymentFailed'] }),
  /** The last purchase that needed approval, and the time of its request. */
  pendingProductId: text().$type<ProductId>(),
  pendingSince: integer(),
});

export const lastViewedPages = sqliteTable('last_viewed_pages', {
  artistId: text().primaryKey(),
  drawingId: text().notNull(),
});

/** The stories that a merge did not select, or that the parent exchanged for an earlier one. */
export const storyVersions = sqliteTable(
  'story_versions',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    drawingId: text().notNull(),
    text: text().notNull(),
    retention: text({ mode: 'json' }).$type<Retention>().notNull(),
  },
  (table) => [uniqueIndex('story_versions_text').on(table.drawingId, table.text)],
);

/**
 * The drawings that an unfinished pull or restore has inserted. `separateConcurrentBatches` needs
 * the whole batch, which can take several runs to arrive.
 */
export const receivedDrawings = sqliteTable('received_drawings', {
  drawingId: text().primaryKey(),
  source: text({ enum: ['sync', 'backup'] }).notNull(),
});

export type ReceivedDrawing = typeof receivedDrawings.$inferSelect;
export type StoryVersion = typeof storyVersions.$inferSelect;
export type Settings = typeof settings.$inferSelect;
export type Entitlement = typeof entitlement.$inferSelect;
