CREATE TABLE `daily_metrics` (
	`localDate` text PRIMARY KEY NOT NULL,
	`steps` integer,
	`activeMin` integer,
	`zoneMin` text,
	`restingHr` integer,
	`hrvMs` real,
	`weightKg` real,
	`vo2max` real,
	`nightComplete` integer NOT NULL,
	`sourceHash` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `daily_metrics_with_weight` ON `daily_metrics` (`localDate`) WHERE "daily_metrics"."weightKg" is not null;--> statement-breakpoint
CREATE TABLE `heart_rate_days` (
	`utcDate` text PRIMARY KEY NOT NULL,
	`bpm` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scores` (
	`localDate` text PRIMARY KEY NOT NULL,
	`sleepScore` integer,
	`sleepMin` integer,
	`readiness` integer,
	`strain` real,
	`stress` integer,
	`ageEstimate` real,
	`ageDeltaWeek` real,
	`isProvisional` integer NOT NULL,
	`methodVersion` integer NOT NULL,
	`inputs` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scores_by_provisional` ON `scores` (`isProvisional`);--> statement-breakpoint
CREATE INDEX `scores_of_nights` ON `scores` (`localDate`,`sleepScore`,`stress`,`readiness`);--> statement-breakpoint
CREATE TABLE `sleep_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`localDate` text NOT NULL,
	`startUtc` integer NOT NULL,
	`endUtc` integer NOT NULL,
	`startOffsetMin` integer NOT NULL,
	`endOffsetMin` integer NOT NULL,
	`durationMin` integer,
	`deepMin` integer,
	`lightMin` integer,
	`remMin` integer,
	`wakeMin` integer,
	`isMain` integer NOT NULL,
	`isNap` integer NOT NULL,
	`isProcessed` integer NOT NULL,
	`stages` text NOT NULL,
	`sourceHash` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sleep_sessions_by_date` ON `sleep_sessions` (`localDate`);--> statement-breakpoint
CREATE TABLE `stale_scores` (
	`localDate` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`localDate` text NOT NULL,
	`type` text NOT NULL,
	`name` text,
	`startUtc` integer NOT NULL,
	`endUtc` integer NOT NULL,
	`offsetMin` integer NOT NULL,
	`durationMin` integer NOT NULL,
	`avgHr` integer,
	`calories` integer,
	`zoneMin` text,
	`sourceHash` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workouts_by_date` ON `workouts` (`localDate`);--> statement-breakpoint
CREATE TABLE `backoffs` (
	`retryAt` integer NOT NULL,
	`failureCount` integer NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `connections` (
	`provider` text PRIMARY KEY NOT NULL,
	`tokenKey` text NOT NULL,
	`scopes` text NOT NULL,
	`deniedTypes` text NOT NULL,
	`lastSyncAt` integer,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`model` text NOT NULL,
	`batteryPct` integer,
	`lastSyncTime` integer
);
--> statement-breakpoint
CREATE TABLE `history_coverage` (
	`historyStartDate` text,
	`backfilledTypes` text NOT NULL,
	`hasWholeHistory` integer NOT NULL,
	`lastReadDate` text,
	`lastSeenUploadAt` integer
);
--> statement-breakpoint
CREATE TABLE `partial_reads` (
	`type` text NOT NULL,
	`fromDate` text NOT NULL,
	`toDate` text NOT NULL,
	`rejectedCount` integer NOT NULL,
	`attemptCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_reads` (
	`jobKind` text NOT NULL,
	`type` text NOT NULL,
	`fromDate` text NOT NULL,
	`toDate` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pending_reads_by_date` ON `pending_reads` (`toDate`);--> statement-breakpoint
CREATE TABLE `sync_jobs` (
	`kind` text PRIMARY KEY NOT NULL,
	`fromDate` text NOT NULL,
	`toDate` text NOT NULL,
	`cursorDate` text NOT NULL,
	`isOpenEnded` integer NOT NULL,
	`state` text NOT NULL,
	`progress` integer NOT NULL,
	`error` text
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`localDate` text NOT NULL,
	`mood` integer NOT NULL,
	`energy` integer NOT NULL,
	`tags` text NOT NULL,
	`note` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journal_entries_by_date` ON `journal_entries` (`localDate`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_tags` ON `journal_entries` (`tags`,`updatedAt`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`metric` text NOT NULL,
	`target` real NOT NULL,
	`days` text NOT NULL,
	`active` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`birthYear` integer,
	`sex` text,
	`dataVersion` integer NOT NULL,
	`accountHash` text
);
