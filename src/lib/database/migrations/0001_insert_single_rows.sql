INSERT INTO `settings` DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO `entitlement` DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO `sync_state` DEFAULT VALUES;
