CREATE TABLE `corrections` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`record` text NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `corrections_by_shift` ON `corrections` (`shift_id`);--> statement-breakpoint
CREATE TABLE `device_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`session` text,
	`preferences` text
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`record` text NOT NULL,
	`tapped_at` text,
	`address_refusal_count` integer DEFAULT 0 NOT NULL,
	`at` text GENERATED ALWAYS AS (record ->> 'at') VIRTUAL,
	`address_state` text GENERATED ALWAYS AS (record ->> 'addressState') VIRTUAL,
	`customer` text GENERATED ALWAYS AS (record ->> 'customer') VIRTUAL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `events_by_shift` ON `events` (`shift_id`,`at`);--> statement-breakpoint
CREATE INDEX `events_by_address_state` ON `events` (`address_state`);--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`record` text NOT NULL,
	`at` text GENERATED ALWAYS AS (record ->> 'at') VIRTUAL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `inspections_by_time` ON `inspections` (`user_id`,`at`);--> statement-breakpoint
CREATE TABLE `photos` (
	`inspection_id` text NOT NULL,
	`item_id` text NOT NULL,
	`file_name` text NOT NULL,
	`is_uploaded` integer DEFAULT false NOT NULL,
	`error_code` text,
	PRIMARY KEY(`inspection_id`, `item_id`),
	FOREIGN KEY (`inspection_id`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_upload_state` ON `photos` (`is_uploaded`);--> statement-breakpoint
CREATE TABLE `queue_items` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`client_id` text NOT NULL,
	`user_id` text NOT NULL,
	`record_id` text NOT NULL,
	`operation` text NOT NULL,
	`created_at` text NOT NULL,
	`error_code` text,
	`kind` text GENERATED ALWAYS AS (operation ->> 'kind') VIRTUAL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queue_items_client_id_unique` ON `queue_items` (`client_id`);--> statement-breakpoint
CREATE INDEX `queue_items_by_user` ON `queue_items` (`user_id`,`error_code`);--> statement-breakpoint
CREATE INDEX `queue_items_by_record` ON `queue_items` (`record_id`,`kind`);--> statement-breakpoint
CREATE TABLE `roll_calls` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`record` text NOT NULL,
	`shift_id` text GENERATED ALWAYS AS (record ->> 'shiftId') VIRTUAL,
	`at` text GENERATED ALWAYS AS (record ->> 'at') VIRTUAL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `roll_calls_by_time` ON `roll_calls` (`user_id`,`at`);--> statement-breakpoint
CREATE INDEX `roll_calls_by_shift` ON `roll_calls` (`shift_id`);--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`record` text NOT NULL,
	`summary` text NOT NULL,
	`duty_times` text NOT NULL,
	`has_work_ended` integer NOT NULL,
	`revision` integer,
	`is_closed_on_server` integer DEFAULT false NOT NULL,
	`started_at` text GENERATED ALWAYS AS (record ->> 'startedAt') VIRTUAL,
	`ended_at` text GENERATED ALWAYS AS (record ->> 'endedAt') VIRTUAL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shifts_by_start` ON `shifts` (`user_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `shifts_by_end` ON `shifts` (`user_id`,`ended_at`);--> statement-breakpoint
CREATE TABLE `track_points` (
	`shift_id` text NOT NULL,
	`at` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real NOT NULL,
	`speed_kmh` real,
	`is_enqueued` integer NOT NULL,
	PRIMARY KEY(`shift_id`, `at`),
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `track_points_to_enqueue` ON `track_points` (`shift_id`,`at`) WHERE NOT is_enqueued;--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicles` text,
	`inspection_items` text,
	`open_defects` text,
	`selected_vehicle_id` text,
	`inspection_draft` text
);
