DROP INDEX `drawings_search`;--> statement-breakpoint
CREATE INDEX `drawings_saved_time` ON `drawings` (`deleted`,`savedAt`);--> statement-breakpoint
CREATE INDEX `drawings_search` ON `drawings` (`deleted`,`artistId`,`position`,`savedAt`,`id`,`favorite`,`needsReview`,`searchText`,`imagePath`);