CREATE TABLE `received_drawings` (
	`drawingId` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `story_versions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`drawingId` text NOT NULL,
	`text` text NOT NULL,
	`retention` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `story_versions_text` ON `story_versions` (`drawingId`,`text`);--> statement-breakpoint
DROP INDEX `drawings_favorite`;--> statement-breakpoint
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
ALTER TABLE `sync_state` ADD `lastCheckedPath` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` DROP COLUMN `widgetDay`;--> statement-breakpoint
ALTER TABLE `settings` DROP COLUMN `widgetDrawingId`;--> statement-breakpoint
-- Pins each saved date as this device shows it. The timestamp 1 outranks a record without the field.
UPDATE `drawings`
SET `savedOn` = date(`savedAt` / 1000, 'unixepoch', 'localtime'),
	`fieldUpdatedAt` = json_set(`fieldUpdatedAt`, '$.savedOn', 1)
WHERE `purgedAt` IS NULL;--> statement-breakpoint
-- Makes the next sync read every record again, because iCloud can already have the new fields.
DELETE FROM `server_records`;--> statement-breakpoint
UPDATE `sync_files` SET `isInCloud` = false, `isPending` = `usage` IS NOT NULL;--> statement-breakpoint
UPDATE `sync_state` SET `changeToken` = NULL;
--> statement-breakpoint
-- Version 1 could leave a drawing purged but not deleted. This undeletes it, as `omitInvalidPurge` does.
UPDATE `drawings`
SET `purgedAt` = NULL,
	`fieldUpdatedAt` = json_set(
		json_remove(`fieldUpdatedAt`, '$.title', '$.note'),
		'$.deleted', (`fieldUpdatedAt` ->> 'deleted') + 1)
WHERE `purgedAt` IS NOT NULL AND NOT `deleted`;--> statement-breakpoint
-- Starts a retention of 30 days for each deleted drawing and artist.
UPDATE `drawings`
SET `retention` = json_object('remainingMs', 2592000000, 'checkedAt', coalesce(`deletedAt`, `updatedAt`))
WHERE `deleted`;--> statement-breakpoint
UPDATE `drawings`
SET `retention` = json_set(`retention`, '$.needsQuota', json('true'))
WHERE `deleted` AND `deletedAt` < (SELECT max(`savedAt`) FROM `drawings`);--> statement-breakpoint
UPDATE `artists`
SET `retention` = json_object('remainingMs', 2592000000, 'checkedAt', `updatedAt`)
WHERE `deleted`;
