CREATE TYPE "public"."access_action" AS ENUM('invited', 'invite_resent', 'invite_revoked', 'joined', 'changed', 'disabled', 'enabled');--> statement-breakpoint
CREATE TYPE "public"."evaluation_action" AS ENUM('submitted', 'sent_back', 'reassigned', 'cancelled', 'restored');--> statement-breakpoint
CREATE TYPE "public"."rating" AS ENUM('S', 'A', 'B', 'C', 'D');--> statement-breakpoint
CREATE TYPE "public"."evaluation_stage" AS ENUM('goals', 'self', 'first', 'final', 'done');--> statement-breakpoint
CREATE TYPE "public"."hygiene_follow_up_action" AS ENUM('reported', 'noted', 'resolved', 'reopened');--> statement-breakpoint
CREATE TYPE "public"."invite_mail_status" AS ENUM('sending', 'sent', 'retrying', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('photo', 'video');--> statement-breakpoint
CREATE TYPE "public"."notification_subject_type" AS ENUM('evaluation', 'period', 'shift_preference', 'my_shifts', 'hygiene_check', 'user');--> statement-breakpoint
CREATE TYPE "public"."reminder_timing" AS ENUM('before', 'after');--> statement-breakpoint
CREATE TYPE "public"."period_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."career_entry_kind" AS ENUM('joined', 'transfer', 'promotion', 'grade_change', 'course_change', 'manual');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('staff', 'manager', 'admin');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('invited', 'active', 'disabled');--> statement-breakpoint
CREATE TABLE "access_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "access_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"actor_id" uuid,
	"user_id" uuid NOT NULL,
	"action" "access_action" NOT NULL,
	"changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "criteria_drafts" (
	"company_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"grade_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"base_version" integer NOT NULL,
	"criteria" jsonb NOT NULL,
	"revision" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "criteria_drafts_author_id_grade_id_course_id_pk" PRIMARY KEY("author_id","grade_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "criteria_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"grade_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"criteria" jsonb NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "criteria_versions_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "criteria_versions_version_unique" UNIQUE("grade_id","course_id","version")
);
--> statement-breakpoint
CREATE TABLE "evaluation_drafts" (
	"company_id" uuid NOT NULL,
	"evaluation_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"stage" "evaluation_stage" NOT NULL,
	"content" jsonb NOT NULL,
	"version_vector" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "evaluation_drafts_evaluation_id_author_id_stage_pk" PRIMARY KEY("evaluation_id","author_id","stage")
);
--> statement-breakpoint
CREATE TABLE "evaluation_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "evaluation_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"evaluation_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" "evaluation_action" NOT NULL,
	"from_stage" "evaluation_stage" NOT NULL,
	"to_stage" "evaluation_stage" NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "evaluations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"period_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"evaluator_id" uuid NOT NULL,
	"grade_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"grade_name" text NOT NULL,
	"course_name" text NOT NULL,
	"criteria_version_id" uuid NOT NULL,
	"stage" "evaluation_stage" DEFAULT 'goals' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"goals" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"self_scores" jsonb,
	"first_scores" jsonb,
	"final_scores" jsonb,
	"self_weighted_score" numeric(3, 2),
	"first_weighted_score" numeric(3, 2),
	"final_weighted_score" numeric(3, 2),
	"self_notes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"comments" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"default_rating" "rating",
	"final_rating" "rating",
	"rating_note" text,
	"return_reason" text,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "evaluations_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "evaluations_user_period_unique" UNIQUE("user_id","period_id"),
	CONSTRAINT "evaluations_evaluator_is_another_user" CHECK ("evaluations"."evaluator_id" <> "evaluations"."user_id")
);
--> statement-breakpoint
CREATE TABLE "hygiene_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"template_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_from_shared_tablet" boolean DEFAULT false NOT NULL,
	"typed_name" text,
	"results" jsonb NOT NULL,
	"is_late" boolean NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hygiene_checks_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "hygiene_checks_store_date_unique" UNIQUE("store_id","date")
);
--> statement-breakpoint
CREATE TABLE "hygiene_closed_days" (
	"company_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "hygiene_closed_days_store_id_date_pk" PRIMARY KEY("store_id","date")
);
--> statement-breakpoint
CREATE TABLE "hygiene_flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"check_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"item" jsonb NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "hygiene_flags_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "hygiene_flags_check_item_unique" UNIQUE("check_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "hygiene_follow_ups" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "hygiene_follow_ups_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"flag_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_from_shared_tablet" boolean DEFAULT false NOT NULL,
	"typed_name" text,
	"action" "hygiene_follow_up_action" NOT NULL,
	"note" text NOT NULL,
	"reading" numeric(4, 1),
	"photo_path" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hygiene_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"items" jsonb NOT NULL,
	"cutoff_time" text NOT NULL,
	"closed_weekdays" integer[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hygiene_templates_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "hygiene_templates_version_unique" UNIQUE("store_id","version"),
	CONSTRAINT "hygiene_templates_cutoff_time_format" CHECK ("hygiene_templates"."cutoff_time" ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$')
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" smallint NOT NULL,
	"encrypted_body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "invite_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"invite_id" uuid NOT NULL,
	"shown_to_id" uuid
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"invited_by_id" uuid,
	"import_id" uuid,
	"mail_status" "invite_mail_status" DEFAULT 'sending' NOT NULL,
	"send_count" integer DEFAULT 1 NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "invites_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "knowledge_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"store_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"photo_paths" text[] DEFAULT '{}' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_for_search(title || ' ' || body)) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "video_progress" (
	"company_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position_sec" integer NOT NULL,
	"watched_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "video_progress_video_id_user_id_pk" PRIMARY KEY("video_id","user_id"),
	CONSTRAINT "video_progress_position" CHECK ("video_progress"."position_sec" >= 0)
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"storage_path" text NOT NULL,
	"cover_path" text,
	"duration_sec" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "videos_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "videos_duration" CHECK ("videos"."duration_sec" > 0)
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"company_id" uuid NOT NULL,
	"storage_path" text NOT NULL,
	"uploader_id" uuid NOT NULL,
	"kind" "media_kind" NOT NULL,
	"duration_sec" integer,
	"holder_id" text,
	"unheld_since" timestamp (3) with time zone,
	CONSTRAINT "media_files_company_id_storage_path_pk" PRIMARY KEY("company_id","storage_path"),
	CONSTRAINT "media_files_held" CHECK (("media_files"."holder_id" is null) <> ("media_files"."unheld_since" is null))
);
--> statement-breakpoint
CREATE TABLE "monthly_evaluations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"evaluator_id" uuid NOT NULL,
	"month" text NOT NULL,
	"grade_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"grade_name" text NOT NULL,
	"course_name" text NOT NULL,
	"criteria_version_id" uuid NOT NULL,
	"scores" jsonb NOT NULL,
	"weighted_score" numeric(3, 2) NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "monthly_evaluations_user_month_unique" UNIQUE("user_id","month"),
	CONSTRAINT "monthly_evaluations_month_format" CHECK ("monthly_evaluations"."month" ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
	CONSTRAINT "monthly_evaluations_score_range" CHECK ("monthly_evaluations"."weighted_score" between 1 and 5),
	CONSTRAINT "monthly_evaluations_evaluator_is_another_user" CHECK ("monthly_evaluations"."evaluator_id" <> "monthly_evaluations"."user_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject_type" "notification_subject_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "courses_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "grades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "grades_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"time_zone" text NOT NULL,
	"evaluator_id" uuid,
	CONSTRAINT "stores_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "deadline_reminders" (
	"company_id" uuid NOT NULL,
	"period_id" uuid NOT NULL,
	"stage" "evaluation_stage" NOT NULL,
	"timing" "reminder_timing" NOT NULL,
	"deadline" date NOT NULL,
	CONSTRAINT "deadline_reminders_period_id_stage_timing_deadline_pk" PRIMARY KEY("period_id","stage","timing","deadline")
);
--> statement-breakpoint
CREATE TABLE "evaluation_reminders" (
	"company_id" uuid NOT NULL,
	"evaluation_id" uuid NOT NULL,
	"stage" "evaluation_stage" NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "evaluation_reminders_evaluation_id_stage_pk" PRIMARY KEY("evaluation_id","stage")
);
--> statement-breakpoint
CREATE TABLE "periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"goal_deadline" date NOT NULL,
	"self_deadline" date NOT NULL,
	"first_deadline" date NOT NULL,
	"status" "period_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "periods_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "periods_dates_in_order" CHECK ("periods"."start" <= "periods"."end" and "periods"."goal_deadline" <= "periods"."self_deadline" and "periods"."self_deadline" <= "periods"."first_deadline")
);
--> statement-breakpoint
CREATE TABLE "shift_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "shift_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"shift_month_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"before_user_id" uuid,
	"before" jsonb,
	"after_user_id" uuid,
	"after" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shift_months" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"month" text NOT NULL,
	"pref_deadline" date NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	"auto_reminded_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shift_months_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "shift_months_store_month_unique" UNIQUE("store_id","month")
);
--> statement-breakpoint
CREATE TABLE "shift_preferences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"shift_month_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"days" jsonb NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shift_preferences_month_user_unique" UNIQUE("shift_month_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "shift_setups" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"slots" jsonb NOT NULL,
	"positions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"shift_month_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"position" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone,
	CONSTRAINT "shifts_length" CHECK ("shifts"."ends_at" > "shifts"."starts_at" and "shifts"."ends_at" - "shifts"."starts_at" <= interval '16 hours')
);
--> statement-breakpoint
CREATE TABLE "career_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" "career_entry_kind" NOT NULL,
	"from" date NOT NULL,
	"to" date,
	"store_id" uuid,
	"text" text NOT NULL,
	CONSTRAINT "career_entries_dates_in_order" CHECK ("career_entries"."from" <= "career_entries"."to")
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"interviewer_id" uuid NOT NULL,
	"editor_id" uuid,
	"date" date NOT NULL,
	"topic" text NOT NULL,
	"notes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "qualifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"obtained" date NOT NULL,
	"expires" date,
	CONSTRAINT "qualifications_dates_in_order" CHECK ("qualifications"."obtained" <= "qualifications"."expires")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"status" "user_status" NOT NULL,
	"store_id" uuid,
	"grade_id" uuid,
	"course_id" uuid,
	"password_hash" text,
	"joined_at" timestamp (3) with time zone,
	"push_token" text,
	"email_notifications_enabled" boolean DEFAULT true NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_for_search(display_name || ' ' || email)) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email","company_id")
);
--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_company_id_actor_id_users_company_id_id_fk" FOREIGN KEY ("company_id","actor_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria_drafts" ADD CONSTRAINT "criteria_drafts_company_id_grade_id_grades_company_id_id_fk" FOREIGN KEY ("company_id","grade_id") REFERENCES "public"."grades"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria_drafts" ADD CONSTRAINT "criteria_drafts_company_id_course_id_courses_company_id_id_fk" FOREIGN KEY ("company_id","course_id") REFERENCES "public"."courses"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria_drafts" ADD CONSTRAINT "criteria_drafts_company_id_author_id_users_company_id_id_fk" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria_versions" ADD CONSTRAINT "criteria_versions_company_id_grade_id_grades_company_id_id_fk" FOREIGN KEY ("company_id","grade_id") REFERENCES "public"."grades"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria_versions" ADD CONSTRAINT "criteria_versions_company_id_course_id_courses_company_id_id_fk" FOREIGN KEY ("company_id","course_id") REFERENCES "public"."courses"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria_versions" ADD CONSTRAINT "criteria_versions_company_id_author_id_users_company_id_id_fk" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_drafts" ADD CONSTRAINT "evaluation_drafts_company_id_evaluation_id_evaluations_company_id_id_fk" FOREIGN KEY ("company_id","evaluation_id") REFERENCES "public"."evaluations"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_drafts" ADD CONSTRAINT "evaluation_drafts_company_id_author_id_users_company_id_id_fk" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_events" ADD CONSTRAINT "evaluation_events_company_id_evaluation_id_evaluations_company_id_id_fk" FOREIGN KEY ("company_id","evaluation_id") REFERENCES "public"."evaluations"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_events" ADD CONSTRAINT "evaluation_events_company_id_actor_id_users_company_id_id_fk" FOREIGN KEY ("company_id","actor_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_company_id_period_id_periods_company_id_id_fk" FOREIGN KEY ("company_id","period_id") REFERENCES "public"."periods"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_company_id_evaluator_id_users_company_id_id_fk" FOREIGN KEY ("company_id","evaluator_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_company_id_grade_id_grades_company_id_id_fk" FOREIGN KEY ("company_id","grade_id") REFERENCES "public"."grades"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_company_id_course_id_courses_company_id_id_fk" FOREIGN KEY ("company_id","course_id") REFERENCES "public"."courses"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_company_id_criteria_version_id_criteria_versions_company_id_id_fk" FOREIGN KEY ("company_id","criteria_version_id") REFERENCES "public"."criteria_versions"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_checks" ADD CONSTRAINT "hygiene_checks_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_checks" ADD CONSTRAINT "hygiene_checks_company_id_template_id_hygiene_templates_company_id_id_fk" FOREIGN KEY ("company_id","template_id") REFERENCES "public"."hygiene_templates"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_checks" ADD CONSTRAINT "hygiene_checks_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_closed_days" ADD CONSTRAINT "hygiene_closed_days_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_flags" ADD CONSTRAINT "hygiene_flags_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_flags" ADD CONSTRAINT "hygiene_flags_company_id_check_id_hygiene_checks_company_id_id_fk" FOREIGN KEY ("company_id","check_id") REFERENCES "public"."hygiene_checks"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_follow_ups" ADD CONSTRAINT "hygiene_follow_ups_company_id_flag_id_hygiene_flags_company_id_id_fk" FOREIGN KEY ("company_id","flag_id") REFERENCES "public"."hygiene_flags"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_follow_ups" ADD CONSTRAINT "hygiene_follow_ups_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hygiene_templates" ADD CONSTRAINT "hygiene_templates_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_records" ADD CONSTRAINT "idempotency_records_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_tokens" ADD CONSTRAINT "invite_tokens_company_id_invite_id_invites_company_id_id_fk" FOREIGN KEY ("company_id","invite_id") REFERENCES "public"."invites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_tokens" ADD CONSTRAINT "invite_tokens_company_id_shown_to_id_users_company_id_id_fk" FOREIGN KEY ("company_id","shown_to_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_invited_by_id_users_company_id_id_fk" FOREIGN KEY ("company_id","invited_by_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knowledge_posts" ADD CONSTRAINT "knowledge_posts_company_id_author_id_users_company_id_id_fk" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knowledge_posts" ADD CONSTRAINT "knowledge_posts_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_progress" ADD CONSTRAINT "video_progress_company_id_video_id_videos_company_id_id_fk" FOREIGN KEY ("company_id","video_id") REFERENCES "public"."videos"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_progress" ADD CONSTRAINT "video_progress_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_company_id_uploader_id_users_company_id_id_fk" FOREIGN KEY ("company_id","uploader_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_evaluations" ADD CONSTRAINT "monthly_evaluations_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_evaluations" ADD CONSTRAINT "monthly_evaluations_company_id_evaluator_id_users_company_id_id_fk" FOREIGN KEY ("company_id","evaluator_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_evaluations" ADD CONSTRAINT "monthly_evaluations_company_id_grade_id_grades_company_id_id_fk" FOREIGN KEY ("company_id","grade_id") REFERENCES "public"."grades"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_evaluations" ADD CONSTRAINT "monthly_evaluations_company_id_course_id_courses_company_id_id_fk" FOREIGN KEY ("company_id","course_id") REFERENCES "public"."courses"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_evaluations" ADD CONSTRAINT "monthly_evaluations_company_id_criteria_version_id_criteria_versions_company_id_id_fk" FOREIGN KEY ("company_id","criteria_version_id") REFERENCES "public"."criteria_versions"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grades" ADD CONSTRAINT "grades_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_company_id_evaluator_id_users_company_id_id_fk" FOREIGN KEY ("company_id","evaluator_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadline_reminders" ADD CONSTRAINT "deadline_reminders_company_id_period_id_periods_company_id_id_fk" FOREIGN KEY ("company_id","period_id") REFERENCES "public"."periods"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_reminders" ADD CONSTRAINT "evaluation_reminders_company_id_evaluation_id_evaluations_company_id_id_fk" FOREIGN KEY ("company_id","evaluation_id") REFERENCES "public"."evaluations"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD CONSTRAINT "shift_changes_company_id_shift_month_id_shift_months_company_id_id_fk" FOREIGN KEY ("company_id","shift_month_id") REFERENCES "public"."shift_months"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD CONSTRAINT "shift_changes_company_id_actor_id_users_company_id_id_fk" FOREIGN KEY ("company_id","actor_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD CONSTRAINT "shift_changes_company_id_before_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","before_user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD CONSTRAINT "shift_changes_company_id_after_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","after_user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_months" ADD CONSTRAINT "shift_months_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_preferences" ADD CONSTRAINT "shift_preferences_company_id_shift_month_id_shift_months_company_id_id_fk" FOREIGN KEY ("company_id","shift_month_id") REFERENCES "public"."shift_months"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_preferences" ADD CONSTRAINT "shift_preferences_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_setups" ADD CONSTRAINT "shift_setups_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_company_id_shift_month_id_shift_months_company_id_id_fk" FOREIGN KEY ("company_id","shift_month_id") REFERENCES "public"."shift_months"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "career_entries" ADD CONSTRAINT "career_entries_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "career_entries" ADD CONSTRAINT "career_entries_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_company_id_interviewer_id_users_company_id_id_fk" FOREIGN KEY ("company_id","interviewer_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_company_id_editor_id_users_company_id_id_fk" FOREIGN KEY ("company_id","editor_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_store_id_stores_company_id_id_fk" FOREIGN KEY ("company_id","store_id") REFERENCES "public"."stores"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_grade_id_grades_company_id_id_fk" FOREIGN KEY ("company_id","grade_id") REFERENCES "public"."grades"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_course_id_courses_company_id_id_fk" FOREIGN KEY ("company_id","course_id") REFERENCES "public"."courses"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_events_company_id_created_at_id_index" ON "access_events" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "access_events_user_id_index" ON "access_events" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "access_events_actor_id_index" ON "access_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "password_resets_user_id_index" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "evaluation_events_evaluation_id_index" ON "evaluation_events" USING btree ("evaluation_id");--> statement-breakpoint
CREATE INDEX "evaluations_period_id_stage_index" ON "evaluations" USING btree ("period_id","stage");--> statement-breakpoint
CREATE INDEX "evaluations_evaluator_id_stage_index" ON "evaluations" USING btree ("evaluator_id","stage");--> statement-breakpoint
CREATE INDEX "evaluations_grade_id_course_id_period_id_index" ON "evaluations" USING btree ("grade_id","course_id","period_id");--> statement-breakpoint
CREATE INDEX "evaluations_course_id_index" ON "evaluations" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "hygiene_flags_company_id_date_id_index" ON "hygiene_flags" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "hygiene_flags_store_id_date_id_index" ON "hygiene_flags" USING btree ("store_id","date","id");--> statement-breakpoint
CREATE INDEX "hygiene_flags_unresolved_index" ON "hygiene_flags" USING btree ("company_id","store_id") WHERE "hygiene_flags"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "hygiene_follow_ups_flag_id_index" ON "hygiene_follow_ups" USING btree ("flag_id");--> statement-breakpoint
CREATE INDEX "idempotency_records_created_at_index" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "invite_tokens_invite_id_index" ON "invite_tokens" USING btree ("invite_id");--> statement-breakpoint
CREATE INDEX "invite_tokens_shown_to_id_index" ON "invite_tokens" USING btree ("shown_to_id");--> statement-breakpoint
CREATE INDEX "invites_company_id_created_at_index" ON "invites" USING btree ("company_id","created_at");--> statement-breakpoint
CREATE INDEX "invites_company_id_mail_status_index" ON "invites" USING btree ("company_id","mail_status");--> statement-breakpoint
CREATE INDEX "knowledge_posts_company_id_created_at_id_index" ON "knowledge_posts" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "knowledge_posts_store_id_created_at_id_index" ON "knowledge_posts" USING btree ("store_id","created_at","id");--> statement-breakpoint
CREATE INDEX "knowledge_posts_search_text_index" ON "knowledge_posts" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "video_progress_completed_index" ON "video_progress" USING btree ("video_id","user_id") WHERE "video_progress"."completed_at" is not null;--> statement-breakpoint
CREATE INDEX "media_files_holder_id_index" ON "media_files" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "media_files_unheld_index" ON "media_files" USING btree ("unheld_since") WHERE "media_files"."unheld_since" is not null;--> statement-breakpoint
CREATE INDEX "monthly_evaluations_company_id_month_id_index" ON "monthly_evaluations" USING btree ("company_id","month","id");--> statement-breakpoint
CREATE INDEX "monthly_evaluations_grade_id_index" ON "monthly_evaluations" USING btree ("grade_id");--> statement-breakpoint
CREATE INDEX "monthly_evaluations_course_id_index" ON "monthly_evaluations" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "courses_name_unique" ON "courses" USING btree ("company_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "grades_name_unique" ON "grades" USING btree ("company_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "stores_name_unique" ON "stores" USING btree ("company_id",lower("name"));--> statement-breakpoint
CREATE INDEX "shift_changes_shift_month_id_index" ON "shift_changes" USING btree ("shift_month_id");--> statement-breakpoint
CREATE INDEX "shift_changes_before_user_id_created_at_index" ON "shift_changes" USING btree ("before_user_id","created_at");--> statement-breakpoint
CREATE INDEX "shift_changes_after_user_id_created_at_index" ON "shift_changes" USING btree ("after_user_id","created_at");--> statement-breakpoint
CREATE INDEX "shift_preferences_user_id_index" ON "shift_preferences" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "shifts_shift_month_id_date_index" ON "shifts" USING btree ("shift_month_id","date");--> statement-breakpoint
CREATE INDEX "shifts_user_id_starts_at_index" ON "shifts" USING btree ("user_id","starts_at");--> statement-breakpoint
CREATE INDEX "career_entries_user_id_index" ON "career_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "career_entries_store_id_index" ON "career_entries" USING btree ("store_id");--> statement-breakpoint
CREATE INDEX "interviews_user_id_date_index" ON "interviews" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "qualifications_user_id_expires_index" ON "qualifications" USING btree ("user_id","expires");--> statement-breakpoint
CREATE INDEX "qualifications_company_id_expires_index" ON "qualifications" USING btree ("company_id","expires");--> statement-breakpoint
CREATE INDEX "users_grade_id_index" ON "users" USING btree ("grade_id");--> statement-breakpoint
CREATE INDEX "users_course_id_index" ON "users" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "users_company_id_role_index" ON "users" USING btree ("company_id","role");--> statement-breakpoint
CREATE INDEX "users_company_id_status_id_index" ON "users" USING btree ("company_id","status","id");--> statement-breakpoint
CREATE INDEX "users_company_id_display_name_id_index" ON "users" USING btree ("company_id","display_name","id");--> statement-breakpoint
CREATE INDEX "users_company_id_search_text_id_index" ON "users" USING btree ("company_id","search_text","id");--> statement-breakpoint
CREATE INDEX "users_store_id_search_text_id_index" ON "users" USING btree ("store_id","search_text","id");--> statement-breakpoint
CREATE INDEX "users_search_trigram_index" ON "users" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "users_search_character_index" ON "users" USING gin (string_to_array("search_text", null)) WITH (gin_pending_list_limit=256);