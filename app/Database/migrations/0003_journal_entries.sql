CREATE TABLE `journal_entries` (
	`record_id` text PRIMARY KEY NOT NULL,
	`routine_id` text NOT NULL,
	`date` text NOT NULL,
	`completed_at` text NOT NULL,
	`has_photo` integer NOT NULL,
	`search_text` text
);
--> statement-breakpoint
CREATE INDEX `journal_entries_date` ON `journal_entries` (`date`,`completed_at`,`record_id`);--> statement-breakpoint
CREATE INDEX `journal_entries_routine` ON `journal_entries` (`routine_id`,`date`,`completed_at`,`record_id`);--> statement-breakpoint
CREATE INDEX `journal_entries_photo` ON `journal_entries` (`date`,`completed_at`,`record_id`) WHERE has_photo = 1;--> statement-breakpoint
CREATE INDEX `journal_entries_routine_photo` ON `journal_entries` (`routine_id`,`date`,`completed_at`,`record_id`) WHERE has_photo = 1;--> statement-breakpoint
CREATE VIEW `journal_source` AS
SELECT records.id AS record_id, routine_id, date, completed_at,
	photo_remote_key IS NOT NULL AS has_photo, search_text
FROM records JOIN occurrences ON occurrences.id = records.occurrence_id
WHERE NOT records.deleted AND NOT occurrences.deleted
	AND (note <> '' OR photo_remote_key IS NOT NULL);
--> statement-breakpoint
INSERT INTO journal_entries SELECT * FROM journal_source;
--> statement-breakpoint
CREATE TRIGGER `journal_record_insert` AFTER INSERT ON records
WHEN new.note IS NOT NULL OR new.photo_remote_key IS NOT NULL BEGIN
	INSERT INTO journal_entries SELECT * FROM journal_source WHERE record_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER `journal_record_update`
AFTER UPDATE OF deleted, occurrence_id, note, photo_remote_key, completed_at ON records BEGIN
	DELETE FROM journal_entries WHERE record_id = old.id;
	INSERT INTO journal_entries SELECT * FROM journal_source WHERE record_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER `journal_record_delete` AFTER DELETE ON records BEGIN
	DELETE FROM journal_entries WHERE record_id = old.id;
END;
--> statement-breakpoint
-- Sync can deliver a record before its occurrence.
CREATE TRIGGER `journal_occurrence_insert` AFTER INSERT ON occurrences
WHEN EXISTS (SELECT 1 FROM records WHERE occurrence_id = new.id) BEGIN
	INSERT INTO journal_entries SELECT * FROM journal_source
	WHERE record_id IN (SELECT id FROM records WHERE occurrence_id = new.id);
END;
--> statement-breakpoint
CREATE TRIGGER `journal_occurrence_update` AFTER UPDATE OF deleted, date ON occurrences
WHEN new.deleted <> old.deleted OR new.date <> old.date BEGIN
	DELETE FROM journal_entries
	WHERE record_id IN (SELECT id FROM records WHERE occurrence_id = old.id);
	INSERT INTO journal_entries SELECT * FROM journal_source
	WHERE record_id IN (SELECT id FROM records WHERE occurrence_id = new.id);
END;
--> statement-breakpoint
CREATE TRIGGER `journal_occurrence_delete` AFTER DELETE ON occurrences BEGIN
	DELETE FROM journal_entries
	WHERE record_id IN (SELECT id FROM records WHERE occurrence_id = old.id);
END;
