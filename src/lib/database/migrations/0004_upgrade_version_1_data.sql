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
