CREATE TABLE `device_values` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `receipts` (
	`purchase_id` text PRIMARY KEY NOT NULL,
	`store` text NOT NULL,
	`receipt` text NOT NULL,
	`job_id` text,
	`present_again` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `doubted_records` (
	`id` text PRIMARY KEY NOT NULL,
	`offered` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`job_id` text,
	`deleted` integer NOT NULL,
	`data` text NOT NULL,
	`server_copy` text,
	`list_status` text,
	`list_order` text,
	`list_text` text
);
--> statement-breakpoint
CREATE INDEX `records_by_job` ON `records` (`job_id`,`entity`);--> statement-breakpoint
CREATE INDEX `jobs_list` ON `records` (`list_status`,`list_order`,`list_text`) WHERE list_status is not null;--> statement-breakpoint
CREATE TABLE `queued_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`record_id` text NOT NULL,
	`entity` text NOT NULL,
	`job_id` text,
	`creates` integer NOT NULL,
	`automatic` integer NOT NULL,
	`change` text NOT NULL,
	`refusal_code` text,
	`refusal_reason` text,
	`cause_id` text
);
--> statement-breakpoint
CREATE INDEX `queued_by_record` ON `queued_changes` (`record_id`);--> statement-breakpoint
CREATE INDEX `queued_counts` ON `queued_changes` (`job_id`,`refusal_code`,`automatic`,`creates`,`entity`);--> statement-breakpoint
CREATE INDEX `queued_rejected` ON `queued_changes` (`refusal_code`,`cause_id`) WHERE refusal_code is not null;--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`job_id` text,
	`sha256` text,
	`made_at` text NOT NULL,
	`state` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`reason` text,
	`pulls_unseen` integer
);
