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
--> statement-breakpoint
CREATE INDEX `drawings_deletion` ON `drawings` (`deleted`,`purgedAt`,`deletedAt`);