import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ProductId } from '@/lib/services/billing';
import type { CalendarDate } from '@/shared/utils/calendarDate';

// The tables that stay on this device. A migration inserts the one row of `settings` and of
// `entitlement`.

export const settings = sqliteTable('settings', {
  activeArtistId: text(),
  syncEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  lastSyncAt: integer(),
  widgetDay: text().$type<CalendarDate>(),
  widgetDrawingId: text(),
});

export const entitlement = sqliteTable('entitlement', {
  premium: integer({ mode: 'boolean' }).notNull().default(false),
  productId: text().$type<ProductId>(),
  expiresAt: integer(),
  lastVerifiedAt: integer(),
});

export const lastViewedPages = sqliteTable('last_viewed_pages', {
  artistId: text().primaryKey(),
  drawingId: text().notNull(),
});

export type Settings = typeof settings.$inferSelect;
export type Entitlement = typeof entitlement.$inferSelect;
