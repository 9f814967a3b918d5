CREATE TABLE `entitlement` (
	`premium` integer DEFAULT false NOT NULL,
	`productId` text,
	`expiresAt` integer,
	`lastVerifiedAt` integer
);
--> statement-breakpoint
CREATE TABLE `last_viewed_pages` (
	`artistId` text PRIMARY KEY NOT NULL,
	`drawingId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`activeArtistId` text,
	`syncEnabled` integer DEFAULT false NOT NULL,
	`lastSyncAt` integer,
	`widgetDay` text,
	`widgetDrawingId` text
);
--> statement-breakpoint
CREATE TABLE `artists` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldUpdatedAt` text NOT NULL,
	`name` text NOT NULL,
	`birthday` text,
	`avatarKind` text NOT NULL,
	`avatarRef` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drawings` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldUpdatedAt` text NOT NULL,
	`artistId` text NOT NULL,
	`position` real NOT NULL,
	`originalPath` text NOT NULL,
	`originalWidth` integer NOT NULL,
	`originalHeight` integer NOT NULL,
	`corners` text NOT NULL,
	`autoCorners` text,
	`rotation` integer NOT NULL,
	`title` text NOT NULL,
	`note` text NOT NULL,
	`drawnAt` text NOT NULL,
	`savedAt` integer NOT NULL,
	`favorite` integer NOT NULL,
	`needsReview` integer NOT NULL,
	`voiceNoteId` text,
	`deletedAt` integer,
	`purgedAt` integer,
	`imagePath` text,
	`thumbPath` text,
	`imageWidth` integer NOT NULL,
	`imageHeight` integer NOT NULL,
	`needsRender` integer NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drawings_page_order` ON `drawings` (`deleted`,`artistId`,`position`,`savedAt`,`id`);--> statement-breakpoint
CREATE INDEX `drawings_drawn_date` ON `drawings` (`deleted`,`artistId`,`drawnAt`);--> statement-breakpoint
CREATE INDEX `drawings_favorite` ON `drawings` (`favorite`,`deleted`,`artistId`,`drawnAt`);--> statement-breakpoint
CREATE INDEX `drawings_needs_review` ON `drawings` (`needsReview`,`deleted`,`artistId`);--> statement-breakpoint
CREATE INDEX `drawings_needs_render` ON `drawings` (`needsRender`,`deleted`);--> statement-breakpoint
CREATE INDEX `drawings_search` ON `drawings` (`deleted`,`artistId`,`position`,`savedAt`,`id`,`favorite`,`needsReview`,`searchText`,`imagePath`);--> statement-breakpoint
CREATE INDEX `drawings_saved_time` ON `drawings` (`deleted`,`savedAt`);--> statement-breakpoint
CREATE INDEX `drawings_deletion` ON `drawings` (`deleted`,`purgedAt`,`deletedAt`);--> statement-breakpoint
CREATE TABLE `voice_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldUpdatedAt` text NOT NULL,
	`drawingId` text NOT NULL,
	`path` text NOT NULL,
	`durationMs` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `voice_notes_drawing` ON `voice_notes` (`drawingId`);--> statement-breakpoint
CREATE TABLE `server_records` (
	`key` text PRIMARY KEY NOT NULL,
	`version` text NOT NULL,
	`payload` text NOT NULL,
	`isReadable` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `server_records_readable` ON `server_records` (`isReadable`);--> statement-breakpoint
CREATE TABLE `sync_files` (
	`path` text PRIMARY KEY NOT NULL,
	`usage` text,
	`recordId` text,
	`isInCloud` integer DEFAULT false NOT NULL,
	`isPending` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sync_files_pending` ON `sync_files` (`isPending`,`usage`,`isInCloud`);--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`tableName` text NOT NULL,
	`recordId` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_record` ON `sync_queue` (`tableName`,`recordId`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`accountId` text,
	`changeToken` text,
	`outcome` text
);
