ALTER TABLE `drawings` ADD `focalLength` real;--> statement-breakpoint
ALTER TABLE `drawings` ADD `sourceChecksum` text;--> statement-breakpoint
ALTER TABLE `drawings` ADD `lightMode` text DEFAULT 'original' NOT NULL;--> statement-breakpoint
ALTER TABLE `drawings` ADD `drawnPrecision` text DEFAULT 'day' NOT NULL;--> statement-breakpoint
ALTER TABLE `drawings` ADD `savedOn` text;--> statement-breakpoint
-- Pins each saved date as this device shows it. The timestamp 1 outranks a record without the field.
UPDATE `drawings`
SET `savedOn` = date(`savedAt` / 1000, 'unixepoch', 'localtime'),
	`fieldUpdatedAt` = json_set(`fieldUpdatedAt`, '$.savedOn', 1)
WHERE `purgedAt` IS NULL;--> statement-breakpoint
-- Makes the next sync read every record again, because iCloud can already have the new fields.
DELETE FROM `server_records`;--> statement-breakpoint
UPDATE `sync_state` SET `changeToken` = NULL;
