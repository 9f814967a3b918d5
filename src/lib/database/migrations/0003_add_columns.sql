CREATE TABLE `story_versions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`drawingId` text NOT NULL,
	`text` text NOT NULL,
	`retention` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `story_versions_text` ON `story_versions` (`drawingId`,`text`);--> statement-breakpoint
DROP INDEX `drawings_search`;--> statement-breakpoint
ALTER TABLE `drawings` ADD `retention` text;--> statement-breakpoint
ALTER TABLE `drawings` ADD `focalLength` real;--> statement-breakpoint
ALTER TABLE `drawings` ADD `sourceChecksum` text;--> statement-breakpoint
ALTER TABLE `drawings` ADD `lightMode` text DEFAULT 'original' NOT NULL;--> statement-breakpoint
ALTER TABLE `drawings` ADD `drawnPrecision` text DEFAULT 'day' NOT NULL;--> statement-breakpoint
ALTER TABLE `drawings` ADD `savedOn` text;--> statement-breakpoint
CREATE INDEX `drawings_search` ON `drawings` (`deleted`,`artistId`,`position`,`savedAt`,`id`,`favorite`,`needsReview`,`drawnAt`,`drawnPrecision`,`searchText`,`imagePath`);--> statement-breakpoint
ALTER TABLE `entitlement` ADD `renewal` text;--> statement-breakpoint
ALTER TABLE `entitlement` ADD `pendingProductId` text;--> statement-breakpoint
ALTER TABLE `entitlement` ADD `pendingSince` integer;--> statement-breakpoint
ALTER TABLE `settings` ADD `searchTextVersion` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `artists` ADD `retention` text;--> statement-breakpoint
ALTER TABLE `artists` ADD `formerProfile` text;--> statement-breakpoint
ALTER TABLE `voice_notes` ADD `retention` text;--> statement-breakpoint
ALTER TABLE `sync_files` ADD `byteCount` integer;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `lastCheckedPath` text DEFAULT '' NOT NULL;