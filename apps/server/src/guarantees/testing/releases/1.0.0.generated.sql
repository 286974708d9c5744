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

CREATE TABLE "password_resets" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_token_unique" UNIQUE("token_hash")
);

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

CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);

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

CREATE TABLE "imported_items" (
	"key_hash" text PRIMARY KEY NOT NULL
);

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

CREATE TABLE "source_checks" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"outcome" text NOT NULL,
	"found" integer NOT NULL,
	"added" integer NOT NULL,
	"last_ok_at" timestamp (3) with time zone,
	"last_added_at" timestamp (3) with time zone
);

CREATE TABLE "holiday_edits" (
	"municipality" text NOT NULL,
	"date" date NOT NULL,
	"province" text NOT NULL,
	"name" text,
	CONSTRAINT "holiday_edits_municipality_date_pk" PRIMARY KEY("municipality","date")
);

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

CREATE TABLE "seeded_samples" (
	"name" text PRIMARY KEY NOT NULL
);

CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"context_type" text NOT NULL,
	"context_id" uuid,
	"pair_key" text,
	"last_number" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_one_per_pair" UNIQUE("pair_key")
);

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

CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_uid" uuid,
	"client_id" uuid,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);

CREATE TABLE "blocks" (
	"uid" uuid NOT NULL,
	"blocked_uid" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_uid_blocked_uid_pk" PRIMARY KEY("uid","blocked_uid")
);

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

CREATE TABLE "notification_counters" (
	"uid" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);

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

CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);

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

CREATE TABLE "route_keys" (
	"key" text NOT NULL,
	"depart_time" text NOT NULL,
	"route_id" uuid NOT NULL,
	CONSTRAINT "route_keys_key_depart_time_route_id_pk" PRIMARY KEY("key","depart_time","route_id")
);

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

CREATE TABLE "swap_pairs" (
	"lesser_id" uuid NOT NULL,
	"greater_id" uuid NOT NULL,
	CONSTRAINT "swap_pairs_lesser_id_greater_id_pk" PRIMARY KEY("lesser_id","greater_id")
);

CREATE TABLE "swap_tallies" (
	"offer_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"matches" integer NOT NULL
);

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

ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "sync_runs" ADD CONSTRAINT "sync_runs_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_other_uid_accounts_uid_fk" FOREIGN KEY ("other_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_uid_accounts_uid_fk" FOREIGN KEY ("sender_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_uid_accounts_uid_fk" FOREIGN KEY ("blocked_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_uid_accounts_uid_fk" FOREIGN KEY ("reporter_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_uid_accounts_uid_fk" FOREIGN KEY ("author_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "notification_counters" ADD CONSTRAINT "notification_counters_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE set null ON UPDATE no action;
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_driver_uid_accounts_uid_fk" FOREIGN KEY ("driver_uid") REFERENCES "public"."accounts"("uid") ON DELETE set null ON UPDATE no action;
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_passenger_uid_accounts_uid_fk" FOREIGN KEY ("passenger_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "route_keys" ADD CONSTRAINT "route_keys_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "routes" ADD CONSTRAINT "routes_driver_uid_accounts_uid_fk" FOREIGN KEY ("driver_uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "swap_offers" ADD CONSTRAINT "swap_offers_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "swap_pairs" ADD CONSTRAINT "swap_pairs_lesser_id_swap_offers_id_fk" FOREIGN KEY ("lesser_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "swap_pairs" ADD CONSTRAINT "swap_pairs_greater_id_swap_offers_id_fk" FOREIGN KEY ("greater_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "swap_tallies" ADD CONSTRAINT "swap_tallies_offer_id_swap_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "swap_wishes" ADD CONSTRAINT "swap_wishes_offer_id_swap_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;
CREATE INDEX "accounts_editors" ON "accounts" USING btree ("uid") WHERE "accounts"."is_editor";
CREATE INDEX "profiles_by_province" ON "profiles" USING btree ("province");
CREATE INDEX "sessions_by_teacher" ON "sessions" USING btree ("uid");
CREATE INDEX "calls_by_date" ON "calls" USING btree ("published_on","number");
CREATE INDEX "calls_by_terms" ON "calls" USING gin ("terms") WITH (fastupdate=off);
CREATE INDEX "news_by_date" ON "news" USING btree ("published_at","number");
CREATE INDEX "news_by_terms" ON "news" USING gin ("terms") WITH (fastupdate=off);
CREATE INDEX "holiday_edits_by_province" ON "holiday_edits" USING btree ("province","date");
CREATE INDEX "service_records_by_start" ON "service_records" USING btree ("uid","start_date","id");
CREATE INDEX "sync_runs_by_start" ON "sync_runs" USING btree ("uid","started_at","id");
CREATE UNIQUE INDEX "sync_runs_one_at_a_time" ON "sync_runs" USING btree ("uid") WHERE "sync_runs"."status" = 'running';
CREATE INDEX "members_by_recency" ON "conversation_members" USING btree ("uid","last_message_at","conversation_id");
CREATE INDEX "members_by_other" ON "conversation_members" USING btree ("other_uid");
CREATE INDEX "members_with_unread" ON "conversation_members" USING btree ("uid") WHERE "conversation_members"."unread_count" > 0;
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("conversation_id","number");
CREATE UNIQUE INDEX "messages_sent_once" ON "messages" USING btree ("sender_uid","client_id","conversation_id");
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_uid","uid");
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_uid");
CREATE INDEX "reports_by_author" ON "reports" USING btree ("author_uid");
CREATE INDEX "reports_by_age" ON "reports" USING btree ("created_at","id");
CREATE INDEX "reports_by_status" ON "reports" USING btree ("status","created_at","id");
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("target_id","reporter_uid") WHERE "reports"."status" = 'open';
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("uid","dedupe_hash") WHERE "notifications"."dedupe_hash" is not null;
CREATE INDEX "schools_by_revision" ON "schools" USING btree ("revision");
CREATE UNIQUE INDEX "bookings_one_live" ON "bookings" USING btree ("passenger_uid","date","direction") WHERE "bookings"."state" in ('pending', 'accepted');
CREATE INDEX "bookings_by_route" ON "bookings" USING btree ("route_id","date");
CREATE INDEX "bookings_by_passenger" ON "bookings" USING btree ("passenger_uid","departs_at","id");
CREATE INDEX "bookings_by_driver" ON "bookings" USING btree ("driver_uid","departs_at","id");
CREATE INDEX "route_keys_by_route" ON "route_keys" USING btree ("route_id");
CREATE INDEX "routes_by_driver" ON "routes" USING btree ("driver_uid");
CREATE INDEX "swap_offers_by_age" ON "swap_offers" USING btree ("updated_at","id") WHERE "swap_offers"."status" = 'active';
CREATE INDEX "swap_offers_by_specialty" ON "swap_offers" USING btree ("body","specialty","updated_at","id") WHERE "swap_offers"."status" = 'active';
CREATE INDEX "swap_offers_by_code" ON "swap_offers" USING btree ("specialty") WHERE "swap_offers"."status" = 'active';
CREATE INDEX "swap_offers_by_province" ON "swap_offers" USING btree ("province","updated_at","id") WHERE "swap_offers"."status" = 'active';
CREATE INDEX "swap_offers_by_serial" ON "swap_offers" USING btree ("body","specialty","serial") WHERE "swap_offers"."status" = 'active';
CREATE INDEX "swap_pairs_by_greater" ON "swap_pairs" USING btree ("greater_id");
CREATE INDEX "swap_wishes_by_age" ON "swap_wishes" USING btree ("target","updated_at","offer_id");
CREATE INDEX "swap_wishes_by_province" ON "swap_wishes" USING btree ("body","specialty","target","province","kind","updated_at","offer_id","uid");
CREATE INDEX "swap_wishes_by_place" ON "swap_wishes" USING btree ("body","specialty","target","place","kind","updated_at","offer_id","uid");
create schema drizzle;
create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
set local session_replication_role = replica;
insert into drizzle.__drizzle_migrations overriding system value select * from json_populate_recordset(null::drizzle.__drizzle_migrations, '[
{"id": 1, "hash": "dd5085b038d9e95f6aee22184fbf4737fe474998580267a1f3c377dde5b1acec", "created_at": 1799223663077}
]');
insert into public.accounts overriding system value select * from json_populate_recordset(null::public.accounts, '[
{"uid": "03eb1c1c-06a2-4534-96d3-42a9b1c9481a", "email": "permuta.alvaro@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$X/yb6HDYY+w+bGLI6JNBHA$nvuyrU36yTPaWunm5yfij7w3IKMG/EEP04jFKUDrJzU", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "291e9b6c-956e-4b2a-84d1-5aea3cbe4453", "email": "permuta.teresa@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$zxLCgR3w3m8siHTrtDrzXA$cVg/bvMdSnQOazRCZo+U3PbM8HSKT8q2W+F/1zg9OD0", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "31829c6e-ccdd-4df2-9b16-f749fdc374e2", "email": "permuta.manuel@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$Yc58KZi9h3U73qFbgrJl5g$ppdo54RhyE9aU16G70T3OsGWB3UdvgYnOCDnuy61qXQ", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "324efb58-e181-4077-8c28-2be4b772a5c1", "email": "permuta.pablo@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$VvF/UeXWDPk10YIelpdmZQ$hFAKLYrb67Pzt/m5nsWH86fYlIugADnWv4Px1tCTuJ4", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "3361de3d-ec59-42eb-a903-39d471fd33e6", "email": "permuta.nuria@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$OvBQIV7vf3k0LY/T3Qgt3A$Ixa9XzSaeay74p3s4I1NOEoN6m1b5Ah4q8s9DDJRijA", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "48f7dbcb-b2e4-4b4c-b49c-80dc49c5e330", "email": "permuta.paula@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$d7gjmWc2ZaKDRROg/TSZGQ$WVa0IczPE8+94cJ+xUVc+QVb1GirUa+oj06Vln5eiRo", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "email": "funcionario@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$STTrXpG6NPZ6xGhfKs6q7Q$K02jIeZywKM11heZOg2wlueMfvyPU9/dNNT2fg99+C4", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "73c78bda-4a79-4a53-acaf-f1c26bc9b2d7", "email": "viajes1@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$kFGoqb7X3C41GBq+v6wN3g$+Ql5+rh1QpgwnwyAt+VTH+MBRoLsY2j50qxvr2J1XzQ", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "email": "permuta.marta@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$kxUZTkSzCt2XzRaqqMD/tw$HnWpuTUTRfNVzVEk3+xXTe4EhVsZEmVraIth+KvF/WQ", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "84aa36b8-238e-43ba-9a1c-630842b671aa", "email": "viajes2@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$dcflmN6DgIOrZ7Q7XoM8mQ$PYrZI6CxDdQ4rLtHWzAuoR8SGDvVptT/dT8Sinrr7Tk", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "994bcb7c-084b-47f1-bbef-e0c2a1183c51", "email": "permuta.ines@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$qFOBDtYyrhK1bcyPtDJ9lA$yF2Ej/z33ynRWZguSF0Btnm/V7zh4+PA1hz2tJKCK8c", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "email": "conductora@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$gFuUi0dD2qJCYwF+LChIvw$ndCiYt0LC5wQSJuF2QV7C1W5h5kPCRjDS/7NUcPvGZg", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "email": "interina@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$yVxmXFu400AoSLkSx8I5Aw$EYuEk4tSHCRtTr/gDdzR8+ZSrABG3FMMK61Lwe381vk", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "dc3641f7-d89f-4442-a0c4-960303e99606", "email": "permuta.javier@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$XLF9GtCR5/Rz5/fboQcobw$vj9cHdv5T3psWkdgLVs2WgRQJEWnZnJrxZdBC0AnRRc", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "f00336d9-059f-4869-982a-ded08c7b15db", "email": "permuta.rocio@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$Rl5q8uo3fw9IhArHpuBf+Q$Wjs8dQ1RHmBOWk0bf508sVr2fSWT2KTDLW70RtKtwCM", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "f37542df-7f0a-45f6-97e8-bdad4afe19e8", "email": "viajes3@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$eJDXxnAFluL3KyZravC2gA$lwib/rX6Nur5MnlGx3cyZjiNwWjzxQ0o4ljrGuyjnjo", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "fbe987ff-7840-4ee5-aea8-d22104b34e1d", "email": "editora@trayecto.test", "is_editor": true, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$Xww5iZhQJ6uK1E5BTbU2Og$P/4F/TVL8ftzWGhxwIQJr4IDyp8MlSLnLMUg05KTI0A", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "email": "permuta.sergio@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$JwxHsPdYgYnPUAg1UmS5KA$U0F3q3HbgIZ24S/WFkkd2PmkhFTi2kABlNXjzpdB6mk", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"}
]');
insert into public.bookings overriding system value select * from json_populate_recordset(null::public.bookings, '[
{"id": "0029d8da-f524-44d3-a7b5-2b970fb62bf9", "date": "2027-01-14", "state": "pending", "stop_id": "60da1a95-bb53-4982-9176-9f6360c9c211", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "direction": "to_school", "created_at": "2027-01-12T09:00:00+00:00", "departs_at": "2027-01-14T06:30:00+00:00", "driver_uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "passenger_uid": "f37542df-7f0a-45f6-97e8-bdad4afe19e8"},
{"id": "0b53fe5f-f233-4281-a5a8-53fde3810986", "date": "2027-01-14", "state": "accepted", "stop_id": "60da1a95-bb53-4982-9176-9f6360c9c211", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "direction": "to_school", "created_at": "2027-01-12T09:00:00+00:00", "departs_at": "2027-01-14T06:30:00+00:00", "driver_uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "passenger_uid": "84aa36b8-238e-43ba-9a1c-630842b671aa"},
{"id": "9d4f4211-4e96-4d0e-bcb9-a893e54b53ed", "date": "2027-01-14", "state": "accepted", "stop_id": "1107243a-9fec-424c-abe5-853a08854cd1", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "direction": "to_school", "created_at": "2027-01-12T09:00:00+00:00", "departs_at": "2027-01-14T06:15:00+00:00", "driver_uid": "73c78bda-4a79-4a53-acaf-f1c26bc9b2d7", "passenger_uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567"}
]');
insert into public.calls overriding system value select * from json_populate_recordset(null::public.calls,  E'[
{"id": "354f2533-ae8d-4f31-b1ff-522c32cdd16b", "terms": "''#18'' ''#assignment'' ''#draft'' ''asesoria'' ''asi'' ''avisa'' ''concurso'' ''de'' ''ejemplo'' ''en'' ''es'' ''granada'' ''jueves'' ''martes'' ''meritos'' ''ni'' ''no'' ''para'' ''pide'' ''puesto'' ''se'' ''si'' ''solo'' ''un''", "title": "Ejemplo: concurso de méritos para un puesto de asesoría en Granada", "number": 9, "status": "draft", "summary": "No es de martes ni de jueves: solo avisa si así se pide.", "category": "assignment", "province": "18", "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": false, "published_on": "2027-01-11"},
{"id": "5c7785e5-9513-4c34-a433-5563dbf0f6ab", "terms": "''#41'' ''#published'' ''#sub_list'' ''2'' ''3'' ''4'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sevilla'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Sevilla", "number": 6, "status": "published", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "41", "closes_at": "2027-01-13T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-12"},
{"id": "5e783dfd-320a-4ed1-ad1a-4cac30c559fc", "terms": "''#18'' ''#published'' ''#sub_list'' ''2'' ''3'' ''4'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''granada'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Granada", "number": 4, "status": "published", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "18", "closes_at": "2027-01-13T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-12"},
{"id": "624fa129-1527-45c4-b88c-646913af5f1a", "terms": "''#11'' ''#draft'' ''#sub_list'' ''2'' ''3'' ''4'' ''cadiz'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Cádiz", "number": 8, "status": "draft", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "11", "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": false, "published_on": "2027-01-12"},
{"id": "6279f6e2-fdf9-4c36-805e-738b092beb6c", "terms": "''#29'' ''#published'' ''#sub_list'' ''2'' ''3'' ''4'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''malaga'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Málaga", "number": 5, "status": "published", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "29", "closes_at": "2027-01-13T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-12"},
{"id": "66dcb041-650d-4fe8-9542-ece0a35879b3", "terms": "''#everyone'' ''#job_pool'' ''#published'' ''acabado'' ''asi'' ''bolsa'' ''cuyo'' ''de'' ''ejemplo'' ''extraordinaria'' ''ha'' ''informatica'' ''plazo'' ''se'' ''trabajo'' ''una'' ''veria'' ''ya''", "title": "Ejemplo: bolsa extraordinaria de Informática", "number": 2, "status": "published", "summary": "Así se vería una bolsa de trabajo cuyo plazo ya ha acabado.", "category": "job_pool", "province": null, "closes_at": "2027-01-10T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2026-12-30"},
{"id": "71612436-e4e3-4086-bba8-1651f00d5ba8", "terms": "''#everyone'' ''#exam'' ''#published'' ''al'' ''asi'' ''con'' ''cuerpo'' ''de'' ''ejemplo'' ''ensenanza'' ''oposicion'' ''oposiciones'' ''plazas'' ''profesores'' ''requisitos'' ''se'' ''secundaria'' ''sus'' ''una'' ''veria'' ''y''", "title": "Ejemplo: oposiciones al cuerpo de Profesores de Enseñanza Secundaria", "number": 1, "status": "published", "summary": "Así se vería una oposición, con sus plazas y sus requisitos.", "category": "exam", "province": null, "closes_at": "2027-02-01T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2026-12-28"},
{"id": "8567e8e1-8669-4ba7-9bc2-e6a5f6de86ae", "terms": "''#04'' ''#draft'' ''#sub_list'' ''2'' ''3'' ''4'' ''almeria'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Almería", "number": 7, "status": "draft", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "04", "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": false, "published_on": "2027-01-12"},
{"id": "e90cec01-afad-4e9a-b5b6-324d48f0ed5f", "terms": "''#assignment'' ''#everyone'' ''#published'' ''adjudicacion'' ''alegaciones'' ''asi'' ''con'' ''concurso'' ''de'' ''del'' ''ejemplo'' ''plazo'' ''provisional'' ''se'' ''su'' ''traslados'' ''una'' ''veria''", "title": "Ejemplo: adjudicación provisional del concurso de traslados", "number": 3, "status": "published", "summary": "Así se vería una adjudicación, con su plazo de alegaciones.", "category": "assignment", "province": null, "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-05"}
]');
insert into public.conversation_members overriding system value select * from json_populate_recordset(null::public.conversation_members, '[
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "is_in_use": true, "other_uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "read_number": 1, "unread_count": 1, "conversation_id": "529c7c98-56aa-491f-97e7-df43e2909959", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "is_in_use": true, "other_uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "read_number": 2, "unread_count": 0, "conversation_id": "529c7c98-56aa-491f-97e7-df43e2909959", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "is_in_use": true, "other_uid": "f37542df-7f0a-45f6-97e8-bdad4afe19e8", "read_number": 0, "unread_count": 1, "conversation_id": "52a98d37-7e97-476e-bf16-c62b110957d3", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "is_in_use": true, "other_uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "read_number": 1, "unread_count": 1, "conversation_id": "72edfbd1-f185-40a8-abe1-7a87290e0f45", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "f37542df-7f0a-45f6-97e8-bdad4afe19e8", "is_in_use": true, "other_uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "read_number": 0, "unread_count": 0, "conversation_id": "52a98d37-7e97-476e-bf16-c62b110957d3", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "is_in_use": true, "other_uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "read_number": 2, "unread_count": 0, "conversation_id": "72edfbd1-f185-40a8-abe1-7a87290e0f45", "last_message_at": "2027-01-12T08:53:00+00:00"}
]');
insert into public.conversations overriding system value select * from json_populate_recordset(null::public.conversations, '[
{"id": "529c7c98-56aa-491f-97e7-df43e2909959", "pair_key": "swap:6959eb1e-a1f5-4bf0-bc02-adb57a4d0567:8307bf6e-8c44-42e6-8898-00a36979d388", "context_id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "last_number": 3, "context_type": "swap"},
{"id": "52a98d37-7e97-476e-bf16-c62b110957d3", "pair_key": "8f1b30de-5a16-442d-8eff-3671ba1d9600:cde204d4-d20b-4da4-bb41-b1f11e89b5c0:f37542df-7f0a-45f6-97e8-bdad4afe19e8", "context_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "last_number": 1, "context_type": "route"},
{"id": "72edfbd1-f185-40a8-abe1-7a87290e0f45", "pair_key": "swap:d71118eb-8e43-458d-9b45-a190ad5a91db:fc315b29-622f-47a3-8869-6b2ff559568e", "context_id": "d6116a8f-dac3-4dda-9216-2527a3c1a816", "last_number": 3, "context_type": "swap"}
]');
insert into public.messages overriding system value select * from json_populate_recordset(null::public.messages, '[
{"id": "1820fd62-a9d5-4ad2-bb52-65e9cca4a80b", "text": "Hola, he visto que nuestras ofertas coinciden. ¿Sigues buscando?", "number": 1, "sent_at": "2027-01-12T08:39:00+00:00", "client_id": "9ba3bd93-554a-4e46-a822-d20d8a641839", "sender_uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "conversation_id": "72edfbd1-f185-40a8-abe1-7a87290e0f45"},
{"id": "2adc78e5-0fc3-49e4-9d27-5427fc1e2b0a", "text": "Hola, he visto que nuestras ofertas coinciden. ¿Sigues buscando?", "number": 1, "sent_at": "2027-01-12T08:39:00+00:00", "client_id": "c8cbb205-d6c1-4fd6-9ac6-cc3e2010cefd", "sender_uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "conversation_id": "529c7c98-56aa-491f-97e7-df43e2909959"},
{"id": "3a0d6d50-b146-48f3-a74d-45a9c174dda5", "text": "Dos de 3.º de ESO y uno de Bachillerato. ¿Lo hablamos esta semana?", "number": 3, "sent_at": "2027-01-12T08:53:00+00:00", "client_id": "76166dd4-b348-4d5e-a48a-60c294c5a192", "sender_uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "conversation_id": "529c7c98-56aa-491f-97e7-df43e2909959"},
{"id": "42ed567e-be8d-4ad7-a369-72a2b46a9ff3", "text": "Dos de 3.º de ESO y uno de Bachillerato. ¿Lo hablamos esta semana?", "number": 3, "sent_at": "2027-01-12T08:53:00+00:00", "client_id": "69659171-16be-454e-895a-9428263906e1", "sender_uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "conversation_id": "72edfbd1-f185-40a8-abe1-7a87290e0f45"},
{"id": "7c07e876-94fd-42e3-8623-5404978d6773", "text": "¡Hola! Sí, me interesa mucho. ¿Qué grupos tienes este curso?", "number": 2, "sent_at": "2027-01-12T08:46:00+00:00", "client_id": "689983bc-5851-4461-8cae-705c0c4a7540", "sender_uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "conversation_id": "529c7c98-56aa-491f-97e7-df43e2909959"},
{"id": "88125eea-23ae-4549-88e3-9d713747b4b1", "text": "Hola, Carmen. Te he pedido plaza. ¿Dónde paras en Dúrcal?", "number": 1, "sent_at": "2027-01-12T08:53:00+00:00", "client_id": "0fb12e54-ccf6-43e5-afdf-4ffb94acfb00", "sender_uid": "f37542df-7f0a-45f6-97e8-bdad4afe19e8", "conversation_id": "52a98d37-7e97-476e-bf16-c62b110957d3"},
{"id": "aebc63a5-7861-4851-a40f-b69d1143f884", "text": "¡Hola! Sí, me interesa mucho. ¿Qué grupos tienes este curso?", "number": 2, "sent_at": "2027-01-12T08:46:00+00:00", "client_id": "a5e47b31-a80d-4069-b08e-246321b1c536", "sender_uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "conversation_id": "72edfbd1-f185-40a8-abe1-7a87290e0f45"}
]');
insert into public.news overriding system value select * from json_populate_recordset(null::public.news,  E'[
{"id": "120b0b6a-54fb-45a8-8f38-f4f12c3ed10b", "body": "Esta noticia es inventada y solo sirve para probar Trayecto.\\n\\nEn una real, aquí está el texto completo del aviso, y debajo el enlace a su fuente oficial.", "terms": "''#everyone'' ''#published'' ''a'' ''aqui'' ''aviso'' ''completo'' ''debajo'' ''del'' ''ejemplo'' ''el'' ''en'' ''enlace'' ''es'' ''esta'' ''fuente'' ''instrucciones'' ''inventada'' ''licencias'' ''noticia'' ''oficial'' ''para'' ''permisos'' ''probar'' ''real'' ''sirve'' ''sobre'' ''solo'' ''su'' ''texto'' ''trayecto'' ''una'' ''y''", "title": "Ejemplo: instrucciones sobre permisos y licencias", "number": 2, "status": "published", "source_ref": "Contenido de ejemplo, sin fuente oficial", "published_at": "2027-01-10T09:00:00+00:00"},
{"id": "7204d6fe-2cec-4b4c-a618-0ed8964e9070", "body": "Esta noticia es inventada y solo sirve para probar Trayecto.\\n\\nEn una real, aquí está el texto completo del aviso, y debajo el enlace a su fuente oficial.", "terms": "''#draft'' ''#everyone'' ''a'' ''aqui'' ''aviso'' ''completo'' ''de'' ''debajo'' ''del'' ''educativa'' ''ejemplo'' ''el'' ''en'' ''enlace'' ''es'' ''esta'' ''fuente'' ''innovacion'' ''inventada'' ''noticia'' ''oficial'' ''para'' ''premios'' ''probar'' ''proyectos'' ''real'' ''sirve'' ''solo'' ''su'' ''texto'' ''trayecto'' ''una'' ''y''", "title": "Ejemplo: premios a proyectos de innovación educativa", "number": 3, "status": "draft", "source_ref": "Contenido de ejemplo, sin fuente oficial", "published_at": "2027-01-11T09:00:00+00:00"},
{"id": "d315a2cd-e67f-4380-a5d5-34b2c1b19e19", "body": "Esta noticia es inventada y solo sirve para probar Trayecto.\\n\\nEn una real, aquí está el texto completo del aviso, y debajo el enlace a su fuente oficial.", "terms": "''#everyone'' ''#published'' ''a'' ''aqui'' ''aviso'' ''completo'' ''de'' ''debajo'' ''del'' ''ejemplo'' ''el'' ''en'' ''enlace'' ''es'' ''esta'' ''formacion'' ''fuente'' ''inventada'' ''noticia'' ''nuevo'' ''oficial'' ''para'' ''plan'' ''probar'' ''profesorado'' ''real'' ''sirve'' ''solo'' ''su'' ''texto'' ''trayecto'' ''una'' ''y''", "title": "Ejemplo: nuevo plan de formación del profesorado", "number": 1, "status": "published", "source_ref": "Contenido de ejemplo, sin fuente oficial", "published_at": "2027-01-06T09:00:00+00:00"}
]');
insert into public.notification_counters overriding system value select * from json_populate_recordset(null::public.notification_counters, '[
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "last_number": 5},
{"uid": "73c78bda-4a79-4a53-acaf-f1c26bc9b2d7", "last_number": 1},
{"uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "last_number": 2},
{"uid": "84aa36b8-238e-43ba-9a1c-630842b671aa", "last_number": 1},
{"uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "last_number": 3},
{"uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "last_number": 3},
{"uid": "dc3641f7-d89f-4442-a0c4-960303e99606", "last_number": 1},
{"uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "last_number": 2}
]');
insert into public.notifications overriding system value select * from json_populate_recordset(null::public.notifications, '[
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "kind": "booking_answer", "title": "Tienes plaza para la ida del 14/1", "number": 1, "target_id": "9d4f4211-4e96-4d0e-bcb9-a893e54b53ed", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "kind": "message", "title": "Tienes mensajes nuevos sobre una permuta", "number": 3, "target_id": "529c7c98-56aa-491f-97e7-df43e2909959", "created_at": "2027-01-12T08:53:00+00:00", "dedupe_hash": "mg_ch-8JoLm53RXYSLxtlv83hkWZPjqJNaPZ5HXBSQ8"},
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Cádiz", "number": 5, "target_id": "0150af7e-c985-4ebc-ab0d-669fe3295e91", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Sevilla", "number": 4, "target_id": "b75c7d57-84e4-42be-80c9-18c801dc1b60", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "73c78bda-4a79-4a53-acaf-f1c26bc9b2d7", "kind": "booking_request", "title": "Te piden plaza para la ida del 14/1", "number": 1, "target_id": "9d4f4211-4e96-4d0e-bcb9-a893e54b53ed", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Granada", "number": 2, "target_id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "84aa36b8-238e-43ba-9a1c-630842b671aa", "kind": "booking_answer", "title": "Tienes plaza para la ida del 14/1", "number": 1, "target_id": "0b53fe5f-f233-4281-a5a8-53fde3810986", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "kind": "booking_request", "title": "Te piden plaza para la ida del 14/1", "number": 1, "target_id": "0b53fe5f-f233-4281-a5a8-53fde3810986", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "kind": "booking_request", "title": "Te piden plaza para la ida del 14/1", "number": 2, "target_id": "0029d8da-f524-44d3-a7b5-2b970fb62bf9", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "kind": "message", "title": "Tienes mensajes nuevos sobre un viaje", "number": 3, "target_id": "52a98d37-7e97-476e-bf16-c62b110957d3", "created_at": "2027-01-12T08:53:00+00:00", "dedupe_hash": "eegJ-WXQ1ryjfjgQqMfLKQ7H7c-LHcwkUbyf44rc5Yk"},
{"uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "kind": "message", "title": "Tienes mensajes nuevos sobre una permuta", "number": 2, "target_id": "72edfbd1-f185-40a8-abe1-7a87290e0f45", "created_at": "2027-01-12T08:53:00+00:00", "dedupe_hash": "huab_xMT-k05_wqs2NF1QP9cuUUgLheek1UyMHegvS4"},
{"uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Córdoba", "number": 3, "target_id": "de02fd07-2537-4d09-8a4a-24ef09bcfd3e", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "dc3641f7-d89f-4442-a0c4-960303e99606", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Granada", "number": 1, "target_id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Sevilla", "number": 2, "target_id": "d6116a8f-dac3-4dda-9216-2527a3c1a816", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null}
]');
insert into public.profiles overriding system value select * from json_populate_recordset(null::public.profiles, '[
{"uid": "03eb1c1c-06a2-4534-96d3-42a9b1c9481a", "body": "590", "status": "active", "province": "29", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Álvaro Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "291e9b6c-956e-4b2a-84d1-5aea3cbe4453", "body": "590", "status": "active", "province": "21", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Teresa Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "31829c6e-ccdd-4df2-9b16-f749fdc374e2", "body": "590", "status": "active", "province": "21", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Manuel Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "324efb58-e181-4077-8c28-2be4b772a5c1", "body": "590", "status": "active", "province": "29", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Pablo Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "3361de3d-ec59-42eb-a903-39d471fd33e6", "body": "590", "status": "active", "province": "14", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Nuria Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "48f7dbcb-b2e4-4b4c-b49c-80dc49c5e330", "body": "590", "status": "active", "province": "23", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Paula Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "body": "590", "status": "active", "province": "18", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": "I.E.S. Ejemplo de la Vega", "display_name": "Andrés Ejemplo", "municipality": "18087", "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "73c78bda-4a79-4a53-acaf-f1c26bc9b2d7", "body": "590", "status": "active", "province": "18", "specialty": "008", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Ramiro Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "body": "590", "status": "active", "province": "41", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Marta Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "84aa36b8-238e-43ba-9a1c-630842b671aa", "body": "590", "status": "active", "province": "41", "specialty": "008", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Otilia Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "994bcb7c-084b-47f1-bbef-e0c2a1183c51", "body": "590", "status": "active", "province": "14", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Inés Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "body": "597", "status": "active", "province": "18", "specialty": "038", "created_at": "2027-01-12T09:00:00+00:00", "school_name": "C.E.I.P. Ejemplo de la Costa", "display_name": "Carmen Ejemplo", "municipality": "18140", "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "body": "590", "status": "awaiting", "province": "41", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Lucía Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "dc3641f7-d89f-4442-a0c4-960303e99606", "body": "590", "status": "active", "province": "11", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Javier Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "f00336d9-059f-4869-982a-ded08c7b15db", "body": "590", "status": "active", "province": "41", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Rocío Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "f37542df-7f0a-45f6-97e8-bdad4afe19e8", "body": "590", "status": "active", "province": "18", "specialty": "008", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Fermín Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "fbe987ff-7840-4ee5-aea8-d22104b34e1d", "body": "590", "status": "active", "province": "29", "specialty": "005", "created_at": "2027-01-12T09:00:00+00:00", "school_name": "I.E.S. Ejemplo del Puerto", "display_name": "Elena Ejemplo", "municipality": "29067", "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "body": "590", "status": "active", "province": "14", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Sergio Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true}
]');
insert into public.rate_limits overriding system value select * from json_populate_recordset(null::public.rate_limits, '[
{"count": 1, "key_hash": "6mDjuaOJkN9fQ6GmSVv8nvFLQZgp5HDE7s6VP-2p8u0", "resets_at": "2027-01-12T09:03:00+00:00"},
{"count": 1, "key_hash": "7YdrL-Ago5CF3VbCyRTttaMZxFG1NxZIPfQ0WQSk-_c", "resets_at": "2027-01-02T10:00:00+00:00"},
{"count": 1, "key_hash": "7vAR2qHJzYfpCMUYSWiIyiflIvOJswUyQrE9ywSlnoA", "resets_at": "2027-01-02T10:00:00+00:00"},
{"count": 1, "key_hash": "806zzOrMAyBSeSatPkCygC5l6h7re5r2OAjk6A--A1A", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "F1fRqoyhlWe9VbAI6bq9oY-XHNsG9h_VvKF3TSImrG0", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "F6ZUm0O_3mK8YcLQf8yX2JV42TX2tEZtUrhUTDzvYsE", "resets_at": "2027-01-05T10:00:00+00:00"},
{"count": 1, "key_hash": "KrycuTY_r9RnF4fQNRSuZTbmlFk4CrYYxXIc0QXOu20", "resets_at": "2027-01-11T10:00:00+00:00"},
{"count": 1, "key_hash": "MBa4eYWipTYkNghuzkhGtjcYv6szW73-LgNkq6x52vU", "resets_at": "2027-01-12T09:03:00+00:00"},
{"count": 1, "key_hash": "MfwQ3PbZMklb0jzBKxiBK-hQ32TTpD2g92e8gllT_ws", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "MlFmfy3d6KXJZV_T1BVzuxMPvfoZ--pPlyh5lRvbL2M", "resets_at": "2027-01-12T08:56:00+00:00"},
{"count": 1, "key_hash": "PXMUqZCPdRuZ06jyYNcYvyagZVmHXkPGuMJx0se5vmE", "resets_at": "2027-01-11T10:00:00+00:00"},
{"count": 1, "key_hash": "WxvhbJVDdJMG7LdursyzUivxWFG11Ps6gKsoVt06TqA", "resets_at": "2027-01-08T10:00:00+00:00"},
{"count": 1, "key_hash": "cQfMwTBexVJVPi5O4AyHjsGgAsPwC-63FF8LwBjk7w8", "resets_at": "2027-01-05T10:00:00+00:00"},
{"count": 1, "key_hash": "e2jOdORma0OIIAyfvCOjzTTp3qOjPBT-Q-m5V2-vrvg", "resets_at": "2027-01-12T08:56:00+00:00"},
{"count": 1, "key_hash": "f-sXDwJNvPcdTZjIczaLhCCMaKxC-y_2slc6YPqqavg", "resets_at": "2026-12-27T10:00:00+00:00"},
{"count": 1, "key_hash": "f2zKoMV-RKGfi1w_T1SPRUgWb2wdZWNGCR9u06Tkzlo", "resets_at": "2026-12-30T10:00:00+00:00"},
{"count": 1, "key_hash": "fOQwDiqGbTWiZbiOsfkqoO6E9Phxo6Ijl6MJc21w-g4", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "pBk_bA1ejZkHsauwGwPaBTv50pTSW6ao3XcT65fTm1U", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "qgTcC9COnF0abulWpIjLWLhq48Q_dbKr53Hju5g12vc", "resets_at": "2026-12-24T10:00:00+00:00"},
{"count": 1, "key_hash": "sxtxtHPn8B5q-K4TFRYXqkvn7iKXOE0MKLVeMatKA00", "resets_at": "2027-01-08T10:00:00+00:00"},
{"count": 1, "key_hash": "x0VGzx_7opukGjYLL78CJJ-amP3Wyyj0n9o6-9XD-mc", "resets_at": "2027-01-12T09:03:00+00:00"}
]');
insert into public.route_keys overriding system value select * from json_populate_recordset(null::public.route_keys, '[
{"key": "all", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "all", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "all", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "all", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "end:1470,-141", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "end:1488,-144", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "end:1492,-126", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "end:1502,-203", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "school:ceip ejemplo costa", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "school:ceip ejemplo costa@18140", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "school:ies ejemplo altiplano", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "school:ies ejemplo altiplano@18089", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "school:ies ejemplo campina", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "school:ies ejemplo campina@41039", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "school:ies ejemplo vega", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "school:ies ejemplo vega@18087", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "stop:1480,-143", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "stop:1486,-145", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "stop:1487,-166", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "stop:1488,-144", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "stop:1488,-144", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "stop:1488,-149", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "stop:1495,-239", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "stop:1499,-226", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "town:18087", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "town:18089", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "town:18140", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "town:41039", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "word:alti", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "word:armi", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "word:camp", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "word:carm", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "word:ceip", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "word:cost", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "word:durc", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "word:ecij", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "word:fe", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "word:gran", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "word:gran", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "word:gran", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "word:guad", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "word:ies", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "word:ies", "route_id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "depart_time": "07:30"},
{"key": "word:ies", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "word:loja", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "word:motr", "route_id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "depart_time": "07:30"},
{"key": "word:sant", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"},
{"key": "word:sevi", "route_id": "30636370-7291-4d29-9e03-3f157d3d7a33", "depart_time": "07:30"},
{"key": "word:vega", "route_id": "9f361527-12fe-4951-8453-a7c39bd56382", "depart_time": "07:15"}
]');
insert into public.routes overriding system value select * from json_populate_recordset(null::public.routes, '[
{"id": "30636370-7291-4d29-9e03-3f157d3d7a33", "keys": ["all", "school:ies ejemplo campina", "school:ies ejemplo campina@41039", "town:41039", "end:1502,-203", "stop:1495,-239", "stop:1499,-226", "word:ies", "word:ejem", "word:camp", "word:ecij", "word:sevi", "word:carm"], "seats": 3, "stops": [{"id": "3038dbef-277d-4b14-a798-a89822b87ec9", "lat": 37.3828, "lng": -5.9732, "label": "Sevilla", "offsetMin": 0}, {"id": "135ac2f5-64cc-463f-8cda-dc96468b9292", "lat": 37.4712, "lng": -5.6461, "label": "Carmona", "offsetMin": 25}], "words": " ies ejemplo de la campina ecija sevilla carmona", "weekdays": [1, 2, 3, 4, 5], "direction": "both", "is_closed": false, "cost_cents": 400, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "84aa36b8-238e-43ba-9a1c-630842b671aa", "depart_time": "07:30", "return_time": "14:45", "school_name": "I.E.S. Ejemplo de la Campiña", "municipality": "41039", "origin_label": "Sevilla", "school_point": {"lat": 37.5422, "lng": -5.0826}},
{"id": "6d9d7c13-d3c6-45a5-a2fb-097339122663", "keys": ["all", "school:ies ejemplo altiplano", "school:ies ejemplo altiplano@18089", "town:18089", "end:1492,-126", "stop:1488,-144", "word:ies", "word:ejem", "word:alti", "word:guad", "word:gran"], "seats": 3, "stops": [{"id": "ad63c572-18c7-481a-8f47-db2e047103b8", "lat": 37.1882, "lng": -3.6067, "label": "Granada", "offsetMin": 0}], "words": " ies ejemplo del altiplano guadix granada", "weekdays": [1, 3, 5], "direction": "to_school", "is_closed": false, "cost_cents": 300, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "f37542df-7f0a-45f6-97e8-bdad4afe19e8", "depart_time": "07:30", "return_time": null, "school_name": "I.E.S. Ejemplo del Altiplano", "municipality": "18089", "origin_label": "Granada", "school_point": {"lat": 37.2993, "lng": -3.1392}},
{"id": "8f1b30de-5a16-442d-8eff-3671ba1d9600", "keys": ["all", "school:ceip ejemplo costa", "school:ceip ejemplo costa@18140", "town:18140", "end:1470,-141", "stop:1488,-144", "stop:1486,-145", "stop:1480,-143", "word:ceip", "word:ejem", "word:cost", "word:motr", "word:gran", "word:armi", "word:durc"], "seats": 3, "stops": [{"id": "1231fc0d-5145-4f5a-9f79-87d1c4a01313", "lat": 37.1882, "lng": -3.6067, "label": "Granada", "offsetMin": 0}, {"id": "44690cd7-fb2e-4d1c-8282-82852b77d3f2", "lat": 37.1439, "lng": -3.6253, "label": "Armilla", "offsetMin": 10}, {"id": "60da1a95-bb53-4982-9176-9f6360c9c211", "lat": 36.9879, "lng": -3.566, "label": "Dúrcal", "offsetMin": 25}], "words": " ceip ejemplo de la costa motril granada armilla durcal", "weekdays": [1, 2, 3, 4, 5], "direction": "both", "is_closed": false, "cost_cents": 350, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "depart_time": "07:30", "return_time": "14:45", "school_name": "C.E.I.P. Ejemplo de la Costa", "municipality": "18140", "origin_label": "Granada", "school_point": {"lat": 36.7507, "lng": -3.5179}},
{"id": "9f361527-12fe-4951-8453-a7c39bd56382", "keys": ["all", "school:ies ejemplo vega", "school:ies ejemplo vega@18087", "town:18087", "end:1488,-144", "stop:1487,-166", "stop:1488,-149", "word:ies", "word:ejem", "word:vega", "word:gran", "word:loja", "word:sant", "word:fe"], "seats": 3, "stops": [{"id": "2a143129-3a12-4154-9e53-a18019d22b4d", "lat": 37.1689, "lng": -4.1513, "label": "Loja", "offsetMin": 0}, {"id": "1107243a-9fec-424c-abe5-853a08854cd1", "lat": 37.1886, "lng": -3.7189, "label": "Santa Fe", "offsetMin": 30}], "words": " ies ejemplo de la vega granada loja santa fe", "weekdays": [1, 2, 3, 4, 5], "direction": "both", "is_closed": false, "cost_cents": 250, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "73c78bda-4a79-4a53-acaf-f1c26bc9b2d7", "depart_time": "07:15", "return_time": "14:45", "school_name": "I.E.S. Ejemplo de la Vega", "municipality": "18087", "origin_label": "Loja", "school_point": {"lat": 37.1882, "lng": -3.6067}}
]');
insert into public.schools overriding system value select * from json_populate_recordset(null::public.schools, '[
{"lat": null, "lng": null, "code": "99000001", "kind": "Instituto de Educación Secundaria", "name": "Ejemplo de la Vega", "locality": "Granada", "revision": 1, "municipality": "18087"},
{"lat": null, "lng": null, "code": "99000002", "kind": "Colegio de Educación Infantil y Primaria", "name": "Ejemplo de la Costa", "locality": "Motril", "revision": 2, "municipality": "18140"},
{"lat": null, "lng": null, "code": "99000003", "kind": "Instituto de Educación Secundaria", "name": "Ejemplo del Puerto", "locality": "Málaga", "revision": 3, "municipality": "29067"},
{"lat": null, "lng": null, "code": "99000004", "kind": "Instituto de Educación Secundaria", "name": "Ejemplo del Altiplano", "locality": "Guadix", "revision": 4, "municipality": "18089"},
{"lat": null, "lng": null, "code": "99000005", "kind": "Instituto de Educación Secundaria", "name": "Ejemplo de la Campiña", "locality": "Écija", "revision": 5, "municipality": "41039"},
{"lat": null, "lng": null, "code": "99000006", "kind": "Colegio de Educación Infantil y Primaria", "name": "Ejemplo del Poniente", "locality": "El Ejido", "revision": 6, "municipality": "04902"},
{"lat": null, "lng": null, "code": "99000007", "kind": "Instituto de Educación Secundaria", "name": "Ejemplo de la Bahía", "locality": "Cádiz", "revision": 7, "municipality": "11012"},
{"lat": null, "lng": null, "code": "99000008", "kind": "Colegio de Educación Infantil y Primaria", "name": "Ejemplo de la Sierra", "locality": "Aracena", "revision": 8, "municipality": "21007"},
{"lat": null, "lng": null, "code": "99000009", "kind": "Instituto de Educación Secundaria", "name": "Ejemplo del Olivar", "locality": "Úbeda", "revision": 9, "municipality": "23092"},
{"lat": null, "lng": null, "code": "99000010", "kind": "Colegio de Educación Infantil y Primaria", "name": "Ejemplo de la Ribera", "locality": "Córdoba", "revision": 10, "municipality": "14021"}
]');
insert into public.seeded_samples overriding system value select * from json_populate_recordset(null::public.seeded_samples, '[
{"name": "bulletins"},
{"name": "careers"},
{"name": "rides"},
{"name": "schools"},
{"name": "swaps"},
{"name": "teachers"}
]');
insert into public.service_records overriding system value select * from json_populate_recordset(null::public.service_records, '[
{"id": "02b9c071-3e33-4f8f-a651-9e8f0ad72410", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-12-16", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-11-16", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "DUSj7_4ePymYpnwt8RzEQj", "missing_since": null},
{"id": "031b9db2-5ae1-4f8a-8899-efea105c1a43", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-10-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-10-12", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "IYq-tLOWjmXzlbo-D11_dD", "missing_since": null},
{"id": "0606d427-7650-40a9-a13e-178c83aafd20", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-03-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-02-06", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "7ABF6a4o-XsCig_yEwkSUP", "missing_since": null},
{"id": "0aa6b4f1-77bf-4073-ad37-48782d429268", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-08-31", "locality": "Ronda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2017-09-01", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "ZOjR00Km7MmMQyoqRq1002", "missing_since": null},
{"id": "0d407cd5-9d93-408b-941e-5d1f461323c8", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-06-17", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-28", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "2Dcz_es_1Q704IKzBU5F-B", "missing_since": null},
{"id": "11a0aea8-a716-4ed0-b1d2-8fc5b55de3aa", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-01-31", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-01-11", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "2GJfQoBI7TQtQR_F9X4gf1", "missing_since": null},
{"id": "13fab905-c755-4d3f-8cb7-385b8110919b", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-09-26", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-09-16", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "S5V7voCG1J5CIpGERqwszE", "missing_since": null},
{"id": "1654a8c4-5bdc-4e24-ada9-e4763022a99b", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-06-22", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-29", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "zwgoXfDQXzlsCkRtZY66jf", "missing_since": null},
{"id": "1ae684e2-ca33-430f-968b-9b56b9ef2110", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "post", "source": "sync", "end_date": "2017-08-31", "locality": "Úbeda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2015-09-01", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "TgCeEvn0G4zvx-yORJa4HU", "missing_since": null},
{"id": "1b5ab851-f3c7-4679-85e5-0d82b8bf0c64", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2021-09-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-09-17", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "cbsWpp1bgd8sXJTK3OVnKK", "missing_since": null},
{"id": "1d3828a1-9f3f-451b-b164-3cd91b20729a", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-09-30", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-09-18", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "qAwDacr20G4u3sibE3VDUV", "missing_since": null},
{"id": "1d66af86-4824-4bf9-a457-920f2b818c16", "uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2011-01-16", "school_name": "I.E.S. Ejemplo del Aljarafe", "external_ref": null, "missing_since": null},
{"id": "1d80bb0e-d31c-463b-8c4a-30f2a5fb40bb", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-09-30", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-09-18", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "8Ellpbwjcv_fUlHHq0__Qg", "missing_since": null},
{"id": "1e9a4694-4875-4c8f-9828-71c6704731d7", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-03-17", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-02-08", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "R_hpH4CKUUJQd333DPaTyb", "missing_since": null},
{"id": "20c4ea7b-a1e3-4ebc-9954-ce946cd78952", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-10-05", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-09-17", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "qTvstJqLaPVhO_dxuPivBk", "missing_since": null},
{"id": "21ce4bbb-b922-4bf6-96ea-6d782ec0d66f", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-12-10", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-11-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "sBxglPLrEUZ7D1YnVqGkfx", "missing_since": null},
{"id": "225c4146-4793-45a1-8e29-90bc235e68ab", "uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2023-01-13", "school_name": "I.E.S. Ejemplo de la Subbética", "external_ref": null, "missing_since": null},
{"id": "232ee679-a284-4144-a909-ad0566cd9af5", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-10-05", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-09-17", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "Gi3bZaImiHCQiIDaJ6GQLj", "missing_since": null},
{"id": "2abda790-f4ef-4474-a70d-814212ce06e9", "uid": "48f7dbcb-b2e4-4b4c-b49c-80dc49c5e330", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2017-01-14", "school_name": "I.E.S. Ejemplo de la Loma", "external_ref": null, "missing_since": null},
{"id": "2b3e55db-d802-44d7-bd37-c20db782de22", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-06-22", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-29", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "JMcLXYKoNZW2PbHEWLNs8M", "missing_since": null},
{"id": "2fe0033a-97a2-4f36-8cfa-2375454cc0dd", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-11-05", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-10-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "BT2CAcjrGXOQ3GBgoyi9FM", "missing_since": null},
{"id": "33d57ccf-8e06-4e98-88d1-85814ec30915", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "termination", "source": "sync", "end_date": "2026-06-25", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-06-25", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "DbNQPrui-5Rj9yogenTs0O", "missing_since": null},
{"id": "3611a925-8645-4861-a608-4ecc5fab7ae9", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-04-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-05", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "jdUIUmpUAbj7LgL5O3Art9", "missing_since": null},
{"id": "3da241a4-7412-4079-b454-b8f9f31eaba2", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-01-25", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-01-10", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "PaW-vz7b5JnmhYimHpcGnT", "missing_since": null},
{"id": "3e36e055-09f7-422d-95f8-92b5163e7f19", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-11-06", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-10-14", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "dmBSIrlxhLC4il-EeJUiSV", "missing_since": null},
{"id": "3e796b3e-7739-4f68-bda9-8fd5c4fc24a8", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "termination", "source": "sync", "end_date": "2021-08-31", "locality": "Ronda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2021-08-31", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "NFrMBVcQSHwfyUakt7rGzC", "missing_since": null},
{"id": "3e7c2e2c-32e8-4d1a-8f75-61a1b755461a", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-12-16", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-11-16", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "7tD8owrnr5h1MZgLozpObg", "missing_since": null},
{"id": "43447086-a29c-49e4-bf7f-6fc29de27819", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-06-20", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-29", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "IoLiuPPxG4bpVRTWk6MC_P", "missing_since": null},
{"id": "43f9fce5-0c85-4012-bd60-c05f38a8010e", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-04-16", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-07", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "Ji5pEU4mg6FjcxpVrVeBMR", "missing_since": null},
{"id": "4903ff9b-c51d-4311-8762-13b7a95a86a8", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-09-30", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-09-19", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "hq-8jJqiJVn2Eeq9ZiYz_D", "missing_since": null},
{"id": "49951066-eab2-4e8d-bba0-2db5777dd565", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-03-24", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-02-06", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "Fs3j7oN23GD60-ZapundBi", "missing_since": null},
{"id": "4b2ad68f-a3b7-405f-8231-e4fba0fe2a60", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-01-25", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-01-10", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "nTm_xZqpSP0bA1BRyhccR8", "missing_since": null},
{"id": "4fd7312e-1e78-44e6-8797-3126bbe649ce", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "service_period", "source": "sync", "end_date": null, "locality": "Granada", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2021-09-01", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "hUv59qWYTCiAaZk-_IWpQb", "missing_since": null},
{"id": "50d75063-1a2c-4a5e-85df-5db6381494b5", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2021-11-06", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-10-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "akFzyYb1kHTHADEDBJbPBu", "missing_since": null},
{"id": "5208e1e3-d45f-4227-a5d7-564e1851cb65", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-12-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-11-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "IDSlqeoEzxvB3qltORUQLa", "missing_since": null},
{"id": "54033555-b5a8-4772-b1bc-8356677751d9", "uid": "cde204d4-d20b-4da4-bb41-b1f11e89b5c0", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": "Motril", "specialty": "Educación Primaria", "adjustment": null, "start_date": "2019-09-01", "school_name": "C.E.I.P. Ejemplo de la Costa", "external_ref": null, "missing_since": null},
{"id": "56db497e-c24d-4cd1-b102-23070adb706b", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-06-17", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-28", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "D3gBe4G500AarnU_4uQ0m6", "missing_since": null},
{"id": "5aec42db-374b-402b-b170-f07d1e859bbf", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-12-11", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-11-14", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "ggR7VNbIsWn1LyXuGh9s6k", "missing_since": null},
{"id": "5b5a7b14-5366-4cdd-a19c-12f94d032ec8", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-03-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-02-06", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "BY3hoLgvs7m3Lc2Y-yyTxF", "missing_since": null},
{"id": "5f1c09f4-b56b-4ef2-8ab1-7ce8b26315f4", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-12-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-11-15", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "O7lWZCSB7Ckmrdc8crz54g", "missing_since": null},
{"id": "62015636-366b-41b9-a668-5fe98e09de00", "uid": "3361de3d-ec59-42eb-a903-39d471fd33e6", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2021-01-13", "school_name": "I.E.S. Ejemplo de los Pedroches", "external_ref": null, "missing_since": null},
{"id": "673b03ff-c97d-4956-8e37-9b88e2bb5c07", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-10-05", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-09-18", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "rqZo93vyQcpCHL1srDfG6U", "missing_since": null},
{"id": "68501924-1c14-4f94-b5bf-9cf61666cdae", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "post", "source": "sync", "end_date": "2021-08-31", "locality": "Ronda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2017-09-01", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "WAjfbyY3kjLM7Lya3iRL3r", "missing_since": null},
{"id": "6aebc0ba-2a49-4536-a2e3-ccd72a79dd43", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-10-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-10-12", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "_F78RXC_7UZHWY_TcDuGVO", "missing_since": null},
{"id": "6e29dc16-0585-4505-bebc-3ba76d5d05c1", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-09-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-09-17", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "IAwpVgmuwbVO9nhXHmZywr", "missing_since": null},
{"id": "6e7d30e2-0e12-4c5d-8857-6c26e46b91c1", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-11-04", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-10-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "Q-jYuDkJLoU5r2Yga6WlP1", "missing_since": null},
{"id": "6fcbcf1b-e0f3-4afc-9196-6ecd7f1eb806", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-06-22", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-27", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "cSf2L_w8_bzBsHfCnh7OsU", "missing_since": null},
{"id": "7146b4c1-58be-40f2-b6e4-0f77596b6379", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-03-19", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-02-05", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "ha09MySVFJ5-c7PcvKURRX", "missing_since": null},
{"id": "7cf9ff68-e2ee-48d1-a06b-37dd603fafb8", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-03-17", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-02-08", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "DF-0N4FjDmZHDQX57junrg", "missing_since": null},
{"id": "7f358001-4758-4daf-8864-3d774ed6c4af", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "termination", "source": "sync", "end_date": "2015-08-31", "locality": "El Ejido", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2015-08-31", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "DMwVMojxwdQ-97fS1_SY4k", "missing_since": null},
{"id": "827c640a-2c6b-4f5c-8781-38b1de2aa001", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-01-30", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-01-09", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "SeO-oi9k7kr1GgwY05pSoJ", "missing_since": null},
{"id": "82ae1c91-343a-40eb-9301-203a4d3a66fb", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-03-19", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-02-05", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "32DLcOOUMouxVInvNG3Gct", "missing_since": null},
{"id": "87da27d8-4acb-4479-802e-dcad4bdd44fd", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-09-26", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-09-16", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "dB4dm1aqb19zF1pI8oO8IA", "missing_since": null},
{"id": "88bd1f3f-0bec-44a5-b9b8-01b5af612b4d", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-09-30", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-09-19", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "05P7MhoIHqrA5IdkHD7lX9", "missing_since": null},
{"id": "906f0536-8729-4833-aa88-a5268a6e75f8", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "termination", "source": "sync", "end_date": "2026-12-15", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-12-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "ZMrG1uqnzRh4fkx5FG5NQC", "missing_since": null},
{"id": "97dd34e0-8808-4427-b593-7b24ba08c9be", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "service_period", "source": "sync", "end_date": "2017-08-31", "locality": "Úbeda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2015-09-01", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "NXb3IBhlrQmNh4QP5By1jd", "missing_since": null},
{"id": "97e9f881-9b72-4b3d-989c-e198366552ec", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-12-15", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-11-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "Ymh_LgiT0f6aAarkfnFerr", "missing_since": null},
{"id": "98a01bd1-600f-4ad9-a285-f35e9b61f78a", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-06-20", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-29", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "oxvImEZkePXHqOG3pG4Emb", "missing_since": null},
{"id": "9904aa55-241b-46fc-a8ca-232d876830b6", "uid": "994bcb7c-084b-47f1-bbef-e0c2a1183c51", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2003-01-18", "school_name": "I.E.S. Ejemplo del Olivar", "external_ref": null, "missing_since": null},
{"id": "99eabedb-1fd6-4351-bdea-939aaf1173f4", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-01-31", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-01-11", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "hflIIjyG8MbnBhSvbp7pA3", "missing_since": null},
{"id": "9b4404a3-aa33-4e73-8ccf-4b81f654d052", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-06-25", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-28", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "NTQXtQAmHnrVJdYQRHwUpj", "missing_since": null},
{"id": "9ced6f38-5a3d-4fa2-8d5c-9ed9e1d29765", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-11-05", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-10-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "GD8GTqZg6q3ESG5coCcUfz", "missing_since": null},
{"id": "9f2124f8-66e0-474f-80e6-44058c163622", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-03-24", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-02-06", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "ClxvUTCdUpn7Szxs97e49z", "missing_since": null},
{"id": "a2d1b807-c74a-4cfe-b942-80e05853586b", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-04-16", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-07", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "bWhByLODO9B5Z4kulFH24k", "missing_since": null},
{"id": "a604f25f-44e8-4df3-9230-0886089e5f11", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "termination", "source": "sync", "end_date": "2026-11-06", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-11-06", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "X6RLxx-tT-lNZq6wH8M7Yu", "missing_since": null},
{"id": "a67b87c8-7497-400f-85a1-21a88f4c678b", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-11-07", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-10-13", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "klKg6WJFRcG7om30HVuEYP", "missing_since": null},
{"id": "a778f98d-45d7-4cd9-9ccd-22c57a9ce721", "uid": "f00336d9-059f-4869-982a-ded08c7b15db", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2007-01-17", "school_name": "I.E.S. Ejemplo de la Campiña", "external_ref": null, "missing_since": null},
{"id": "acd5586d-9c93-40b8-98a7-5455f4a6344f", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-04-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-06", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "IYJJEjJ57_YuX2BQ1fpbLn", "missing_since": null},
{"id": "af134e1f-299b-4214-9c52-559573a1912d", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-01-24", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-01-08", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "5XQP7JjETPHC00zMvvq35Q", "missing_since": null},
{"id": "b0f35e46-c0c2-47e2-92e7-7810f422c049", "uid": "31829c6e-ccdd-4df2-9b16-f749fdc374e2", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2001-01-18", "school_name": "I.E.S. Ejemplo de Doñana", "external_ref": null, "missing_since": null},
{"id": "b17a46f7-5079-4d14-950a-428b1f6cdc6a", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-04-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-06", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "Wv0H_tFZ7viZqPnKBAgua1", "missing_since": null},
{"id": "b415a98f-ee09-4a25-bd52-99cae5ed3018", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-01-30", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-01-09", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "-HdKU1zaTnFKxms2zyHihQ", "missing_since": null},
{"id": "b53f1f82-9405-4672-925c-82c63037c643", "uid": "291e9b6c-956e-4b2a-84d1-5aea3cbe4453", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "1999-01-19", "school_name": "I.E.S. Ejemplo del Odiel", "external_ref": null, "missing_since": null},
{"id": "b7539226-f584-477f-859c-8e30244edd1c", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-03-22", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-02-07", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "zzIPzRRjEtKfHYBBS6-F11", "missing_since": null},
{"id": "b8cb58fc-68e0-498b-90c9-688ddcd71011", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-06-22", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-27", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "krpPzGGbGkais3qV7wE0oK", "missing_since": null},
{"id": "bbf7af95-abd3-48b6-90f2-6cc408a8f52a", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-04-22", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-07", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "3xomQhWukYKoNTeJ3ROg9O", "missing_since": null},
{"id": "bebd6871-fb1e-43ab-90ad-5481ee73e2bb", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-04-21", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-06", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "P4RCXUqy8II0N3Rpet3b6z", "missing_since": null},
{"id": "c0241779-22f2-420d-b34f-8b58b26c95d7", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-01-24", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-01-08", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "Ebfyxb0luciLezOO8aAJnj", "missing_since": null},
{"id": "c1c30813-1bb0-4e93-ad66-cfb21c56741f", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-12-10", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-11-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "V59QTWj_rIOCbDeco6_sEJ", "missing_since": null},
{"id": "c85de942-94dc-46d9-b111-e39279b281a3", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2021-12-11", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-11-14", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "bvUdLKWZ2ub15aYtTQ1KND", "missing_since": null},
{"id": "cef03d4f-6285-45b0-87b2-dc1f127fa2b0", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-12-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-11-15", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "kqGE7eRpVxXDL70_4W1oRc", "missing_since": null},
{"id": "cfb26320-20f3-4f84-bd18-3e546d6797af", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "service_period", "source": "sync", "end_date": "2015-08-31", "locality": "El Ejido", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2014-09-01", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "jzNjCVkwCMZmvo-qGKkWKJ", "missing_since": null},
{"id": "d3e9f2b5-cda0-4866-8582-65c16b6e8eed", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-03-22", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-02-07", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "QKMsUghHngqwbLf10BFZuZ", "missing_since": null},
{"id": "d5225af5-c56c-4755-8346-5e5cf0341ca3", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "post", "source": "sync", "end_date": null, "locality": "Granada", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2021-09-01", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "rIp4WCaZBlfD1pqs2zxn_2", "missing_since": null},
{"id": "d69507c2-f489-45d5-81dd-1823fc1b6ad9", "uid": "03eb1c1c-06a2-4534-96d3-42a9b1c9481a", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2019-01-14", "school_name": "I.E.S. Ejemplo de la Axarquía", "external_ref": null, "missing_since": null},
{"id": "d7dd12ae-1ac9-4c96-990a-e177f2c05929", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "post", "source": "sync", "end_date": "2015-08-31", "locality": "El Ejido", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2014-09-01", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "wqAEaBjtqxNVd_jqkrBsnT", "missing_since": null},
{"id": "db35716a-aeea-4d6b-8896-671fe5a003c5", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-11-06", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-10-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "tCQc_qnfIQ0JK6cXuPOd3U", "missing_since": null},
{"id": "db5ae31a-249c-4848-91d6-06ce33f8e634", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-12-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-11-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "FeuIy7MsXobTXCXFTchKWh", "missing_since": null},
{"id": "dc3cb568-c5b9-4431-b26b-d7220097b3b0", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-01-28", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-01-09", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "TA4hXOpvvVMaizYRgtgzzh", "missing_since": null},
{"id": "ddc85c4f-13bc-49d1-8599-1cc10f507067", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-04-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-05", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "_FJZkLmY6B9zhGAQ-TMv2w", "missing_since": null},
{"id": "de1bcdbf-56e5-43fe-840b-afbe155afc9a", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-11-07", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-10-13", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "Afzl0oY09e23cJJ-dQCWiJ", "missing_since": null},
{"id": "e03cf702-76c6-4630-8afe-3fff9d07a853", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-11-04", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-10-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "Ng5sVHWXcmMfTw_MWZHivL", "missing_since": null},
{"id": "e3a1b1df-2d52-4235-93da-9ee751510dc4", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-01-28", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-01-09", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "fiT_l8aI_YgTIPuxELI6xP", "missing_since": null},
{"id": "f2894ea3-7fa3-466d-8c72-857d3e7acc7a", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-04-21", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-06", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "jMocy93VjbLEWmnCijdzpD", "missing_since": null},
{"id": "f6207aca-5b15-4392-8869-41047c9f7a27", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-06-25", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-28", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "GpeLhg3TDcKJdp1vbZjnxr", "missing_since": null},
{"id": "f7ab8734-509e-4638-93ef-9500274674d8", "uid": "324efb58-e181-4077-8c28-2be4b772a5c1", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2005-01-17", "school_name": "I.E.S. Ejemplo de la Serranía", "external_ref": null, "missing_since": null},
{"id": "f7cbfa7f-3274-4a6d-9add-b3ea3a219090", "uid": "dc3641f7-d89f-4442-a0c4-960303e99606", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2009-01-16", "school_name": "I.E.S. Ejemplo de la Bahía", "external_ref": null, "missing_since": null},
{"id": "f85a77c1-eb69-49c7-a22e-f110d613dc5d", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "note": null, "type": "termination", "source": "sync", "end_date": "2017-08-31", "locality": "Úbeda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2017-08-31", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "Ay-p0YFbH53ilDcdhIzU_O", "missing_since": null},
{"id": "f96fe1ac-e2b3-47b1-b06f-a3dfd9b757bc", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "termination", "source": "sync", "end_date": "2026-10-05", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-10-05", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "tVvU1f7IO0awSZ8t-kpsbc", "missing_since": null},
{"id": "fb59a623-eb5c-4195-aa4a-ce02bd15371e", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-10-05", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-09-18", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "DMnl6LBamKY8i_CIydcEtb", "missing_since": null},
{"id": "fd28decb-6226-4a45-b6d3-562a874c3031", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-04-22", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-07", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "xI5DCn1whWajH6fcSGcJqe", "missing_since": null}
]');
insert into public.swap_offers overriding system value select * from json_populate_recordset(null::public.swap_offers, '[
{"id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 1, "status": "active", "province": "18", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-12T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Vega", "is_bilingual": false, "municipality": "18087", "service_years": 12, "renewal_notice": null, "desired_provinces": ["41", "11"], "wanted_municipality": "41091", "service_years_fixed_until": "2027-04-12T09:00:00+00:00"},
{"id": "0150af7e-c985-4ebc-ab0d-669fe3295e91", "uid": "dc3641f7-d89f-4442-a0c4-960303e99606", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 3, "status": "active", "province": "11", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-08T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Bahía", "is_bilingual": false, "municipality": "11028", "service_years": 17, "renewal_notice": null, "desired_provinces": ["18"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-08T09:00:00+00:00"},
{"id": "2ae69076-7d6e-4103-ab1f-b81ce2515b4a", "uid": "291e9b6c-956e-4b2a-84d1-5aea3cbe4453", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 8, "status": "active", "province": "21", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2026-12-24T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Odiel", "is_bilingual": false, "municipality": "21041", "service_years": 27, "renewal_notice": null, "desired_provinces": ["18", "23"], "wanted_municipality": null, "service_years_fixed_until": "2027-03-24T09:00:00+00:00"},
{"id": "3535e9ec-5263-4dde-8bcf-67db8c5e62c3", "uid": "48f7dbcb-b2e4-4b4c-b49c-80dc49c5e330", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 13, "status": "active", "province": "23", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-02T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Loma", "is_bilingual": false, "municipality": "23092", "service_years": 9, "renewal_notice": null, "desired_provinces": ["29"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-02T09:00:00+00:00"},
{"id": "457b76e3-2188-410d-8451-bd6159bc8092", "uid": "31829c6e-ccdd-4df2-9b16-f749fdc374e2", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 7, "status": "active", "province": "21", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2026-12-27T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de Doñana", "is_bilingual": false, "municipality": "21005", "service_years": 25, "renewal_notice": null, "desired_provinces": ["18"], "wanted_municipality": null, "service_years_fixed_until": "2027-03-27T09:00:00+00:00"},
{"id": "8910025f-a194-4e5b-ac1d-8be5f8f48b2b", "uid": "324efb58-e181-4077-8c28-2be4b772a5c1", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 5, "status": "active", "province": "29", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-02T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Serranía", "is_bilingual": false, "municipality": "29084", "service_years": 21, "renewal_notice": null, "desired_provinces": ["18", "04"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-02T09:00:00+00:00"},
{"id": "93cf6f62-f610-4155-8e03-f8dca6d9d00b", "uid": "03eb1c1c-06a2-4534-96d3-42a9b1c9481a", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 12, "status": "active", "province": "29", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-05T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Axarquía", "is_bilingual": false, "municipality": "29094", "service_years": 7, "renewal_notice": null, "desired_provinces": ["41"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-05T09:00:00+00:00"},
{"id": "ad1cddb0-be23-4639-8a7e-9966b5d6126e", "uid": "f00336d9-059f-4869-982a-ded08c7b15db", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 4, "status": "active", "province": "41", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-05T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Campiña", "is_bilingual": false, "municipality": "41039", "service_years": 19, "renewal_notice": null, "desired_provinces": ["29", "14"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-05T09:00:00+00:00"},
{"id": "b75c7d57-84e4-42be-80c9-18c801dc1b60", "uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "body": "590", "note": "Centro tranquilo, con horario de mañana.", "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 2, "status": "active", "province": "41", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-11T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Aljarafe", "is_bilingual": false, "municipality": "41093", "service_years": 16, "renewal_notice": null, "desired_provinces": ["18", "29"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-11T09:00:00+00:00"},
{"id": "bd357b6b-2c1d-47bd-b713-c221c773f289", "uid": "3361de3d-ec59-42eb-a903-39d471fd33e6", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 11, "status": "active", "province": "14", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-08T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de los Pedroches", "is_bilingual": false, "municipality": "14054", "service_years": 5, "renewal_notice": null, "desired_provinces": ["29", "23"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-08T09:00:00+00:00"},
{"id": "d23bf535-6959-4121-820a-985c6101931e", "uid": "994bcb7c-084b-47f1-bbef-e0c2a1183c51", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 6, "status": "active", "province": "14", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2026-12-30T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Olivar", "is_bilingual": false, "municipality": "14007", "service_years": 23, "renewal_notice": null, "desired_provinces": ["21"], "wanted_municipality": null, "service_years_fixed_until": "2027-03-30T09:00:00+00:00"},
{"id": "d6116a8f-dac3-4dda-9216-2527a3c1a816", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 9, "status": "active", "province": "41", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-12T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Río", "is_bilingual": false, "municipality": "41091", "service_years": 2, "renewal_notice": null, "desired_provinces": ["14"], "wanted_municipality": "14021", "service_years_fixed_until": "2027-04-12T09:00:00+00:00"},
{"id": "de02fd07-2537-4d09-8a4a-24ef09bcfd3e", "uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "body": "590", "note": "Vacante de curso completo.", "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 10, "status": "active", "province": "14", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-11T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Subbética", "is_bilingual": false, "municipality": "14038", "service_years": 4, "renewal_notice": null, "desired_provinces": ["41"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-11T09:00:00+00:00"}
]');
insert into public.swap_pairs overriding system value select * from json_populate_recordset(null::public.swap_pairs, '[
{"lesser_id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "greater_id": "0150af7e-c985-4ebc-ab0d-669fe3295e91"},
{"lesser_id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "greater_id": "b75c7d57-84e4-42be-80c9-18c801dc1b60"},
{"lesser_id": "d6116a8f-dac3-4dda-9216-2527a3c1a816", "greater_id": "de02fd07-2537-4d09-8a4a-24ef09bcfd3e"}
]');
insert into public.swap_tallies overriding system value select * from json_populate_recordset(null::public.swap_tallies, '[
{"day": "2027-01-12", "matches": 1, "offer_id": "0150af7e-c985-4ebc-ab0d-669fe3295e91"},
{"day": "2027-01-12", "matches": 1, "offer_id": "b75c7d57-84e4-42be-80c9-18c801dc1b60"},
{"day": "2027-01-12", "matches": 1, "offer_id": "d6116a8f-dac3-4dda-9216-2527a3c1a816"},
{"day": "2027-01-12", "matches": 1, "offer_id": "de02fd07-2537-4d09-8a4a-24ef09bcfd3e"},
{"day": "2027-01-12", "matches": 2, "offer_id": "0145776e-2914-4f3b-8e29-2b615f6d6515"}
]');
insert into public.swap_wishes overriding system value select * from json_populate_recordset(null::public.swap_wishes, '[
{"uid": "03eb1c1c-06a2-4534-96d3-42a9b1c9481a", "body": "590", "kind": "substitute", "place": "29094", "target": "41", "offer_id": "93cf6f62-f610-4155-8e03-f8dca6d9d00b", "province": "29", "specialty": "004", "updated_at": "2027-01-05T09:00:00+00:00"},
{"uid": "291e9b6c-956e-4b2a-84d1-5aea3cbe4453", "body": "590", "kind": "definitive", "place": "21041", "target": "18", "offer_id": "2ae69076-7d6e-4103-ab1f-b81ce2515b4a", "province": "21", "specialty": "006", "updated_at": "2026-12-24T09:00:00+00:00"},
{"uid": "291e9b6c-956e-4b2a-84d1-5aea3cbe4453", "body": "590", "kind": "definitive", "place": "21041", "target": "23", "offer_id": "2ae69076-7d6e-4103-ab1f-b81ce2515b4a", "province": "21", "specialty": "006", "updated_at": "2026-12-24T09:00:00+00:00"},
{"uid": "31829c6e-ccdd-4df2-9b16-f749fdc374e2", "body": "590", "kind": "definitive", "place": "21005", "target": "18", "offer_id": "457b76e3-2188-410d-8451-bd6159bc8092", "province": "21", "specialty": "006", "updated_at": "2026-12-27T09:00:00+00:00"},
{"uid": "324efb58-e181-4077-8c28-2be4b772a5c1", "body": "590", "kind": "definitive", "place": "29084", "target": "04", "offer_id": "8910025f-a194-4e5b-ac1d-8be5f8f48b2b", "province": "29", "specialty": "006", "updated_at": "2027-01-02T09:00:00+00:00"},
{"uid": "324efb58-e181-4077-8c28-2be4b772a5c1", "body": "590", "kind": "definitive", "place": "29084", "target": "18", "offer_id": "8910025f-a194-4e5b-ac1d-8be5f8f48b2b", "province": "29", "specialty": "006", "updated_at": "2027-01-02T09:00:00+00:00"},
{"uid": "3361de3d-ec59-42eb-a903-39d471fd33e6", "body": "590", "kind": "substitute", "place": "14054", "target": "23", "offer_id": "bd357b6b-2c1d-47bd-b713-c221c773f289", "province": "14", "specialty": "004", "updated_at": "2027-01-08T09:00:00+00:00"},
{"uid": "3361de3d-ec59-42eb-a903-39d471fd33e6", "body": "590", "kind": "substitute", "place": "14054", "target": "29", "offer_id": "bd357b6b-2c1d-47bd-b713-c221c773f289", "province": "14", "specialty": "004", "updated_at": "2027-01-08T09:00:00+00:00"},
{"uid": "48f7dbcb-b2e4-4b4c-b49c-80dc49c5e330", "body": "590", "kind": "substitute", "place": "23092", "target": "29", "offer_id": "3535e9ec-5263-4dde-8bcf-67db8c5e62c3", "province": "23", "specialty": "004", "updated_at": "2027-01-02T09:00:00+00:00"},
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "body": "590", "kind": "definitive", "place": "18087", "target": "11", "offer_id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "province": "18", "specialty": "006", "updated_at": "2027-01-12T09:00:00+00:00"},
{"uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "body": "590", "kind": "definitive", "place": "18087", "target": "41", "offer_id": "0145776e-2914-4f3b-8e29-2b615f6d6515", "province": "18", "specialty": "006", "updated_at": "2027-01-12T09:00:00+00:00"},
{"uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "body": "590", "kind": "definitive", "place": "41093", "target": "18", "offer_id": "b75c7d57-84e4-42be-80c9-18c801dc1b60", "province": "41", "specialty": "006", "updated_at": "2027-01-11T09:00:00+00:00"},
{"uid": "8307bf6e-8c44-42e6-8898-00a36979d388", "body": "590", "kind": "definitive", "place": "41093", "target": "29", "offer_id": "b75c7d57-84e4-42be-80c9-18c801dc1b60", "province": "41", "specialty": "006", "updated_at": "2027-01-11T09:00:00+00:00"},
{"uid": "994bcb7c-084b-47f1-bbef-e0c2a1183c51", "body": "590", "kind": "definitive", "place": "14007", "target": "21", "offer_id": "d23bf535-6959-4121-820a-985c6101931e", "province": "14", "specialty": "006", "updated_at": "2026-12-30T09:00:00+00:00"},
{"uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "body": "590", "kind": "substitute", "place": "41091", "target": "14", "offer_id": "d6116a8f-dac3-4dda-9216-2527a3c1a816", "province": "41", "specialty": "004", "updated_at": "2027-01-12T09:00:00+00:00"},
{"uid": "dc3641f7-d89f-4442-a0c4-960303e99606", "body": "590", "kind": "definitive", "place": "11028", "target": "18", "offer_id": "0150af7e-c985-4ebc-ab0d-669fe3295e91", "province": "11", "specialty": "006", "updated_at": "2027-01-08T09:00:00+00:00"},
{"uid": "f00336d9-059f-4869-982a-ded08c7b15db", "body": "590", "kind": "definitive", "place": "41039", "target": "14", "offer_id": "ad1cddb0-be23-4639-8a7e-9966b5d6126e", "province": "41", "specialty": "006", "updated_at": "2027-01-05T09:00:00+00:00"},
{"uid": "f00336d9-059f-4869-982a-ded08c7b15db", "body": "590", "kind": "definitive", "place": "41039", "target": "29", "offer_id": "ad1cddb0-be23-4639-8a7e-9966b5d6126e", "province": "41", "specialty": "006", "updated_at": "2027-01-05T09:00:00+00:00"},
{"uid": "fc315b29-622f-47a3-8869-6b2ff559568e", "body": "590", "kind": "substitute", "place": "14038", "target": "41", "offer_id": "de02fd07-2537-4d09-8a4a-24ef09bcfd3e", "province": "14", "specialty": "004", "updated_at": "2027-01-11T09:00:00+00:00"}
]');
insert into public.sync_runs overriding system value select * from json_populate_recordset(null::public.sync_runs, '[
{"id": "3b99b742-87e6-49a8-8c53-0a8c623c21fa", "uid": "6959eb1e-a1f5-4bf0-bc02-adb57a4d0567", "added": 11, "stage": "saving", "status": "ok", "changes": [{"kind": "added", "type": "service_period", "endDate": "2015-08-31", "recordId": "cfb26320-20f3-4f84-bd18-3e546d6797af", "startDate": "2014-09-01", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "post", "endDate": "2015-08-31", "recordId": "d7dd12ae-1ac9-4c96-990a-e177f2c05929", "startDate": "2014-09-01", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "termination", "endDate": "2015-08-31", "recordId": "7f358001-4758-4daf-8864-3d774ed6c4af", "startDate": "2015-08-31", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "service_period", "endDate": "2017-08-31", "recordId": "97dd34e0-8808-4427-b593-7b24ba08c9be", "startDate": "2015-09-01", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "post", "endDate": "2017-08-31", "recordId": "1ae684e2-ca33-430f-968b-9b56b9ef2110", "startDate": "2015-09-01", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "termination", "endDate": "2017-08-31", "recordId": "f85a77c1-eb69-49c7-a22e-f110d613dc5d", "startDate": "2017-08-31", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "service_period", "endDate": "2021-08-31", "recordId": "0aa6b4f1-77bf-4073-ad37-48782d429268", "startDate": "2017-09-01", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "post", "endDate": "2021-08-31", "recordId": "68501924-1c14-4f94-b5bf-9cf61666cdae", "startDate": "2017-09-01", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "termination", "endDate": "2021-08-31", "recordId": "3e796b3e-7739-4f68-bda9-8fd5c4fc24a8", "startDate": "2021-08-31", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "service_period", "endDate": null, "recordId": "4fd7312e-1e78-44e6-8797-3126bbe649ce", "startDate": "2021-09-01", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "post", "endDate": null, "recordId": "d5225af5-c56c-4755-8346-5e5cf0341ca3", "startDate": "2021-09-01", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}], "missing": 0, "updated": 0, "error_code": null, "started_at": "2027-01-12T09:00:00+00:00", "finished_at": "2027-01-12T09:00:00+00:00", "lease_until": "2027-01-12T09:00:06+00:00"},
{"id": "5ecc8796-cc48-4536-b1a6-21d9815a510b", "uid": "d71118eb-8e43-458d-9b45-a190ad5a91db", "added": 78, "stage": "saving", "status": "ok", "changes": [{"kind": "added", "type": "assignment", "endDate": "2021-09-30", "recordId": "1b5ab851-f3c7-4679-85e5-0d82b8bf0c64", "startDate": "2021-09-17", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "assignment", "endDate": "2021-11-06", "recordId": "50d75063-1a2c-4a5e-85df-5db6381494b5", "startDate": "2021-10-13", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "assignment", "endDate": "2021-12-11", "recordId": "c85de942-94dc-46d9-b111-e39279b281a3", "startDate": "2021-11-14", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2022-01-28", "recordId": "dc3cb568-c5b9-4431-b26b-d7220097b3b0", "startDate": "2022-01-09", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2022-03-17", "recordId": "5b5a7b14-5366-4cdd-a19c-12f94d032ec8", "startDate": "2022-02-06", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2022-04-18", "recordId": "acd5586d-9c93-40b8-98a7-5455f4a6344f", "startDate": "2022-04-06", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2022-06-17", "recordId": "56db497e-c24d-4cd1-b102-23070adb706b", "startDate": "2022-04-28", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2022-09-30", "recordId": "1d80bb0e-d31c-463b-8c4a-30f2a5fb40bb", "startDate": "2022-09-18", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2022-11-05", "recordId": "9ced6f38-5a3d-4fa2-8d5c-9ed9e1d29765", "startDate": "2022-10-14", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2022-12-18", "recordId": "5f1c09f4-b56b-4ef2-8ab1-7ce8b26315f4", "startDate": "2022-11-15", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2023-01-25", "recordId": "4b2ad68f-a3b7-405f-8231-e4fba0fe2a60", "startDate": "2023-01-10", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2023-03-22", "recordId": "b7539226-f584-477f-859c-8e30244edd1c", "startDate": "2023-02-07", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "assignment", "endDate": "2023-04-22", "recordId": "bbf7af95-abd3-48b6-90f2-6cc408a8f52a", "startDate": "2023-04-07", "schoolName": "41990022 - I.E.S. Ejemplo de la Campiña"}, {"kind": "added", "type": "assignment", "endDate": "2023-06-20", "recordId": "98a01bd1-600f-4ad9-a285-f35e9b61f78a", "startDate": "2023-04-29", "schoolName": "11990033 - I.E.S. Ejemplo de la Bahía"}, {"kind": "added", "type": "assignment", "endDate": "2023-09-30", "recordId": "88bd1f3f-0bec-44a5-b9b8-01b5af612b4d", "startDate": "2023-09-19", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2023-11-04", "recordId": "e03cf702-76c6-4630-8afe-3fff9d07a853", "startDate": "2023-10-15", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "assignment", "endDate": "2023-12-16", "recordId": "02b9c071-3e33-4f8f-a651-9e8f0ad72410", "startDate": "2023-11-16", "schoolName": "41990022 - I.E.S. Ejemplo de la Campiña"}, {"kind": "added", "type": "assignment", "endDate": "2024-01-31", "recordId": "99eabedb-1fd6-4351-bdea-939aaf1173f4", "startDate": "2024-01-11", "schoolName": "11990033 - I.E.S. Ejemplo de la Bahía"}, {"kind": "added", "type": "assignment", "endDate": "2024-03-17", "recordId": "1e9a4694-4875-4c8f-9828-71c6704731d7", "startDate": "2024-02-08", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "assignment", "endDate": "2024-04-16", "recordId": "43f9fce5-0c85-4012-bd60-c05f38a8010e", "startDate": "2024-04-07", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "assignment", "endDate": "2024-06-22", "recordId": "2b3e55db-d802-44d7-bd37-c20db782de22", "startDate": "2024-04-29", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2024-09-26", "recordId": "87da27d8-4acb-4479-802e-dcad4bdd44fd", "startDate": "2024-09-16", "schoolName": "11990033 - I.E.S. Ejemplo de la Bahía"}, {"kind": "added", "type": "assignment", "endDate": "2024-10-30", "recordId": "6aebc0ba-2a49-4536-a2e3-ccd72a79dd43", "startDate": "2024-10-12", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "assignment", "endDate": "2024-12-10", "recordId": "21ce4bbb-b922-4bf6-96ea-6d782ec0d66f", "startDate": "2024-11-13", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "assignment", "endDate": "2025-01-24", "recordId": "c0241779-22f2-420d-b34f-8b58b26c95d7", "startDate": "2025-01-08", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2025-03-19", "recordId": "82ae1c91-343a-40eb-9301-203a4d3a66fb", "startDate": "2025-02-05", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2025-04-17", "recordId": "ddc85c4f-13bc-49d1-8599-1cc10f507067", "startDate": "2025-04-05", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2025-06-22", "recordId": "b8cb58fc-68e0-498b-90c9-688ddcd71011", "startDate": "2025-04-27", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2025-10-05", "recordId": "232ee679-a284-4144-a909-ad0566cd9af5", "startDate": "2025-09-17", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2025-11-07", "recordId": "a67b87c8-7497-400f-85a1-21a88f4c678b", "startDate": "2025-10-13", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2025-12-17", "recordId": "5208e1e3-d45f-4227-a5d7-564e1851cb65", "startDate": "2025-11-14", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2026-01-30", "recordId": "b415a98f-ee09-4a25-bd52-99cae5ed3018", "startDate": "2026-01-09", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2026-03-24", "recordId": "49951066-eab2-4e8d-bba0-2db5777dd565", "startDate": "2026-02-06", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2026-04-21", "recordId": "f2894ea3-7fa3-466d-8c72-857d3e7acc7a", "startDate": "2026-04-06", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "assignment", "endDate": "2026-06-25", "recordId": "9b4404a3-aa33-4e73-8ccf-4b81f654d052", "startDate": "2026-04-28", "schoolName": "41990022 - I.E.S. Ejemplo de la Campiña"}, {"kind": "added", "type": "assignment", "endDate": "2026-10-05", "recordId": "fb59a623-eb5c-4195-aa4a-ce02bd15371e", "startDate": "2026-09-18", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2026-11-06", "recordId": "3e36e055-09f7-422d-95f8-92b5163e7f19", "startDate": "2026-10-14", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2026-12-15", "recordId": "97e9f881-9b72-4b3d-989c-e198366552ec", "startDate": "2026-11-15", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "service_period", "endDate": "2021-09-30", "recordId": "6e29dc16-0585-4505-bebc-3ba76d5d05c1", "startDate": "2021-09-17", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "service_period", "endDate": "2021-11-06", "recordId": "db35716a-aeea-4d6b-8896-671fe5a003c5", "startDate": "2021-10-13", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "service_period", "endDate": "2021-12-11", "recordId": "5aec42db-374b-402b-b170-f07d1e859bbf", "startDate": "2021-11-14", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "service_period", "endDate": "2022-01-28", "recordId": "e3a1b1df-2d52-4235-93da-9ee751510dc4", "startDate": "2022-01-09", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "service_period", "endDate": "2022-03-17", "recordId": "0606d427-7650-40a9-a13e-178c83aafd20", "startDate": "2022-02-06", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "service_period", "endDate": "2022-04-18", "recordId": "b17a46f7-5079-4d14-950a-428b1f6cdc6a", "startDate": "2022-04-06", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "service_period", "endDate": "2022-06-17", "recordId": "0d407cd5-9d93-408b-941e-5d1f461323c8", "startDate": "2022-04-28", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "service_period", "endDate": "2022-09-30", "recordId": "1d3828a1-9f3f-451b-b164-3cd91b20729a", "startDate": "2022-09-18", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "service_period", "endDate": "2022-11-05", "recordId": "2fe0033a-97a2-4f36-8cfa-2375454cc0dd", "startDate": "2022-10-14", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "service_period", "endDate": "2022-12-18", "recordId": "cef03d4f-6285-45b0-87b2-dc1f127fa2b0", "startDate": "2022-11-15", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "service_period", "endDate": "2023-01-25", "recordId": "3da241a4-7412-4079-b454-b8f9f31eaba2", "startDate": "2023-01-10", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "service_period", "endDate": "2023-03-22", "recordId": "d3e9f2b5-cda0-4866-8582-65c16b6e8eed", "startDate": "2023-02-07", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}], "missing": 0, "updated": 0, "error_code": null, "started_at": "2027-01-12T09:00:00+00:00", "finished_at": "2027-01-12T09:00:00+00:00", "lease_until": "2027-01-12T09:00:06+00:00"}
]');
select setval('drizzle.__drizzle_migrations_id_seq', max(id)) from drizzle.__drizzle_migrations;
