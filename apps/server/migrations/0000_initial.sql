CREATE TABLE "accounts" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"google_subject" text,
	"is_editor" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"disclaimer_version" text NOT NULL,
	"disclaimer_accepted_at" timestamp (3) with time zone NOT NULL,
	"push_token" text,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_google_subject_unique" UNIQUE("google_subject"),
	CONSTRAINT "accounts_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"province" text NOT NULL,
	"body" text NOT NULL,
	"specialty" text NOT NULL,
	"status" text NOT NULL,
	"school_name" text,
	"municipality" text,
	"notify_calls" boolean DEFAULT true NOT NULL,
	"notify_rides" boolean DEFAULT true NOT NULL,
	"notify_swaps" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holiday_edits" (
	"municipality" text NOT NULL,
	"date" date NOT NULL,
	"province" text NOT NULL,
	"name" text,
	CONSTRAINT "holiday_edits_municipality_date_pk" PRIMARY KEY("municipality","date")
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uid" uuid NOT NULL,
	"type" text NOT NULL,
	"school_name" text NOT NULL,
	"locality" text,
	"specialty" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"source" text NOT NULL,
	"external_ref" text,
	"note" text,
	"missing_since" date,
	"adjustment" text,
	CONSTRAINT "service_records_in_order" CHECK ("service_records"."end_date" >= "service_records"."start_date")
);
--> statement-breakpoint
CREATE TABLE "sync_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uid" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"lease_until" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"stage" text NOT NULL,
	"added" integer DEFAULT 0 NOT NULL,
	"updated" integer DEFAULT 0 NOT NULL,
	"missing" integer DEFAULT 0 NOT NULL,
	"error_code" text,
	"changes" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seeded_samples" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_counters" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"uid" uuid NOT NULL,
	"number" integer NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"target_id" text,
	"dedupe_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_uid_number_pk" PRIMARY KEY("uid","number")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_runs" ADD CONSTRAINT "sync_runs_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_counters" ADD CONSTRAINT "notification_counters_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_editors" ON "accounts" USING btree ("uid") WHERE "accounts"."is_editor";--> statement-breakpoint
CREATE INDEX "profiles_by_province" ON "profiles" USING btree ("province");--> statement-breakpoint
CREATE INDEX "sessions_by_teacher" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "holiday_edits_by_province" ON "holiday_edits" USING btree ("province","date");--> statement-breakpoint
CREATE INDEX "service_records_by_start" ON "service_records" USING btree ("uid","start_date","id");--> statement-breakpoint
CREATE INDEX "sync_runs_by_start" ON "sync_runs" USING btree ("uid","started_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_runs_one_at_a_time" ON "sync_runs" USING btree ("uid") WHERE "sync_runs"."status" = 'running';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("uid","dedupe_hash") WHERE "notifications"."dedupe_hash" is not null;