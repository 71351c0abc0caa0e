CREATE TABLE `streak_checkpoints` (
	`routine_id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`current_streak` integer NOT NULL,
	`best_streak` integer
);
