INSERT INTO `settings` DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO `entitlement` DEFAULT VALUES;
