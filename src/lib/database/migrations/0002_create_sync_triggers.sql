CREATE TRIGGER `artists_enqueue_insert` AFTER INSERT ON `artists`
BEGIN
	REPLACE INTO `sync_queue` (`tableName`, `recordId`) VALUES ('artists', NEW.`id`);
END;
--> statement-breakpoint
CREATE TRIGGER `artists_enqueue_update` AFTER UPDATE OF `fieldUpdatedAt` ON `artists`
WHEN NEW.`fieldUpdatedAt` <> OLD.`fieldUpdatedAt`
BEGIN
	REPLACE INTO `sync_queue` (`tableName`, `recordId`) VALUES ('artists', NEW.`id`);
END;
--> statement-breakpoint
CREATE TRIGGER `drawings_enqueue_insert` AFTER INSERT ON `drawings`
BEGIN
	REPLACE INTO `sync_queue` (`tableName`, `recordId`) VALUES ('drawings', NEW.`id`);
END;
--> statement-breakpoint
CREATE TRIGGER `drawings_enqueue_update` AFTER UPDATE OF `fieldUpdatedAt` ON `drawings`
WHEN NEW.`fieldUpdatedAt` <> OLD.`fieldUpdatedAt`
BEGIN
	REPLACE INTO `sync_queue` (`tableName`, `recordId`) VALUES ('drawings', NEW.`id`);
END;
--> statement-breakpoint
CREATE TRIGGER `voice_notes_enqueue_insert` AFTER INSERT ON `voice_notes`
BEGIN
	REPLACE INTO `sync_queue` (`tableName`, `recordId`) VALUES ('voiceNotes', NEW.`id`);
END;
--> statement-breakpoint
CREATE TRIGGER `voice_notes_enqueue_update` AFTER UPDATE OF `fieldUpdatedAt` ON `voice_notes`
WHEN NEW.`fieldUpdatedAt` <> OLD.`fieldUpdatedAt`
BEGIN
	REPLACE INTO `sync_queue` (`tableName`, `recordId`) VALUES ('voiceNotes', NEW.`id`);
END;
