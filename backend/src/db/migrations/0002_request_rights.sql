-- What the request role may touch at all. Each table's policies narrow it to rows.
GRANT SELECT ON memberships, reminders, activities, text_versions, access_marks, tombstones
TO pg_database_owner;
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE, DELETE ON households, invites, categories, folders, care_people,
  care_contacts, homes, items, occurrences, checklist_entries, checklist_ticks, mutes,
  caregiver_info, briefing_reads, step_ticks, notes, reactions, attachments
TO pg_database_owner;
--> statement-breakpoint
-- Limits on columns. A policy can't compare a row with what it was, and a column grant can't tell
-- a manager from a helper, so each limit is a trigger that fires only when it is broken.
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF row_security_active(TG_RELID) THEN
    RAISE insufficient_privilege USING MESSAGE = format('%s: %s', TG_TABLE_NAME, TG_NAME);
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER owner_is_fixed BEFORE UPDATE ON households FOR EACH ROW
WHEN ((OLD.id, OLD.owner_id) <> (NEW.id, NEW.owner_id))
EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER default_is_fixed BEFORE UPDATE ON categories FOR EACH ROW
WHEN ((OLD.is_default, OLD.key) IS DISTINCT FROM (NEW.is_default, NEW.key))
EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER creator_is_fixed BEFORE UPDATE ON items FOR EACH ROW
WHEN (OLD.created_by <> NEW.created_by)
EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER helpers_only_complete BEFORE UPDATE ON occurrences FOR EACH ROW
WHEN ((
  (OLD.id, OLD.item_id, OLD.day, OLD.occurs_at, OLD.override_start_at)
    IS DISTINCT FROM (NEW.id, NEW.item_id, NEW.day, NEW.occurs_at, NEW.override_start_at)
  OR 'skipped' IN (OLD.status, NEW.status)
) AND NOT request_manages())
EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER completed_in_own_name BEFORE UPDATE ON occurrences FOR EACH ROW
WHEN (NEW.completed_by IS DISTINCT FROM OLD.completed_by AND NEW.completed_by <> request_user())
EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER author_and_item_are_fixed BEFORE UPDATE ON notes FOR EACH ROW
WHEN ((OLD.author_id, OLD.item_id) <> (NEW.author_id, NEW.item_id))
EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER only_authors_edit BEFORE UPDATE ON notes FOR EACH ROW
WHEN (OLD.body <> NEW.body AND OLD.author_id <> request_user())
EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER only_managers_pin BEFORE UPDATE ON notes FOR EACH ROW
WHEN (OLD.pinned_at IS DISTINCT FROM NEW.pinned_at AND NOT request_manages())
EXECUTE FUNCTION refuse_change();
