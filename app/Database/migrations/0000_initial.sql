CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`revision` integer NOT NULL,
	`dirty` integer NOT NULL,
	`is_restore` integer NOT NULL,
	`failure_code` text,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categories_dirty` ON `categories` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `categories_tombstones` ON `categories` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`revision` integer NOT NULL,
	`dirty` integer NOT NULL,
	`is_restore` integer NOT NULL,
	`failure_code` text,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`note` text,
	`reminder_offset_min` integer
);
--> statement-breakpoint
CREATE INDEX `events_dirty` ON `events` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `events_tombstones` ON `events` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `events_date` ON `events` (`date`);--> statement-breakpoint
CREATE TABLE `occurrences` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`revision` integer NOT NULL,
	`dirty` integer NOT NULL,
	`is_restore` integer NOT NULL,
	`failure_code` text,
	`routine_id` text NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`resolution` text,
	`moved_to_date` text,
	`is_makeup` integer NOT NULL,
	`original_date` text,
	`prompted_at` text
);
--> statement-breakpoint
CREATE INDEX `occurrences_dirty` ON `occurrences` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `occurrences_tombstones` ON `occurrences` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `occurrences_date` ON `occurrences` (`date`);--> statement-breakpoint
CREATE INDEX `occurrences_routine_date` ON `occurrences` (`routine_id`,`date`);--> statement-breakpoint
CREATE TABLE `photo_uploads` (
	`key` text PRIMARY KEY NOT NULL,
	`failure_code` text
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`revision` integer NOT NULL,
	`dirty` integer NOT NULL,
	`is_restore` integer NOT NULL,
	`failure_code` text,
	`occurrence_id` text NOT NULL,
	`note` text,
	`search_text` text,
	`photo_remote_key` text,
	`completed_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_dirty` ON `records` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `records_tombstones` ON `records` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `records_occurrence` ON `records` (`occurrence_id`);--> statement-breakpoint
CREATE INDEX `records_photo` ON `records` (`photo_remote_key`) WHERE photo_remote_key is not null;--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`revision` integer NOT NULL,
	`dirty` integer NOT NULL,
	`is_restore` integer NOT NULL,
	`failure_code` text,
	`category_id` text,
	`name` text NOT NULL,
	`icon_name` text NOT NULL,
	`repeat_type` text NOT NULL,
	`weekdays` text NOT NULL,
	`reminder_time` text,
	`active` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` text NOT NULL,
	`previous_schedules` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `routines_dirty` ON `routines` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `routines_tombstones` ON `routines` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `snoozes` (
	`id` text PRIMARY KEY NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`date` text NOT NULL,
	`fire_at` text NOT NULL
);
