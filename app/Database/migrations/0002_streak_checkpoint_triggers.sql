-- A streak checkpoint is deleted when a row that it was calculated from changes. Triggers cover
-- every writer: edits, sync, restore and import. Dropping a table also drops its triggers, so a
-- migration that rebuilds `occurrences` or `routines` must create them again.
CREATE TRIGGER `occurrences_insert_checkpoint` AFTER INSERT ON `occurrences`
BEGIN
  DELETE FROM `streak_checkpoints` WHERE routine_id = new.routine_id AND date >= new.date;
END;
--> statement-breakpoint
CREATE TRIGGER `occurrences_update_checkpoint`
AFTER UPDATE OF routine_id, date, status, is_makeup, deleted ON `occurrences`
WHEN (old.routine_id, old.date, old.status, old.is_makeup, old.deleted)
  <> (new.routine_id, new.date, new.status, new.is_makeup, new.deleted)
BEGIN
  DELETE FROM `streak_checkpoints` WHERE routine_id = old.routine_id AND date >= old.date;
  DELETE FROM `streak_checkpoints` WHERE routine_id = new.routine_id AND date >= new.date;
END;
--> statement-breakpoint
CREATE TRIGGER `occurrences_delete_checkpoint` AFTER DELETE ON `occurrences`
WHEN NOT old.deleted
BEGIN
  DELETE FROM `streak_checkpoints` WHERE routine_id = old.routine_id AND date >= old.date;
END;
--> statement-breakpoint
CREATE TRIGGER `routines_update_checkpoint` AFTER UPDATE ON `routines`
WHEN (old.created_at, old.repeat_type, old.weekdays, old.active, old.previous_schedules)
  <> (new.created_at, new.repeat_type, new.weekdays, new.active, new.previous_schedules)
BEGIN
  DELETE FROM `streak_checkpoints` WHERE routine_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER `routines_delete_checkpoint` AFTER DELETE ON `routines`
BEGIN
  DELETE FROM `streak_checkpoints` WHERE routine_id = old.id;
END;
