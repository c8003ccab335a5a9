CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"reminders" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invite_tokens" (
	"invite_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	CONSTRAINT "invite_tokens_token" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "invite_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"used_turn" integer DEFAULT 0 NOT NULL,
	"code_entered_at" timestamp with time zone,
	"refreshed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"photo_id" uuid,
	"password_hash" text,
	"prefs" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "access_marks" (
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"gained" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "access_marks_pkey" PRIMARY KEY("item_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "access_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "access_resets" (
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "access_resets_pkey" PRIMARY KEY("household_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "access_resets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledgers" (
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"horizon" timestamp with time zone,
	"tended_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ledgers_pkey" PRIMARY KEY("household_id")
);
--> statement-breakpoint
ALTER TABLE "ledgers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "lulls" (
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	CONSTRAINT "lulls_pkey" PRIMARY KEY("household_id","stamp")
);
--> statement-breakpoint
ALTER TABLE "lulls" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "op_results" (
	"key" text PRIMARY KEY NOT NULL,
	"status" smallint NOT NULL,
	"error" jsonb,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "op_results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tombstones_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"item_id" uuid,
	"user_id" uuid,
	"managers_only" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tombstones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "waiting_letters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid NOT NULL,
	"letter" jsonb NOT NULL,
	"due_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "waiting_letters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "briefing_reads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"occurrence_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_at" timestamp with time zone NOT NULL,
	"version" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "briefing_reads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "caregiver_info" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"contacts_note" text NOT NULL,
	"routines_note" text NOT NULL,
	"emergency_note" text NOT NULL,
	"whereabouts" text NOT NULL,
	"steps" jsonb NOT NULL,
	"person_ids" uuid[] NOT NULL,
	"contact_ids" uuid[] NOT NULL,
	"with_address" boolean NOT NULL,
	"people" jsonb NOT NULL,
	"contacts" jsonb NOT NULL,
	"address" text NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "caregiver_info" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "step_ticks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"occurrence_id" uuid NOT NULL,
	"step_id" uuid NOT NULL,
	"text" text NOT NULL,
	"is_medicine" boolean NOT NULL,
	"user_id" uuid NOT NULL,
	"ticked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "step_ticks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "care_contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"relation" text NOT NULL,
	"phone" text NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "care_contacts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "care_people" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"is_pet" boolean NOT NULL,
	"birth_date" date,
	"allergies" text NOT NULL,
	"allergy_plan" text NOT NULL,
	"conditions" text NOT NULL,
	"helps" text NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "care_people" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"colour" text NOT NULL,
	"icon" text NOT NULL,
	"is_default" boolean NOT NULL,
	"key" text,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "categories" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid,
	"sort_order" integer NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "folders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "homes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"address" text NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "homes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "households" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"display_name" text NOT NULL,
	"photo_url" text,
	"colour" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "checklist_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"text" text NOT NULL,
	"done" boolean NOT NULL,
	"position" integer NOT NULL,
	"entry_key" uuid NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checklist_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "checklist_ticks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"occurrence_id" uuid NOT NULL,
	"entry_key" uuid NOT NULL,
	"done" boolean NOT NULL,
	"user_id" uuid NOT NULL,
	"ticked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checklist_ticks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"category_id" uuid,
	"folder_id" uuid,
	"start_at" timestamp with time zone,
	"end_at" timestamp with time zone,
	"all_day" boolean NOT NULL,
	"due_at" timestamp with time zone,
	"recurrence" text,
	"series_id" uuid,
	"series_from" date,
	"series_until" date,
	"visibility" text NOT NULL,
	"assignee_ids" uuid[] NOT NULL,
	"shared_with_ids" uuid[] NOT NULL,
	"reminder_offsets" integer[] NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mutes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mutes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "occurrences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"day" date,
	"occurs_at" timestamp with time zone,
	"override_start_at" timestamp with time zone,
	"status" text NOT NULL,
	"completed_by" uuid,
	"completed_at" timestamp with time zone,
	"started" boolean NOT NULL,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "occurrences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"occurrence_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"offset_minutes" integer NOT NULL,
	"fire_at" timestamp with time zone NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reminders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"occurrence_id" uuid,
	"day" date,
	"actor_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"moved" jsonb,
	"reassigned" jsonb,
	"described" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activities" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"note_id" uuid,
	"storage_path" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"occurrence_id" uuid,
	"day" date,
	"mention_ids" uuid[] NOT NULL,
	"photo_count" integer NOT NULL,
	"log_kind" text,
	"log_for" text[] NOT NULL,
	"logged_at" timestamp with time zone,
	"seen_by" uuid[] NOT NULL,
	"edited_at" timestamp with time zone,
	"pinned_at" timestamp with time zone,
	"copy_of" uuid,
	"deleted_at" timestamp with time zone,
	"deleted_by" uuid,
	"edits" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"emoji" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "text_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"stamp" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"field" text NOT NULL,
	"text" text NOT NULL,
	"author_id" uuid NOT NULL,
	"written_at" timestamp with time zone NOT NULL,
	"replaced_at" timestamp with time zone NOT NULL,
	"conflict" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "text_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_tokens" ADD CONSTRAINT "invite_tokens_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_marks" ADD CONSTRAINT "access_marks_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_resets" ADD CONSTRAINT "access_resets_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lulls" ADD CONSTRAINT "lulls_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_letters" ADD CONSTRAINT "waiting_letters_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefing_reads" ADD CONSTRAINT "briefing_reads_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caregiver_info" ADD CONSTRAINT "caregiver_info_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "step_ticks" ADD CONSTRAINT "step_ticks_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_contacts" ADD CONSTRAINT "care_contacts_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_people" ADD CONSTRAINT "care_people_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homes" ADD CONSTRAINT "homes_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_entries" ADD CONSTRAINT "checklist_entries_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD CONSTRAINT "checklist_ticks_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutes" ADD CONSTRAINT "mutes_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_versions" ADD CONSTRAINT "text_versions_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user_id" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "access_marks_sync" ON "access_marks" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "tombstones_sync" ON "tombstones" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "waiting_letters_by_item_id" ON "waiting_letters" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "waiting_letters_due" ON "waiting_letters" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "briefing_reads_sync" ON "briefing_reads" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "briefing_reads_by_item_id" ON "briefing_reads" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "caregiver_info_sync" ON "caregiver_info" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "caregiver_info_by_item_id" ON "caregiver_info" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "step_ticks_sync" ON "step_ticks" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "step_ticks_by_item_id" ON "step_ticks" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "step_ticks_by_occurrence_id" ON "step_ticks" USING btree ("occurrence_id");--> statement-breakpoint
CREATE INDEX "care_contacts_sync" ON "care_contacts" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "care_people_sync" ON "care_people" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "categories_sync" ON "categories" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "folders_sync" ON "folders" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "homes_sync" ON "homes" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "households_sync" ON "households" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "invites_sync" ON "invites" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "invites_by_email" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invites_by_status" ON "invites" USING btree ("status");--> statement-breakpoint
CREATE INDEX "memberships_sync" ON "memberships" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "memberships_by_user_id" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "checklist_entries_sync" ON "checklist_entries" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "checklist_entries_by_item_id" ON "checklist_entries" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "checklist_ticks_sync" ON "checklist_ticks" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "checklist_ticks_by_item_id" ON "checklist_ticks" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "checklist_ticks_by_occurrence_id" ON "checklist_ticks" USING btree ("occurrence_id");--> statement-breakpoint
CREATE INDEX "items_sync" ON "items" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "items_by_series_id" ON "items" USING btree ("series_id") WHERE "items"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "items_by_folder_id" ON "items" USING btree ("folder_id") WHERE "items"."folder_id" is not null;--> statement-breakpoint
CREATE INDEX "items_by_category_id" ON "items" USING btree ("category_id") WHERE "items"."category_id" is not null;--> statement-breakpoint
CREATE INDEX "items_by_deleted_at" ON "items" USING btree ("deleted_at") WHERE "items"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "mutes_sync" ON "mutes" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "mutes_by_item_id" ON "mutes" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "occurrences_sync" ON "occurrences" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "occurrences_by_item_id" ON "occurrences" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "reminders_sync" ON "reminders" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "reminders_by_item_id" ON "reminders" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "reminders_by_occurrence_id" ON "reminders" USING btree ("occurrence_id");--> statement-breakpoint
CREATE INDEX "reminders_due" ON "reminders" USING btree ("fire_at") WHERE state = 'scheduled';--> statement-breakpoint
CREATE INDEX "activities_sync" ON "activities" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "activities_by_item_id" ON "activities" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "activities_by_occurrence_id" ON "activities" USING btree ("occurrence_id") WHERE "activities"."occurrence_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_sync" ON "attachments" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "attachments_by_item_id" ON "attachments" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "attachments_by_note_id" ON "attachments" USING btree ("note_id") WHERE "attachments"."note_id" is not null;--> statement-breakpoint
CREATE INDEX "notes_sync" ON "notes" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "notes_by_item_id" ON "notes" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "notes_by_copy_of" ON "notes" USING btree ("copy_of") WHERE "notes"."copy_of" is not null;--> statement-breakpoint
CREATE INDEX "notes_by_deleted_at" ON "notes" USING btree ("deleted_at") WHERE "notes"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "reactions_sync" ON "reactions" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "reactions_by_item_id" ON "reactions" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "reactions_by_note_id" ON "reactions" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "text_versions_sync" ON "text_versions" USING btree ("household_id","stamp","id");--> statement-breakpoint
CREATE INDEX "text_versions_by_item_id" ON "text_versions" USING btree ("item_id");--> statement-breakpoint
CREATE POLICY "may_select" ON "access_marks" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_select" ON "tombstones" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (item_id is null or (select true from items where items.id = item_id)) and (user_id is null or user_id = (select request_user())) and (not managers_only or (select request_manages())));--> statement-breakpoint
CREATE POLICY "may_select" ON "briefing_reads" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "briefing_reads" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_update" ON "briefing_reads" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and user_id = (select request_user())) WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_select" ON "caregiver_info" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "caregiver_info" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_update" ON "caregiver_info" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "step_ticks" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "step_ticks" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "step_ticks" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)));--> statement-breakpoint
CREATE POLICY "may_select" ON "care_contacts" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "care_contacts" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_update" ON "care_contacts" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "care_contacts" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "care_people" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "care_people" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_update" ON "care_people" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "care_people" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "categories" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "categories" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_update" ON "categories" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "categories" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()) and not is_default);--> statement-breakpoint
CREATE POLICY "may_select" ON "folders" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "folders" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_update" ON "folders" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "folders" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "homes" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "homes" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_update" ON "homes" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "homes" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "households" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()));--> statement-breakpoint
CREATE POLICY "may_update" ON "households" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "invites" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_insert" ON "invites" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()) and (role = 'helper' or (select request_role()) = 'owner') and invited_by = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_update" ON "invites" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()) and (role = 'helper' or (select request_role()) = 'owner')) WITH CHECK (household_id is not distinct from (select request_household()) and (select request_manages()) and (role = 'helper' or (select request_role()) = 'owner'));--> statement-breakpoint
CREATE POLICY "may_select" ON "memberships" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()));--> statement-breakpoint
CREATE POLICY "may_select" ON "checklist_entries" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "checklist_entries" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_update" ON "checklist_entries" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "checklist_entries" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "checklist_ticks" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "checklist_ticks" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and user_id = (select request_user()) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_update" ON "checklist_ticks" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id))) WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_select" ON "items" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and case visibility
  when 'household' then true
  when 'managers' then (select request_manages())
  when 'assignees' then (select request_manages()) or (select request_user()) = any(assignee_ids || shared_with_ids)
  when 'private' then created_by = (select request_user())
end);--> statement-breakpoint
CREATE POLICY "may_insert" ON "items" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and case visibility
  when 'household' then true
  when 'managers' then (select request_manages())
  when 'assignees' then (select request_manages()) or (select request_user()) = any(assignee_ids || shared_with_ids)
  when 'private' then created_by = (select request_user())
end and (select request_manages()) and created_by = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_update" ON "items" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and case visibility
  when 'household' then true
  when 'managers' then (select request_manages())
  when 'assignees' then (select request_manages()) or (select request_user()) = any(assignee_ids || shared_with_ids)
  when 'private' then created_by = (select request_user())
end and (select request_manages())) WITH CHECK (household_id is not distinct from (select request_household()) and case visibility
  when 'household' then true
  when 'managers' then (select request_manages())
  when 'assignees' then (select request_manages()) or (select request_user()) = any(assignee_ids || shared_with_ids)
  when 'private' then created_by = (select request_user())
end and (select request_manages()));--> statement-breakpoint
CREATE POLICY "may_select" ON "mutes" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and user_id = (select request_user()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "mutes" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and user_id = (select request_user()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_delete" ON "mutes" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and user_id = (select request_user()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_select" ON "occurrences" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_update" ON "occurrences" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id))) WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)));--> statement-breakpoint
CREATE POLICY "may_select" ON "reminders" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and user_id = (select request_user()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_select" ON "activities" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_select" ON "attachments" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "attachments" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and uploaded_by = (select request_user()) and case when note_id is null then (select request_manages()) else (select author_id = (select request_user()) from notes where notes.id = note_id) end);--> statement-breakpoint
CREATE POLICY "may_delete" ON "attachments" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and ((select request_manages()) or note_id is not null and uploaded_by = (select request_user())));--> statement-breakpoint
CREATE POLICY "may_select" ON "notes" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "notes" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and author_id = (select request_user()) and (pinned_at is null or (select request_manages())));--> statement-breakpoint
CREATE POLICY "may_update" ON "notes" AS PERMISSIVE FOR UPDATE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and (author_id = (select request_user()) or (select request_manages()))) WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and (author_id = (select request_user()) or (select request_manages())));--> statement-breakpoint
CREATE POLICY "may_select" ON "reactions" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id));--> statement-breakpoint
CREATE POLICY "may_insert" ON "reactions" AS PERMISSIVE FOR INSERT TO "pg_database_owner" WITH CHECK (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_delete" ON "reactions" AS PERMISSIVE FOR DELETE TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select true from items where items.id = item_id) and ((select request_manages()) or (select (select request_user()) = any(assignee_ids) from items where items.id = item_id)) and user_id = (select request_user()));--> statement-breakpoint
CREATE POLICY "may_select" ON "text_versions" AS PERMISSIVE FOR SELECT TO "pg_database_owner" USING (household_id is not distinct from (select request_household()) and (select request_manages()) and (select true from items where items.id = item_id));