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
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "calls_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"source_ref" text NOT NULL,
	"status" text NOT NULL,
	"terms" "tsvector" NOT NULL,
	"category" text NOT NULL,
	"province" text,
	"summary" text NOT NULL,
	"published_on" date NOT NULL,
	"closes_at" timestamp (3) with time zone,
	"is_announced" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_items" (
	"key_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "news_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"source_ref" text NOT NULL,
	"status" text NOT NULL,
	"terms" "tsvector" NOT NULL,
	"body" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_checks" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"outcome" text NOT NULL,
	"found" integer NOT NULL,
	"added" integer NOT NULL,
	"last_ok_at" timestamp (3) with time zone,
	"last_added_at" timestamp (3) with time zone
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
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"context_type" text NOT NULL,
	"context_id" uuid,
	"pair_key" text,
	"last_number" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_one_per_pair" UNIQUE("pair_key")
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"conversation_id" uuid NOT NULL,
	"uid" uuid NOT NULL,
	"other_uid" uuid,
	"is_in_use" boolean NOT NULL,
	"read_number" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversation_members_conversation_id_uid_pk" PRIMARY KEY("conversation_id","uid")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_uid" uuid,
	"client_id" uuid,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"uid" uuid NOT NULL,
	"blocked_uid" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_uid_blocked_uid_pk" PRIMARY KEY("uid","blocked_uid")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_uid" uuid,
	"author_uid" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"snapshot" text NOT NULL,
	"reason" text,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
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
CREATE TABLE "schools" (
	"code" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"locality" text NOT NULL,
	"municipality" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"revision" serial NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid,
	"driver_uid" uuid,
	"passenger_uid" uuid NOT NULL,
	"stop_id" uuid NOT NULL,
	"date" date NOT NULL,
	"direction" text NOT NULL,
	"state" text NOT NULL,
	"departs_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "route_keys" (
	"key" text NOT NULL,
	"depart_time" text NOT NULL,
	"route_id" uuid NOT NULL,
	CONSTRAINT "route_keys_key_depart_time_route_id_pk" PRIMARY KEY("key","depart_time","route_id")
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_uid" uuid NOT NULL,
	"origin_label" text NOT NULL,
	"school_name" text NOT NULL,
	"municipality" text,
	"school_point" jsonb,
	"direction" text NOT NULL,
	"weekdays" jsonb NOT NULL,
	"depart_time" text NOT NULL,
	"return_time" text,
	"seats" integer NOT NULL,
	"cost_cents" integer NOT NULL,
	"stops" jsonb NOT NULL,
	"is_closed" boolean DEFAULT false NOT NULL,
	"keys" text[] NOT NULL,
	"words" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swap_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" integer GENERATED ALWAYS AS IDENTITY (sequence name "swap_offers_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"uid" uuid NOT NULL,
	"body" text NOT NULL,
	"specialty" text NOT NULL,
	"province" text NOT NULL,
	"current_post" text NOT NULL,
	"desired_provinces" text[] NOT NULL,
	"status" text NOT NULL,
	"post_kind" text,
	"is_bilingual" boolean,
	"municipality" text,
	"wanted_municipality" text,
	"note" text,
	"facts" jsonb,
	"service_years" integer,
	"service_years_fixed_until" timestamp (3) with time zone,
	"renewal_notice" text,
	"removed_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "swap_offers_uid_unique" UNIQUE("uid")
);
--> statement-breakpoint
CREATE TABLE "swap_pairs" (
	"lesser_id" uuid NOT NULL,
	"greater_id" uuid NOT NULL,
	CONSTRAINT "swap_pairs_lesser_id_greater_id_pk" PRIMARY KEY("lesser_id","greater_id")
);
--> statement-breakpoint
CREATE TABLE "swap_tallies" (
	"offer_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"matches" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swap_wishes" (
	"offer_id" uuid NOT NULL,
	"target" text NOT NULL,
	"uid" uuid NOT NULL,
	"body" text NOT NULL,
	"specialty" text NOT NULL,
	"province" text NOT NULL,
	"kind" text NOT NULL,
	"place" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "swap_wishes_offer_id_target_pk" PRIMARY KEY("offer_id","target")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_runs" ADD CONSTRAINT "sync_runs_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_other_uid_accounts_uid_fk" FOREIGN KEY ("other_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_uid_accounts_uid_fk" FOREIGN KEY ("sender_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_uid_accounts_uid_fk" FOREIGN KEY ("blocked_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_uid_accounts_uid_fk" FOREIGN KEY ("reporter_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_uid_accounts_uid_fk" FOREIGN KEY ("author_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_counters" ADD CONSTRAINT "notification_counters_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_driver_uid_accounts_uid_fk" FOREIGN KEY ("driver_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_passenger_uid_accounts_uid_fk" FOREIGN KEY ("passenger_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_keys" ADD CONSTRAINT "route_keys_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_driver_uid_accounts_uid_fk" FOREIGN KEY ("driver_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_offers" ADD CONSTRAINT "swap_offers_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_pairs" ADD CONSTRAINT "swap_pairs_lesser_id_swap_offers_id_fk" FOREIGN KEY ("lesser_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_pairs" ADD CONSTRAINT "swap_pairs_greater_id_swap_offers_id_fk" FOREIGN KEY ("greater_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_tallies" ADD CONSTRAINT "swap_tallies_offer_id_swap_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_wishes" ADD CONSTRAINT "swap_wishes_offer_id_swap_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_editors" ON "accounts" USING btree ("uid") WHERE "accounts"."is_editor";--> statement-breakpoint
CREATE INDEX "profiles_by_province" ON "profiles" USING btree ("province");--> statement-breakpoint
CREATE INDEX "sessions_by_teacher" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "calls_by_date" ON "calls" USING btree ("published_on","number");--> statement-breakpoint
CREATE INDEX "calls_by_terms" ON "calls" USING gin ("terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "news_by_date" ON "news" USING btree ("published_at","number");--> statement-breakpoint
CREATE INDEX "news_by_terms" ON "news" USING gin ("terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "holiday_edits_by_province" ON "holiday_edits" USING btree ("province","date");--> statement-breakpoint
CREATE INDEX "service_records_by_start" ON "service_records" USING btree ("uid","start_date","id");--> statement-breakpoint
CREATE INDEX "sync_runs_by_start" ON "sync_runs" USING btree ("uid","started_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_runs_one_at_a_time" ON "sync_runs" USING btree ("uid") WHERE "sync_runs"."status" = 'running';--> statement-breakpoint
CREATE INDEX "members_by_recency" ON "conversation_members" USING btree ("uid","last_message_at","conversation_id");--> statement-breakpoint
CREATE INDEX "members_by_other" ON "conversation_members" USING btree ("other_uid");--> statement-breakpoint
CREATE INDEX "members_with_unread" ON "conversation_members" USING btree ("uid") WHERE "conversation_members"."unread_count" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("conversation_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sent_once" ON "messages" USING btree ("sender_uid","client_id","conversation_id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_uid","uid");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_uid");--> statement-breakpoint
CREATE INDEX "reports_by_author" ON "reports" USING btree ("author_uid");--> statement-breakpoint
CREATE INDEX "reports_by_age" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "reports_by_status" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("target_id","reporter_uid") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("uid","dedupe_hash") WHERE "notifications"."dedupe_hash" is not null;--> statement-breakpoint
CREATE INDEX "schools_by_revision" ON "schools" USING btree ("revision");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_live" ON "bookings" USING btree ("passenger_uid","date","direction") WHERE "bookings"."state" in ('pending', 'accepted');--> statement-breakpoint
CREATE INDEX "bookings_by_route" ON "bookings" USING btree ("route_id","date");--> statement-breakpoint
CREATE INDEX "bookings_by_passenger" ON "bookings" USING btree ("passenger_uid","departs_at","id");--> statement-breakpoint
CREATE INDEX "bookings_by_driver" ON "bookings" USING btree ("driver_uid","departs_at","id");--> statement-breakpoint
CREATE INDEX "route_keys_by_route" ON "route_keys" USING btree ("route_id");--> statement-breakpoint
CREATE INDEX "routes_by_driver" ON "routes" USING btree ("driver_uid");--> statement-breakpoint
CREATE INDEX "swap_offers_by_age" ON "swap_offers" USING btree ("updated_at","id") WHERE "swap_offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "swap_offers_by_specialty" ON "swap_offers" USING btree ("body","specialty","updated_at","id") WHERE "swap_offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "swap_offers_by_code" ON "swap_offers" USING btree ("specialty") WHERE "swap_offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "swap_offers_by_province" ON "swap_offers" USING btree ("province","updated_at","id") WHERE "swap_offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "swap_offers_by_serial" ON "swap_offers" USING btree ("body","specialty","serial") WHERE "swap_offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "swap_pairs_by_greater" ON "swap_pairs" USING btree ("greater_id");--> statement-breakpoint
CREATE INDEX "swap_wishes_by_age" ON "swap_wishes" USING btree ("target","updated_at","offer_id");--> statement-breakpoint
CREATE INDEX "swap_wishes_by_province" ON "swap_wishes" USING btree ("body","specialty","target","province","kind","updated_at","offer_id","uid");--> statement-breakpoint
CREATE INDEX "swap_wishes_by_place" ON "swap_wishes" USING btree ("body","specialty","target","place","kind","updated_at","offer_id","uid");