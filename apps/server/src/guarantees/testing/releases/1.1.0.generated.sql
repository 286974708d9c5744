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
CREATE INDEX "swap_wishes_by_route" ON "swap_wishes" USING btree ("target","province","updated_at","offer_id");
CREATE TABLE "swap_spells" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"offer_id" uuid NOT NULL,
	"target" text NOT NULL,
	"body" text NOT NULL,
	"specialty" text NOT NULL,
	"province" text NOT NULL,
	"kind" text NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone
);

ALTER TABLE "swap_spells" ADD CONSTRAINT "swap_spells_offer_id_swap_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;
CREATE INDEX "swap_spells_by_offer" ON "swap_spells" USING btree ("offer_id","target");
INSERT INTO "swap_spells" ("offer_id", "target", "body", "specialty", "province", "kind", "opened_at")
SELECT "offer_id", "target", "body", "specialty", "province", "kind", now() FROM "swap_wishes";

create schema drizzle;
create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
set local session_replication_role = replica;
insert into drizzle.__drizzle_migrations overriding system value select * from json_populate_recordset(null::drizzle.__drizzle_migrations, '[
{"id": 1, "hash": "dd5085b038d9e95f6aee22184fbf4737fe474998580267a1f3c377dde5b1acec", "created_at": 1799223663077},
{"id": 2, "hash": "f632f8f2bd03c1286dc8dec479ae8caf846fb6653f5be643d3543d3b7ba2a2d9", "created_at": 1799230567634},
{"id": 3, "hash": "360a3602057fdefdf7b6535204d3ce89e39e93fd1c5055fac37e945726cac8b4", "created_at": 1799230964390}
]');
insert into public.accounts overriding system value select * from json_populate_recordset(null::public.accounts, '[
{"uid": "0c7664f6-f5ed-4c00-98f7-c42d23b697ff", "email": "permuta.rocio@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$Axc1Cf4l8RaCEbpZir+Frw$VEAr/3osAxhywXe4QAOzVHqIijb13fcsjn6nWSBV+uk", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "14843e7c-b30b-4a30-a796-db7387c026af", "email": "conductora@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$30r+8s9tBlM2EfDOiDRfTQ$ia8VAsJsZEIsjT12OmSG5dO4h/w18umb/iAckt+hJYE", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "220c1742-b0bb-465a-817f-38fdb109cb5d", "email": "permuta.manuel@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$hoqW2eyDjl52L/H8eMBnLA$aEGJNswqcC4Khz3fERiUtCAfRiwBJ+glIrhZWxUVDxw", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "264a86b2-10e2-45e1-8b55-47c61ae8b5e3", "email": "permuta.teresa@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$kWbfxX3V2co9Ml1Nk3uh8A$XVgMBoN29b/zV6tQSSRsJ6R30v6ZPkX31SzHyxqDlk4", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "2c3ec250-1ef4-4be9-afbf-31ce1aa1d7ff", "email": "permuta.nuria@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$mdOrEWd1DSBJxvQH9b5jWw$jolPpH34Tn+o57kyqBjoo4syDgndYTZFJjDekaDVlIA", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "2cef2315-c40b-482c-a52c-357abc115feb", "email": "permuta.pablo@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$1fKc8mfCwkqwEz5wQFQ16Q$rJTq+70meZ8wLJOKT5pMeRwjzFhYbPHNIgQpDzSrKBc", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "31b2c6d8-5b6e-4260-88fb-30d30bbc186c", "email": "editora@trayecto.test", "is_editor": true, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$NsalqErsXsdA++UAUl9rfQ$kb5TlSjI6uX53L2khlOngcDBCBOkxp1u+Hjc76Q/9ZE", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "35252a11-04c6-4585-934a-4059dc43dac9", "email": "permuta.javier@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$fZmCECGY3N918nUh/In35Q$fu3GheqTtTpgTcxJndnEie79AdPCWQB2pyfbkZphNUk", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "35d831f0-ca0b-4985-84cd-9b45a5335914", "email": "permuta.paula@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$3ibnQ7tnYET2ehIuteFGZg$4bQaTVQNBEyIJ9rWAjabAp3m9G6X0T895Gz0LBzcZuE", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "email": "permuta.sergio@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$5MvH9YrjMuYLyaG+VITfxA$rl1JECofkaNt6cbPyd9x/wxHK5OgKEOtxsalHISJsFs", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "email": "permuta.marta@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$bVAAsA3DI7IVhsHkIazssw$0wP/13aC1xnT8rh6n+bzhrLxZU4IahNgb3vo/3SwF20", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "5ff0f98f-f46f-4798-a1cd-239be554a675", "email": "viajes1@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$Mwh9TvDHFjNqW43WY4zY3Q$STHBhgH/TbbZbEnppVbd6mpY1yT8uX+oKaIRDdHBEKM", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "6ff8a6e1-f032-401d-8adb-3eee95a5e041", "email": "permuta.alvaro@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$GvbRirNhUhpDhDBmWogk6Q$tiQk7G80RzfaQC0hfu9sNS1Vonh1Lg+n5Py70/ENZns", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "76c6c4f2-519c-4042-a956-d2275b78144e", "email": "viajes2@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$81zK1zv8TbkZxeVHTYNvKA$ZOzjteM93Eyo/kdzoc1xKF9MaGznz59ykr8pCn6IGWs", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "email": "funcionario@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$Y+ujK/bTIz+qnYnmsVHEZA$eehkUN1ozjToSKNYdt03Hm3/TehFWOLJEZqCJIpr+Pg", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "email": "interina@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$c0i6EdbR9FAsr0quJeX21g$9tFm5PkQ6MZDeDtnrgAgORsELIizNw9jGWZfAZwZfuo", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "c9828879-94bb-46e6-91a2-af3ae9ef5186", "email": "viajes3@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$0wiqeH4GGqh9o8Via96HFw$u7TybGE7cWJAnPFLGqIWpLZfEVoXs9uvZ+JPLwHHx8I", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"},
{"uid": "d8029f59-f0e2-4c53-ae7c-621ffcfcd2d9", "email": "permuta.ines@trayecto.test", "is_editor": false, "is_sample": true, "created_at": "2027-01-12T09:00:00+00:00", "push_token": null, "suspended_at": null, "password_hash": "$argon2id$v=19$m=19456,t=2,p=1$LTkmDWnyJeH3TgRL669yRw$yb2V05lQ2+3RKeEJbXLkONXcycpl7hzJv8lAZmHhGPg", "google_subject": null, "disclaimer_version": "2027-01", "disclaimer_accepted_at": "2027-01-12T09:00:00+00:00"}
]');
insert into public.bookings overriding system value select * from json_populate_recordset(null::public.bookings, '[
{"id": "7820da43-3a5e-4655-a7c6-5495055d343d", "date": "2027-01-14", "state": "accepted", "stop_id": "74cd74e1-1469-42d9-a818-0a089bf0abce", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "direction": "to_school", "created_at": "2027-01-12T09:00:00+00:00", "departs_at": "2027-01-14T06:30:00+00:00", "driver_uid": "14843e7c-b30b-4a30-a796-db7387c026af", "passenger_uid": "76c6c4f2-519c-4042-a956-d2275b78144e"},
{"id": "9f92caad-1c43-4fe2-ae98-de5845377e9d", "date": "2027-01-14", "state": "pending", "stop_id": "74cd74e1-1469-42d9-a818-0a089bf0abce", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "direction": "to_school", "created_at": "2027-01-12T09:00:00+00:00", "departs_at": "2027-01-14T06:30:00+00:00", "driver_uid": "14843e7c-b30b-4a30-a796-db7387c026af", "passenger_uid": "c9828879-94bb-46e6-91a2-af3ae9ef5186"},
{"id": "f331f84d-0762-48c8-b3d8-9dcf67385513", "date": "2027-01-14", "state": "accepted", "stop_id": "6b4f0857-5e47-4d75-9d1f-13c721a5f6ac", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "direction": "to_school", "created_at": "2027-01-12T09:00:00+00:00", "departs_at": "2027-01-14T06:15:00+00:00", "driver_uid": "5ff0f98f-f46f-4798-a1cd-239be554a675", "passenger_uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e"}
]');
insert into public.calls overriding system value select * from json_populate_recordset(null::public.calls,  E'[
{"id": "0f3140e5-1639-47c7-a260-a6d4a923c5a1", "terms": "''#18'' ''#published'' ''#sub_list'' ''2'' ''3'' ''4'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''granada'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Granada", "number": 4, "status": "published", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "18", "closes_at": "2027-01-13T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-12"},
{"id": "2bf1e75b-1b40-497e-b76c-192731e1df72", "terms": "''#04'' ''#draft'' ''#sub_list'' ''2'' ''3'' ''4'' ''almeria'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Almería", "number": 7, "status": "draft", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "04", "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": false, "published_on": "2027-01-12"},
{"id": "335d4de0-694a-473d-a513-df72a66d4dbb", "terms": "''#11'' ''#draft'' ''#sub_list'' ''2'' ''3'' ''4'' ''cadiz'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Cádiz", "number": 8, "status": "draft", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "11", "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": false, "published_on": "2027-01-12"},
{"id": "601cb6e6-f885-4ae8-a5a6-5ba1ad485c02", "terms": "''#assignment'' ''#everyone'' ''#published'' ''adjudicacion'' ''alegaciones'' ''asi'' ''con'' ''concurso'' ''de'' ''del'' ''ejemplo'' ''plazo'' ''provisional'' ''se'' ''su'' ''traslados'' ''una'' ''veria''", "title": "Ejemplo: adjudicación provisional del concurso de traslados", "number": 3, "status": "published", "summary": "Así se vería una adjudicación, con su plazo de alegaciones.", "category": "assignment", "province": null, "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-05"},
{"id": "64df002f-d0bb-4520-9dd5-37ead3f3ce62", "terms": "''#29'' ''#published'' ''#sub_list'' ''2'' ''3'' ''4'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''malaga'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Málaga", "number": 5, "status": "published", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "29", "closes_at": "2027-01-13T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-12"},
{"id": "793ed045-7a43-4652-bb1d-3ed4f2e94213", "terms": "''#18'' ''#assignment'' ''#draft'' ''asesoria'' ''asi'' ''avisa'' ''concurso'' ''de'' ''ejemplo'' ''en'' ''es'' ''granada'' ''jueves'' ''martes'' ''meritos'' ''ni'' ''no'' ''para'' ''pide'' ''puesto'' ''se'' ''si'' ''solo'' ''un''", "title": "Ejemplo: concurso de méritos para un puesto de asesoría en Granada", "number": 9, "status": "draft", "summary": "No es de martes ni de jueves: solo avisa si así se pide.", "category": "assignment", "province": "18", "closes_at": null, "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": false, "published_on": "2027-01-11"},
{"id": "9daf58b5-a912-4b98-9793-75ae71456bf9", "terms": "''#everyone'' ''#job_pool'' ''#published'' ''acabado'' ''asi'' ''bolsa'' ''cuyo'' ''de'' ''ejemplo'' ''extraordinaria'' ''ha'' ''informatica'' ''plazo'' ''se'' ''trabajo'' ''una'' ''veria'' ''ya''", "title": "Ejemplo: bolsa extraordinaria de Informática", "number": 2, "status": "published", "summary": "Así se vería una bolsa de trabajo cuyo plazo ya ha acabado.", "category": "job_pool", "province": null, "closes_at": "2027-01-10T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2026-12-30"},
{"id": "ae2dace8-7a3f-4c21-8122-43c787c767f7", "terms": "''#41'' ''#published'' ''#sub_list'' ''2'' ''3'' ''4'' ''castellana'' ''educacion'' ''ejemplo'' ''en'' ''especialidad'' ''inventados'' ''lengua'' ''literatura'' ''matematicas'' ''por'' ''primaria'' ''puestos'' ''sevilla'' ''sustituciones'' ''vacantes'' ''y''", "title": "Ejemplo: vacantes y sustituciones en Sevilla", "number": 6, "status": "published", "summary": "Puestos inventados, por especialidad:\\n4 × Matemáticas\\n3 × Lengua Castellana y Literatura\\n2 × Educación Primaria", "category": "sub_list", "province": "41", "closes_at": "2027-01-13T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2027-01-12"},
{"id": "f69da9cc-9989-4dd1-9d4d-2815feb77afd", "terms": "''#everyone'' ''#exam'' ''#published'' ''al'' ''asi'' ''con'' ''cuerpo'' ''de'' ''ejemplo'' ''ensenanza'' ''oposicion'' ''oposiciones'' ''plazas'' ''profesores'' ''requisitos'' ''se'' ''secundaria'' ''sus'' ''una'' ''veria'' ''y''", "title": "Ejemplo: oposiciones al cuerpo de Profesores de Enseñanza Secundaria", "number": 1, "status": "published", "summary": "Así se vería una oposición, con sus plazas y sus requisitos.", "category": "exam", "province": null, "closes_at": "2027-02-01T09:00:00+00:00", "source_ref": "Contenido de ejemplo, sin fuente oficial", "is_announced": true, "published_on": "2026-12-28"}
]');
insert into public.conversation_members overriding system value select * from json_populate_recordset(null::public.conversation_members, '[
{"uid": "14843e7c-b30b-4a30-a796-db7387c026af", "is_in_use": true, "other_uid": "c9828879-94bb-46e6-91a2-af3ae9ef5186", "read_number": 0, "unread_count": 1, "conversation_id": "ace6ed89-2686-42c2-9131-69618bcb17ea", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "is_in_use": true, "other_uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "read_number": 2, "unread_count": 0, "conversation_id": "61075dc0-0a81-44ed-b95b-4e1c18b9aa6d", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "is_in_use": true, "other_uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "read_number": 2, "unread_count": 0, "conversation_id": "50ffb0f2-51a4-45d3-b9ae-64cba13884ec", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "is_in_use": true, "other_uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "read_number": 1, "unread_count": 1, "conversation_id": "50ffb0f2-51a4-45d3-b9ae-64cba13884ec", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "is_in_use": true, "other_uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "read_number": 1, "unread_count": 1, "conversation_id": "61075dc0-0a81-44ed-b95b-4e1c18b9aa6d", "last_message_at": "2027-01-12T08:53:00+00:00"},
{"uid": "c9828879-94bb-46e6-91a2-af3ae9ef5186", "is_in_use": true, "other_uid": "14843e7c-b30b-4a30-a796-db7387c026af", "read_number": 0, "unread_count": 0, "conversation_id": "ace6ed89-2686-42c2-9131-69618bcb17ea", "last_message_at": "2027-01-12T08:53:00+00:00"}
]');
insert into public.conversations overriding system value select * from json_populate_recordset(null::public.conversations, '[
{"id": "50ffb0f2-51a4-45d3-b9ae-64cba13884ec", "pair_key": "swap:43c5d1a3-bcc1-4246-af58-388ee4e02ff7:7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "context_id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "last_number": 3, "context_type": "swap"},
{"id": "61075dc0-0a81-44ed-b95b-4e1c18b9aa6d", "pair_key": "swap:424a8dc0-ceab-4e13-8461-61d1816d4714:afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "context_id": "11f7abed-8620-4ca3-b460-ca2dac74e4d4", "last_number": 3, "context_type": "swap"},
{"id": "ace6ed89-2686-42c2-9131-69618bcb17ea", "pair_key": "561dae4f-df7a-4a73-a3be-91ab0fad0025:14843e7c-b30b-4a30-a796-db7387c026af:c9828879-94bb-46e6-91a2-af3ae9ef5186", "context_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "last_number": 1, "context_type": "route"}
]');
insert into public.messages overriding system value select * from json_populate_recordset(null::public.messages, '[
{"id": "08c84bf8-0ff1-4e6f-81c6-6938ecb7e76b", "text": "Dos de 3.º de ESO y uno de Bachillerato. ¿Lo hablamos esta semana?", "number": 3, "sent_at": "2027-01-12T08:53:00+00:00", "client_id": "ba40a9aa-66e6-4915-8ae9-9cfca5dec0be", "sender_uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "conversation_id": "50ffb0f2-51a4-45d3-b9ae-64cba13884ec"},
{"id": "4028214f-2f4a-481f-b280-16de8c11af92", "text": "Hola, Carmen. Te he pedido plaza. ¿Dónde paras en Dúrcal?", "number": 1, "sent_at": "2027-01-12T08:53:00+00:00", "client_id": "63bddcf1-8295-4a3a-b346-601e40062b22", "sender_uid": "c9828879-94bb-46e6-91a2-af3ae9ef5186", "conversation_id": "ace6ed89-2686-42c2-9131-69618bcb17ea"},
{"id": "a1e76333-3ad5-496a-945d-085125b070d2", "text": "Hola, he visto que nuestras ofertas coinciden. ¿Sigues buscando?", "number": 1, "sent_at": "2027-01-12T08:39:00+00:00", "client_id": "6db94490-cdce-4137-843c-7d14e5c21d4f", "sender_uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "conversation_id": "50ffb0f2-51a4-45d3-b9ae-64cba13884ec"},
{"id": "a6a9daf4-91f7-49bd-a497-a5ad4b40b8cf", "text": "Hola, he visto que nuestras ofertas coinciden. ¿Sigues buscando?", "number": 1, "sent_at": "2027-01-12T08:39:00+00:00", "client_id": "2b8599b1-eb9d-4955-b648-ad8019c17768", "sender_uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "conversation_id": "61075dc0-0a81-44ed-b95b-4e1c18b9aa6d"},
{"id": "b529bb65-c294-4173-bc72-87b84032879f", "text": "¡Hola! Sí, me interesa mucho. ¿Qué grupos tienes este curso?", "number": 2, "sent_at": "2027-01-12T08:46:00+00:00", "client_id": "3eee5089-3fcc-4608-a9c3-d53bb1569e09", "sender_uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "conversation_id": "61075dc0-0a81-44ed-b95b-4e1c18b9aa6d"},
{"id": "cf486887-abbc-49a6-a096-53f62c06e898", "text": "¡Hola! Sí, me interesa mucho. ¿Qué grupos tienes este curso?", "number": 2, "sent_at": "2027-01-12T08:46:00+00:00", "client_id": "94655452-e0ef-462c-bcf4-bb7b43498736", "sender_uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "conversation_id": "50ffb0f2-51a4-45d3-b9ae-64cba13884ec"},
{"id": "e19f678e-d363-4855-841b-8b16ebe4b2f8", "text": "Dos de 3.º de ESO y uno de Bachillerato. ¿Lo hablamos esta semana?", "number": 3, "sent_at": "2027-01-12T08:53:00+00:00", "client_id": "988809c9-f071-4c6d-8dcd-8368c2c53cdb", "sender_uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "conversation_id": "61075dc0-0a81-44ed-b95b-4e1c18b9aa6d"}
]');
insert into public.news overriding system value select * from json_populate_recordset(null::public.news,  E'[
{"id": "12e05e10-fb5f-4654-8021-cf249cbc6413", "body": "Esta noticia es inventada y solo sirve para probar Trayecto.\\n\\nEn una real, aquí está el texto completo del aviso, y debajo el enlace a su fuente oficial.", "terms": "''#everyone'' ''#published'' ''a'' ''aqui'' ''aviso'' ''completo'' ''debajo'' ''del'' ''ejemplo'' ''el'' ''en'' ''enlace'' ''es'' ''esta'' ''fuente'' ''instrucciones'' ''inventada'' ''licencias'' ''noticia'' ''oficial'' ''para'' ''permisos'' ''probar'' ''real'' ''sirve'' ''sobre'' ''solo'' ''su'' ''texto'' ''trayecto'' ''una'' ''y''", "title": "Ejemplo: instrucciones sobre permisos y licencias", "number": 2, "status": "published", "source_ref": "Contenido de ejemplo, sin fuente oficial", "published_at": "2027-01-10T09:00:00+00:00"},
{"id": "4b6b17f6-159a-4c4b-bc06-df8df0650f7d", "body": "Esta noticia es inventada y solo sirve para probar Trayecto.\\n\\nEn una real, aquí está el texto completo del aviso, y debajo el enlace a su fuente oficial.", "terms": "''#draft'' ''#everyone'' ''a'' ''aqui'' ''aviso'' ''completo'' ''de'' ''debajo'' ''del'' ''educativa'' ''ejemplo'' ''el'' ''en'' ''enlace'' ''es'' ''esta'' ''fuente'' ''innovacion'' ''inventada'' ''noticia'' ''oficial'' ''para'' ''premios'' ''probar'' ''proyectos'' ''real'' ''sirve'' ''solo'' ''su'' ''texto'' ''trayecto'' ''una'' ''y''", "title": "Ejemplo: premios a proyectos de innovación educativa", "number": 3, "status": "draft", "source_ref": "Contenido de ejemplo, sin fuente oficial", "published_at": "2027-01-11T09:00:00+00:00"},
{"id": "bb1d6d6d-1c7f-486b-9100-27c50392a269", "body": "Esta noticia es inventada y solo sirve para probar Trayecto.\\n\\nEn una real, aquí está el texto completo del aviso, y debajo el enlace a su fuente oficial.", "terms": "''#everyone'' ''#published'' ''a'' ''aqui'' ''aviso'' ''completo'' ''de'' ''debajo'' ''del'' ''ejemplo'' ''el'' ''en'' ''enlace'' ''es'' ''esta'' ''formacion'' ''fuente'' ''inventada'' ''noticia'' ''nuevo'' ''oficial'' ''para'' ''plan'' ''probar'' ''profesorado'' ''real'' ''sirve'' ''solo'' ''su'' ''texto'' ''trayecto'' ''una'' ''y''", "title": "Ejemplo: nuevo plan de formación del profesorado", "number": 1, "status": "published", "source_ref": "Contenido de ejemplo, sin fuente oficial", "published_at": "2027-01-06T09:00:00+00:00"}
]');
insert into public.notification_counters overriding system value select * from json_populate_recordset(null::public.notification_counters, '[
{"uid": "14843e7c-b30b-4a30-a796-db7387c026af", "last_number": 3},
{"uid": "35252a11-04c6-4585-934a-4059dc43dac9", "last_number": 1},
{"uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "last_number": 2},
{"uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "last_number": 2},
{"uid": "5ff0f98f-f46f-4798-a1cd-239be554a675", "last_number": 1},
{"uid": "76c6c4f2-519c-4042-a956-d2275b78144e", "last_number": 1},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "last_number": 5},
{"uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "last_number": 3}
]');
insert into public.notifications overriding system value select * from json_populate_recordset(null::public.notifications, '[
{"uid": "14843e7c-b30b-4a30-a796-db7387c026af", "kind": "booking_request", "title": "Te piden plaza para la ida del 14/1", "number": 1, "target_id": "7820da43-3a5e-4655-a7c6-5495055d343d", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "14843e7c-b30b-4a30-a796-db7387c026af", "kind": "booking_request", "title": "Te piden plaza para la ida del 14/1", "number": 2, "target_id": "9f92caad-1c43-4fe2-ae98-de5845377e9d", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "14843e7c-b30b-4a30-a796-db7387c026af", "kind": "message", "title": "Tienes mensajes nuevos sobre un viaje", "number": 3, "target_id": "ace6ed89-2686-42c2-9131-69618bcb17ea", "created_at": "2027-01-12T08:53:00+00:00", "dedupe_hash": "8K5WGlBwfHj9wNuuV0qGhWlPkosteZLDIfwIiZwHIj4"},
{"uid": "35252a11-04c6-4585-934a-4059dc43dac9", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Granada", "number": 1, "target_id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Sevilla", "number": 2, "target_id": "11f7abed-8620-4ca3-b460-ca2dac74e4d4", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Granada", "number": 2, "target_id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "5ff0f98f-f46f-4798-a1cd-239be554a675", "kind": "booking_request", "title": "Te piden plaza para la ida del 14/1", "number": 1, "target_id": "f331f84d-0762-48c8-b3d8-9dcf67385513", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "76c6c4f2-519c-4042-a956-d2275b78144e", "kind": "booking_answer", "title": "Tienes plaza para la ida del 14/1", "number": 1, "target_id": "7820da43-3a5e-4655-a7c6-5495055d343d", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "kind": "booking_answer", "title": "Tienes plaza para la ida del 14/1", "number": 1, "target_id": "f331f84d-0762-48c8-b3d8-9dcf67385513", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "kind": "message", "title": "Tienes mensajes nuevos sobre una permuta", "number": 3, "target_id": "50ffb0f2-51a4-45d3-b9ae-64cba13884ec", "created_at": "2027-01-12T08:53:00+00:00", "dedupe_hash": "onmBAYgrt-wm407Hfsyc5oNPErfGOd8BnvCLbleTTSg"},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Cádiz", "number": 4, "target_id": "ead7810f-65be-4d6a-b34c-52625dc60703", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Sevilla", "number": 5, "target_id": "c2f299f9-b198-4620-9b9e-0702f20f7af4", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null},
{"uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "kind": "message", "title": "Tienes mensajes nuevos sobre una permuta", "number": 2, "target_id": "61075dc0-0a81-44ed-b95b-4e1c18b9aa6d", "created_at": "2027-01-12T08:53:00+00:00", "dedupe_hash": "9cnWQCONk5ohchDshPeEFeRijDsJn6huyobS_4Ja_8o"},
{"uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "kind": "swap_match", "title": "Nueva coincidencia de permuta en Córdoba", "number": 3, "target_id": "da5c8f7b-c98d-4e10-8efd-79a0e90c1d92", "created_at": "2027-01-12T09:00:00+00:00", "dedupe_hash": null}
]');
insert into public.profiles overriding system value select * from json_populate_recordset(null::public.profiles, '[
{"uid": "0c7664f6-f5ed-4c00-98f7-c42d23b697ff", "body": "590", "status": "active", "province": "41", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Rocío Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "14843e7c-b30b-4a30-a796-db7387c026af", "body": "597", "status": "active", "province": "18", "specialty": "038", "created_at": "2027-01-12T09:00:00+00:00", "school_name": "C.E.I.P. Ejemplo de la Costa", "display_name": "Carmen Ejemplo", "municipality": "18140", "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "220c1742-b0bb-465a-817f-38fdb109cb5d", "body": "590", "status": "active", "province": "21", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Manuel Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "264a86b2-10e2-45e1-8b55-47c61ae8b5e3", "body": "590", "status": "active", "province": "21", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Teresa Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "2c3ec250-1ef4-4be9-afbf-31ce1aa1d7ff", "body": "590", "status": "active", "province": "14", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Nuria Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "2cef2315-c40b-482c-a52c-357abc115feb", "body": "590", "status": "active", "province": "29", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Pablo Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "31b2c6d8-5b6e-4260-88fb-30d30bbc186c", "body": "590", "status": "active", "province": "29", "specialty": "005", "created_at": "2027-01-12T09:00:00+00:00", "school_name": "I.E.S. Ejemplo del Puerto", "display_name": "Elena Ejemplo", "municipality": "29067", "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "35252a11-04c6-4585-934a-4059dc43dac9", "body": "590", "status": "active", "province": "11", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Javier Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "35d831f0-ca0b-4985-84cd-9b45a5335914", "body": "590", "status": "active", "province": "23", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Paula Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "body": "590", "status": "active", "province": "14", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Sergio Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "body": "590", "status": "active", "province": "41", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Marta Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "5ff0f98f-f46f-4798-a1cd-239be554a675", "body": "590", "status": "active", "province": "18", "specialty": "008", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Ramiro Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "6ff8a6e1-f032-401d-8adb-3eee95a5e041", "body": "590", "status": "active", "province": "29", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Álvaro Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "76c6c4f2-519c-4042-a956-d2275b78144e", "body": "590", "status": "active", "province": "41", "specialty": "008", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Otilia Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "body": "590", "status": "active", "province": "18", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": "I.E.S. Ejemplo de la Vega", "display_name": "Andrés Ejemplo", "municipality": "18087", "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "body": "590", "status": "awaiting", "province": "41", "specialty": "004", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Lucía Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "c9828879-94bb-46e6-91a2-af3ae9ef5186", "body": "590", "status": "active", "province": "18", "specialty": "008", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Fermín Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true},
{"uid": "d8029f59-f0e2-4c53-ae7c-621ffcfcd2d9", "body": "590", "status": "active", "province": "14", "specialty": "006", "created_at": "2027-01-12T09:00:00+00:00", "school_name": null, "display_name": "Inés Ejemplo", "municipality": null, "notify_calls": true, "notify_rides": true, "notify_swaps": true}
]');
insert into public.rate_limits overriding system value select * from json_populate_recordset(null::public.rate_limits, '[
{"count": 1, "key_hash": "596Us_xwDVx_sadGV1mf2t0OzNlSj1rJypTJk0ULmAA", "resets_at": "2027-01-02T10:00:00+00:00"},
{"count": 1, "key_hash": "7-hR5rtznvigtbb8u4trP9dkIene0dowAO0lBy65uyM", "resets_at": "2027-01-12T09:03:00+00:00"},
{"count": 1, "key_hash": "DNsSvuTSnMiUxL_hJGOcayVrnXvj798obdduaDjuN90", "resets_at": "2027-01-08T10:00:00+00:00"},
{"count": 1, "key_hash": "Ej56LzcUho26GEiOJnk7_k58FWB47DwD9BaovJ8JFyU", "resets_at": "2027-01-12T08:56:00+00:00"},
{"count": 1, "key_hash": "GBpl9YR4fi5FJhnnnTi5Fx9J43r01L8wYcNY4Fx6E-4", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "GJrVLomBQ4rl1DImD-_BiIjGeusPAkknAkqVKWvryTc", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "JTT-sgTDZHls9SfxZrtM0-FzYYdk2pxThSx5k7D2xGU", "resets_at": "2026-12-30T10:00:00+00:00"},
{"count": 1, "key_hash": "NnzmEzFIdjvBUG7krgKJlCVFp2Zwnq-vPa1g70nS_Qo", "resets_at": "2027-01-12T09:03:00+00:00"},
{"count": 1, "key_hash": "QgtC7RSPmm1orVU1AQ15Z9T_kuZixx-8VIgZw9_yy6I", "resets_at": "2026-12-27T10:00:00+00:00"},
{"count": 1, "key_hash": "SESiriQG29WNy2Mf7yO2wU7IwpcC_e3nk_VRje7S3QE", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "d0379uhCcJJaJ3AthLQ1uftiy7g_35DNVVlL4m7Jw5M", "resets_at": "2027-01-12T09:03:00+00:00"},
{"count": 1, "key_hash": "iaVAHBxeLSxNHTUZmg8926-d_XMJy-iw3XGloWcb_Qo", "resets_at": "2026-12-24T10:00:00+00:00"},
{"count": 1, "key_hash": "kRiokiw-WFRit8f_XH-uR3RGKrf12OsQAkIrTfewguU", "resets_at": "2027-01-11T10:00:00+00:00"},
{"count": 1, "key_hash": "oEl9B55vpzyNURcxdS1kXwxruxAp7gLbTGQ3LHJJUoA", "resets_at": "2027-01-08T10:00:00+00:00"},
{"count": 1, "key_hash": "oOGkGNuZePf0G0BwUfJ19mfp-Kpon13RE1XlvIohr2c", "resets_at": "2027-01-05T10:00:00+00:00"},
{"count": 1, "key_hash": "pNGfzo9DMekSrKEmsAh61_DCvrhDSTA92CkJdtRdygk", "resets_at": "2027-01-12T08:56:00+00:00"},
{"count": 1, "key_hash": "uL8JTfKADeuE3m3Z6lQbqD06e0A5PonDBV-xWXwLbyc", "resets_at": "2027-01-11T10:00:00+00:00"},
{"count": 1, "key_hash": "um-fqTaTu-umQa6BnvrOzdSgrV1a89qBR-xcngslojE", "resets_at": "2027-01-02T10:00:00+00:00"},
{"count": 1, "key_hash": "y9DGRLRV8Bk2K3i4nSN_jHqTGn9bLl_0xRFZlNH4gcI", "resets_at": "2027-01-05T10:00:00+00:00"},
{"count": 1, "key_hash": "yL9VKM5l2F--LfnoCVb3XUs5j3l0AuS9Nxzpc_tbygM", "resets_at": "2027-01-12T10:00:00+00:00"},
{"count": 1, "key_hash": "zetsO65ksPbnQHFQwvfnuY-vabvzyr_57uQSD0GZ1mI", "resets_at": "2027-01-12T10:00:00+00:00"}
]');
insert into public.route_keys overriding system value select * from json_populate_recordset(null::public.route_keys, '[
{"key": "all", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "all", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "all", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "all", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "end:1470,-141", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "end:1488,-144", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "end:1492,-126", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "end:1502,-203", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "school:ceip ejemplo costa", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "school:ceip ejemplo costa@18140", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "school:ies ejemplo altiplano", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "school:ies ejemplo altiplano@18089", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "school:ies ejemplo campina", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "school:ies ejemplo campina@41039", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "school:ies ejemplo vega", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "school:ies ejemplo vega@18087", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "stop:1480,-143", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "stop:1486,-145", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "stop:1487,-166", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "stop:1488,-144", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "stop:1488,-144", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "stop:1488,-149", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "stop:1495,-239", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "stop:1499,-226", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "town:18087", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "town:18089", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "town:18140", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "town:41039", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "word:alti", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "word:armi", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "word:camp", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "word:carm", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "word:ceip", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "word:cost", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "word:durc", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "word:ecij", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "word:ejem", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "word:fe", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "word:gran", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "word:gran", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "word:gran", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "word:guad", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "word:ies", "route_id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "depart_time": "07:30"},
{"key": "word:ies", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "word:ies", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "word:loja", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "word:motr", "route_id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "depart_time": "07:30"},
{"key": "word:sant", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"},
{"key": "word:sevi", "route_id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "depart_time": "07:30"},
{"key": "word:vega", "route_id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "depart_time": "07:15"}
]');
insert into public.routes overriding system value select * from json_populate_recordset(null::public.routes, '[
{"id": "4bc3c2c0-3d10-4265-a6ec-395e1e95fd76", "keys": ["all", "school:ies ejemplo altiplano", "school:ies ejemplo altiplano@18089", "town:18089", "end:1492,-126", "stop:1488,-144", "word:ies", "word:ejem", "word:alti", "word:guad", "word:gran"], "seats": 3, "stops": [{"id": "c588bc84-3427-4ae6-9113-ecf8b4c3bc30", "lat": 37.1882, "lng": -3.6067, "label": "Granada", "offsetMin": 0}], "words": " ies ejemplo del altiplano guadix granada", "weekdays": [1, 3, 5], "direction": "to_school", "is_closed": false, "cost_cents": 300, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "c9828879-94bb-46e6-91a2-af3ae9ef5186", "depart_time": "07:30", "return_time": null, "school_name": "I.E.S. Ejemplo del Altiplano", "municipality": "18089", "origin_label": "Granada", "school_point": {"lat": 37.2993, "lng": -3.1392}},
{"id": "561dae4f-df7a-4a73-a3be-91ab0fad0025", "keys": ["all", "school:ceip ejemplo costa", "school:ceip ejemplo costa@18140", "town:18140", "end:1470,-141", "stop:1488,-144", "stop:1486,-145", "stop:1480,-143", "word:ceip", "word:ejem", "word:cost", "word:motr", "word:gran", "word:armi", "word:durc"], "seats": 3, "stops": [{"id": "83ba7cfe-d2aa-4a57-9f79-7302ece1eb62", "lat": 37.1882, "lng": -3.6067, "label": "Granada", "offsetMin": 0}, {"id": "abb80ec4-20cd-42f4-9542-4b122e9ce6a6", "lat": 37.1439, "lng": -3.6253, "label": "Armilla", "offsetMin": 10}, {"id": "74cd74e1-1469-42d9-a818-0a089bf0abce", "lat": 36.9879, "lng": -3.566, "label": "Dúrcal", "offsetMin": 25}], "words": " ceip ejemplo de la costa motril granada armilla durcal", "weekdays": [1, 2, 3, 4, 5], "direction": "both", "is_closed": false, "cost_cents": 350, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "14843e7c-b30b-4a30-a796-db7387c026af", "depart_time": "07:30", "return_time": "14:45", "school_name": "C.E.I.P. Ejemplo de la Costa", "municipality": "18140", "origin_label": "Granada", "school_point": {"lat": 36.7507, "lng": -3.5179}},
{"id": "79530d9e-9821-4ef3-ba3b-203138a4b19f", "keys": ["all", "school:ies ejemplo campina", "school:ies ejemplo campina@41039", "town:41039", "end:1502,-203", "stop:1495,-239", "stop:1499,-226", "word:ies", "word:ejem", "word:camp", "word:ecij", "word:sevi", "word:carm"], "seats": 3, "stops": [{"id": "6913ff21-4d96-4be1-9fea-ba88bc6dcf03", "lat": 37.3828, "lng": -5.9732, "label": "Sevilla", "offsetMin": 0}, {"id": "c82a9299-b4d7-48b8-9db5-4609b9e1ed59", "lat": 37.4712, "lng": -5.6461, "label": "Carmona", "offsetMin": 25}], "words": " ies ejemplo de la campina ecija sevilla carmona", "weekdays": [1, 2, 3, 4, 5], "direction": "both", "is_closed": false, "cost_cents": 400, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "76c6c4f2-519c-4042-a956-d2275b78144e", "depart_time": "07:30", "return_time": "14:45", "school_name": "I.E.S. Ejemplo de la Campiña", "municipality": "41039", "origin_label": "Sevilla", "school_point": {"lat": 37.5422, "lng": -5.0826}},
{"id": "f5e14d69-93c7-4edc-a5da-c622a2522aec", "keys": ["all", "school:ies ejemplo vega", "school:ies ejemplo vega@18087", "town:18087", "end:1488,-144", "stop:1487,-166", "stop:1488,-149", "word:ies", "word:ejem", "word:vega", "word:gran", "word:loja", "word:sant", "word:fe"], "seats": 3, "stops": [{"id": "cfe0dda8-430d-4358-bb8e-277020b3faee", "lat": 37.1689, "lng": -4.1513, "label": "Loja", "offsetMin": 0}, {"id": "6b4f0857-5e47-4d75-9d1f-13c721a5f6ac", "lat": 37.1886, "lng": -3.7189, "label": "Santa Fe", "offsetMin": 30}], "words": " ies ejemplo de la vega granada loja santa fe", "weekdays": [1, 2, 3, 4, 5], "direction": "both", "is_closed": false, "cost_cents": 250, "created_at": "2027-01-12T09:00:00+00:00", "driver_uid": "5ff0f98f-f46f-4798-a1cd-239be554a675", "depart_time": "07:15", "return_time": "14:45", "school_name": "I.E.S. Ejemplo de la Vega", "municipality": "18087", "origin_label": "Loja", "school_point": {"lat": 37.1882, "lng": -3.6067}}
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
{"id": "05b79dd2-5358-463f-898a-9acbab7875f6", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-03-17", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-02-08", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "DF-0N4FjDmZHDQX57junrg", "missing_since": null},
{"id": "07ab7dec-339d-44bb-bd1e-40d647f09da6", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2021-11-06", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-10-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "akFzyYb1kHTHADEDBJbPBu", "missing_since": null},
{"id": "0c028b9d-46b6-4e72-b90d-ad09a6405c31", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-01-31", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-01-11", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "2GJfQoBI7TQtQR_F9X4gf1", "missing_since": null},
{"id": "0e0e92fe-748b-4bc0-a59d-d2d071505106", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-10-05", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-09-18", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "rqZo93vyQcpCHL1srDfG6U", "missing_since": null},
{"id": "0e50b5d9-96c0-426e-a04e-bc1dc48644c0", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-04-22", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-07", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "xI5DCn1whWajH6fcSGcJqe", "missing_since": null},
{"id": "0f1b169a-58c6-48f5-b208-50ce6e17319e", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-10-05", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-09-17", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "Gi3bZaImiHCQiIDaJ6GQLj", "missing_since": null},
{"id": "118419f4-bae8-4b28-92ad-09891882aa8e", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "post", "source": "sync", "end_date": "2015-08-31", "locality": "El Ejido", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2014-09-01", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "wqAEaBjtqxNVd_jqkrBsnT", "missing_since": null},
{"id": "14501d2e-9e19-4b2e-b83a-d462dea2cd69", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-06-20", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-29", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "oxvImEZkePXHqOG3pG4Emb", "missing_since": null},
{"id": "146561a6-ea2e-4d74-badb-ddf5d36abc25", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-11-06", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-10-14", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "dmBSIrlxhLC4il-EeJUiSV", "missing_since": null},
{"id": "14fd4ce5-d1c9-4226-9ab0-b2e4816eec4d", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-11-07", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-10-13", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "Afzl0oY09e23cJJ-dQCWiJ", "missing_since": null},
{"id": "17be7911-a393-45da-ba63-8f7e6d301299", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-10-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-10-12", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "IYq-tLOWjmXzlbo-D11_dD", "missing_since": null},
{"id": "19bf91d6-87fb-4d15-b1d3-b4a5fcc2db2b", "uid": "2c3ec250-1ef4-4be9-afbf-31ce1aa1d7ff", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2021-01-13", "school_name": "I.E.S. Ejemplo de los Pedroches", "external_ref": null, "missing_since": null},
{"id": "1bf80988-1d89-4c48-a1c5-33b3a5abbcda", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "termination", "source": "sync", "end_date": "2026-06-25", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-06-25", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "DbNQPrui-5Rj9yogenTs0O", "missing_since": null},
{"id": "20fa8063-f5af-4e0d-bcdf-d6b5bce23176", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "post", "source": "sync", "end_date": "2021-08-31", "locality": "Ronda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2017-09-01", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "WAjfbyY3kjLM7Lya3iRL3r", "missing_since": null},
{"id": "2118a507-c7a1-4c99-9117-cb69a33a3571", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-09-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-09-17", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "IAwpVgmuwbVO9nhXHmZywr", "missing_since": null},
{"id": "2467b300-40fb-4520-a7d0-012695a3e9bb", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-10-05", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-09-18", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "DMnl6LBamKY8i_CIydcEtb", "missing_since": null},
{"id": "270943ce-6545-4c20-9a85-c11464d10d4a", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-12-11", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-11-14", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "ggR7VNbIsWn1LyXuGh9s6k", "missing_since": null},
{"id": "28ea6752-3bd5-4add-b738-61648190d756", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-03-19", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-02-05", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "ha09MySVFJ5-c7PcvKURRX", "missing_since": null},
{"id": "2a1ccbd9-965f-4155-af35-5580a73d2515", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-01-24", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-01-08", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "Ebfyxb0luciLezOO8aAJnj", "missing_since": null},
{"id": "2a7b7aa9-7d52-4c84-b768-9ba4bf696663", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "termination", "source": "sync", "end_date": "2026-10-05", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-10-05", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "tVvU1f7IO0awSZ8t-kpsbc", "missing_since": null},
{"id": "2cb04cbe-2837-4760-913a-1b5e8aa1a2f6", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-12-15", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-11-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "Ymh_LgiT0f6aAarkfnFerr", "missing_since": null},
{"id": "2e662ae5-c03e-4776-be51-a3970075a5ec", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-12-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-11-15", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "kqGE7eRpVxXDL70_4W1oRc", "missing_since": null},
{"id": "2e73b978-093e-4f07-bb5a-6608719f9618", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "termination", "source": "sync", "end_date": "2026-11-06", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-11-06", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "X6RLxx-tT-lNZq6wH8M7Yu", "missing_since": null},
{"id": "2fedfc80-ad93-4d73-a07f-6c8a378f3bd6", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-04-21", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-06", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "jMocy93VjbLEWmnCijdzpD", "missing_since": null},
{"id": "304d7adc-877a-4674-9e4e-85f8c87a9e6e", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "service_period", "source": "sync", "end_date": "2015-08-31", "locality": "El Ejido", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2014-09-01", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "jzNjCVkwCMZmvo-qGKkWKJ", "missing_since": null},
{"id": "3927a4c1-d86c-4628-986f-d9ab4bd4a194", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-11-05", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-10-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "BT2CAcjrGXOQ3GBgoyi9FM", "missing_since": null},
{"id": "39a4d61a-8527-48fc-9d33-1e5f8459ecbf", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-09-26", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-09-16", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "S5V7voCG1J5CIpGERqwszE", "missing_since": null},
{"id": "3b57eab5-5a25-4840-a81a-8001101e248a", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-04-21", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-06", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "P4RCXUqy8II0N3Rpet3b6z", "missing_since": null},
{"id": "3ba91280-de87-4d71-b95c-9cabb1208f65", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-03-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-02-06", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "BY3hoLgvs7m3Lc2Y-yyTxF", "missing_since": null},
{"id": "3ec6218a-8fd1-49b8-81f6-39ff5f5faf89", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-11-05", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-10-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "GD8GTqZg6q3ESG5coCcUfz", "missing_since": null},
{"id": "3fd9c7ae-ee6f-48b0-a10d-ece5f7fc872a", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "service_period", "source": "sync", "end_date": null, "locality": "Granada", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2021-09-01", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "hUv59qWYTCiAaZk-_IWpQb", "missing_since": null},
{"id": "429f5519-6e5c-4416-a664-0928b4061d22", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-12-16", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-11-16", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "7tD8owrnr5h1MZgLozpObg", "missing_since": null},
{"id": "453819be-9b25-44ec-8e52-4c0f68dec761", "uid": "220c1742-b0bb-465a-817f-38fdb109cb5d", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2001-01-18", "school_name": "I.E.S. Ejemplo de Doñana", "external_ref": null, "missing_since": null},
{"id": "46ea081a-d45f-4e0e-871e-680cd4c5783d", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-04-16", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-07", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "Ji5pEU4mg6FjcxpVrVeBMR", "missing_since": null},
{"id": "46ee619a-9526-40c5-976c-43cbee684559", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-06-22", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-29", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "zwgoXfDQXzlsCkRtZY66jf", "missing_since": null},
{"id": "4c3ab2dc-c132-440a-89bc-9d165334841b", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-08-31", "locality": "Ronda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2017-09-01", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "ZOjR00Km7MmMQyoqRq1002", "missing_since": null},
{"id": "4d796d91-c720-4dae-b1b1-9784c2845256", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-01-31", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-01-11", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "hflIIjyG8MbnBhSvbp7pA3", "missing_since": null},
{"id": "4de557de-1254-44d1-9808-af30bd1c9ede", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-04-16", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-07", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "bWhByLODO9B5Z4kulFH24k", "missing_since": null},
{"id": "5107a61e-60ff-43c2-9971-06e2656983fb", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "post", "source": "sync", "end_date": "2017-08-31", "locality": "Úbeda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2015-09-01", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "TgCeEvn0G4zvx-yORJa4HU", "missing_since": null},
{"id": "559a7a96-1f33-4d1a-a26b-064ec17a395d", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-01-30", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-01-09", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "-HdKU1zaTnFKxms2zyHihQ", "missing_since": null},
{"id": "564a359c-23bb-4a9e-8013-cb8bff31f42d", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-12-16", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-11-16", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "DUSj7_4ePymYpnwt8RzEQj", "missing_since": null},
{"id": "58872308-7a31-411b-9ed7-9ccfe388ddf5", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "termination", "source": "sync", "end_date": "2015-08-31", "locality": "El Ejido", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2015-08-31", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "DMwVMojxwdQ-97fS1_SY4k", "missing_since": null},
{"id": "589185ac-2387-4027-bb32-ce34e73e4943", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-03-24", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-02-06", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "ClxvUTCdUpn7Szxs97e49z", "missing_since": null},
{"id": "5f88325f-cfdc-448b-b738-13b506bd2bfd", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-03-24", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-02-06", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "Fs3j7oN23GD60-ZapundBi", "missing_since": null},
{"id": "60f7d367-1303-4365-bc89-d2e710c1e230", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-12-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-11-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "FeuIy7MsXobTXCXFTchKWh", "missing_since": null},
{"id": "651133a2-839c-4a72-945b-1b4571d64c93", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-01-28", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-01-09", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "fiT_l8aI_YgTIPuxELI6xP", "missing_since": null},
{"id": "65e9979f-0fa8-4906-a322-d1ae99e25acc", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-01-24", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-01-08", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "5XQP7JjETPHC00zMvvq35Q", "missing_since": null},
{"id": "6678ed22-f6e1-4c6b-acca-0ab864c974ad", "uid": "264a86b2-10e2-45e1-8b55-47c61ae8b5e3", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "1999-01-19", "school_name": "I.E.S. Ejemplo del Odiel", "external_ref": null, "missing_since": null},
{"id": "6aaae2b5-e313-447f-b0ee-bf7d247a9c28", "uid": "35d831f0-ca0b-4985-84cd-9b45a5335914", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2017-01-14", "school_name": "I.E.S. Ejemplo de la Loma", "external_ref": null, "missing_since": null},
{"id": "6b5532c2-590e-4cfa-b040-97b37c25131b", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-11-04", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-10-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "Ng5sVHWXcmMfTw_MWZHivL", "missing_since": null},
{"id": "6b759cd9-4a15-4ab0-8117-505313c08a8b", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-11-07", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-10-13", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "klKg6WJFRcG7om30HVuEYP", "missing_since": null},
{"id": "7b26e150-d4d1-47e7-8eed-641c60b352ca", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-10-05", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-09-17", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "qTvstJqLaPVhO_dxuPivBk", "missing_since": null},
{"id": "7c35186d-950d-44f8-989a-294495bb879c", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2026-06-25", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-28", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "NTQXtQAmHnrVJdYQRHwUpj", "missing_since": null},
{"id": "82c20705-d8ea-46b1-8307-d1e6e1820a25", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-01-25", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-01-10", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "PaW-vz7b5JnmhYimHpcGnT", "missing_since": null},
{"id": "82fc7635-e6a3-4f38-a7d8-f605e5c2f446", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-03-19", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-02-05", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "32DLcOOUMouxVInvNG3Gct", "missing_since": null},
{"id": "878e2d5a-5916-4694-9f56-ebd44e9a4d82", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-03-17", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-02-08", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "R_hpH4CKUUJQd333DPaTyb", "missing_since": null},
{"id": "8817172e-918a-4e27-89a7-45fda9ebe0c3", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-06-22", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-27", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "krpPzGGbGkais3qV7wE0oK", "missing_since": null},
{"id": "8aa48e02-7e9a-4817-ad29-a22050792e56", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-09-30", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-09-19", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "hq-8jJqiJVn2Eeq9ZiYz_D", "missing_since": null},
{"id": "8c23579a-7973-4405-a1d8-8d2e3d4728de", "uid": "35252a11-04c6-4585-934a-4059dc43dac9", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2009-01-16", "school_name": "I.E.S. Ejemplo de la Bahía", "external_ref": null, "missing_since": null},
{"id": "922c4ce0-69dd-4749-89ac-08ba7334619b", "uid": "2cef2315-c40b-482c-a52c-357abc115feb", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2005-01-17", "school_name": "I.E.S. Ejemplo de la Serranía", "external_ref": null, "missing_since": null},
{"id": "95777b8b-3e64-4934-9d40-87d9303d0e3d", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2021-11-06", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-10-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "tCQc_qnfIQ0JK6cXuPOd3U", "missing_since": null},
{"id": "95cd56f7-2c71-49e8-a022-3cd45e635c83", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-04-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-06", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "IYJJEjJ57_YuX2BQ1fpbLn", "missing_since": null},
{"id": "9f9ac76f-7bd2-40c5-85e4-8f2926017ca5", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-06-17", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-28", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "2Dcz_es_1Q704IKzBU5F-B", "missing_since": null},
{"id": "a211ce1d-2fa6-4ca0-ae29-83b5c526e37d", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-09-30", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-09-18", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "8Ellpbwjcv_fUlHHq0__Qg", "missing_since": null},
{"id": "a4e35b6c-8e82-4b1e-9482-db506eff0ad7", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-06-20", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-29", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "IoLiuPPxG4bpVRTWk6MC_P", "missing_since": null},
{"id": "a5128321-9eba-4a0b-b882-17a8da1baeae", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-03-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-02-06", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "7ABF6a4o-XsCig_yEwkSUP", "missing_since": null},
{"id": "a76d3add-926d-43c9-9fd9-f7688717656a", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "termination", "source": "sync", "end_date": "2026-12-15", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-12-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "ZMrG1uqnzRh4fkx5FG5NQC", "missing_since": null},
{"id": "a806cc04-4de5-42b5-b973-d9bb0eda8ff9", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-12-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-11-15", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "O7lWZCSB7Ckmrdc8crz54g", "missing_since": null},
{"id": "a85d130f-3221-46cc-81ca-4f70da382ef0", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "termination", "source": "sync", "end_date": "2021-08-31", "locality": "Ronda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2021-08-31", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "NFrMBVcQSHwfyUakt7rGzC", "missing_since": null},
{"id": "ac76aadd-2881-43c0-9723-e26bf847ef9a", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-01-30", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-01-09", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "SeO-oi9k7kr1GgwY05pSoJ", "missing_since": null},
{"id": "ae4ab519-58e7-4239-a196-c98885bd0c4f", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "service_period", "source": "sync", "end_date": "2017-08-31", "locality": "Úbeda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2015-09-01", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "NXb3IBhlrQmNh4QP5By1jd", "missing_since": null},
{"id": "afc9b394-8b19-4f93-bce4-79e0f49719d0", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-04-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-05", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "jdUIUmpUAbj7LgL5O3Art9", "missing_since": null},
{"id": "b20a2798-e97c-4043-aa43-c8b6d2c3ded4", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-04-22", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-04-07", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "3xomQhWukYKoNTeJ3ROg9O", "missing_since": null},
{"id": "b2ecd10f-b583-4fe2-bb4d-9384ace19de0", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "termination", "source": "sync", "end_date": "2017-08-31", "locality": "Úbeda", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2017-08-31", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "Ay-p0YFbH53ilDcdhIzU_O", "missing_since": null},
{"id": "b594cf2f-307e-4ccf-882c-6dd8fd7f5f31", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-09-30", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-09-18", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "qAwDacr20G4u3sibE3VDUV", "missing_since": null},
{"id": "b8089673-eea6-4f6d-af56-a2decfaea482", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2022-04-18", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-06", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "Wv0H_tFZ7viZqPnKBAgua1", "missing_since": null},
{"id": "bcc4e9a6-0954-4477-bccc-c20e5bce6a07", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "note": null, "type": "post", "source": "sync", "end_date": null, "locality": "Granada", "specialty": "00590006 - MATEMATICAS P.E.S.", "adjustment": null, "start_date": "2021-09-01", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "rIp4WCaZBlfD1pqs2zxn_2", "missing_since": null},
{"id": "beeb5855-ac7e-419d-98fb-01dfe659426c", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-06-17", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-04-28", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "D3gBe4G500AarnU_4uQ0m6", "missing_since": null},
{"id": "bff24b34-ba2f-43ba-89d0-79a508f84444", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-09-26", "locality": "Puerto Real", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-09-16", "school_name": "11990033 - I.E.S. Ejemplo de la Bahía", "external_ref": "dB4dm1aqb19zF1pI8oO8IA", "missing_since": null},
{"id": "c25c3364-e382-4c25-b5e8-50134ef26c79", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-03-22", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-02-07", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "QKMsUghHngqwbLf10BFZuZ", "missing_since": null},
{"id": "c48da586-c90b-43ef-9e9a-3d131ccf0151", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-06-22", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-04-29", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "JMcLXYKoNZW2PbHEWLNs8M", "missing_since": null},
{"id": "c6074413-1965-4a75-b3ac-57c384f8b728", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-03-22", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-02-07", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "zzIPzRRjEtKfHYBBS6-F11", "missing_since": null},
{"id": "c67774ec-66fe-4c08-930b-5692273f3d96", "uid": "d8029f59-f0e2-4c53-ae7c-621ffcfcd2d9", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2003-01-18", "school_name": "I.E.S. Ejemplo del Olivar", "external_ref": null, "missing_since": null},
{"id": "c79bee11-e9c4-497d-b388-6102bfb6fb04", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2024-12-10", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-11-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "V59QTWj_rIOCbDeco6_sEJ", "missing_since": null},
{"id": "c99a0e1a-7964-4f69-9a60-245cd310e545", "uid": "6ff8a6e1-f032-401d-8adb-3eee95a5e041", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2019-01-14", "school_name": "I.E.S. Ejemplo de la Axarquía", "external_ref": null, "missing_since": null},
{"id": "cb709517-caf2-4527-b0f5-7a754d8662df", "uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2023-01-13", "school_name": "I.E.S. Ejemplo de la Subbética", "external_ref": null, "missing_since": null},
{"id": "cdf7e455-e604-4fd4-8489-5e00511c7b88", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2021-09-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-09-17", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "cbsWpp1bgd8sXJTK3OVnKK", "missing_since": null},
{"id": "d1e2911e-3eef-4ec3-9d87-fe3f9b52db9e", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2021-12-11", "locality": "Ronda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2021-11-14", "school_name": "29990066 - I.E.S. Ejemplo de la Serranía", "external_ref": "bvUdLKWZ2ub15aYtTQ1KND", "missing_since": null},
{"id": "d6d8c7fd-0e71-407c-8ea9-70e4b8394ba0", "uid": "14843e7c-b30b-4a30-a796-db7387c026af", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": "Motril", "specialty": "Educación Primaria", "adjustment": null, "start_date": "2019-09-01", "school_name": "C.E.I.P. Ejemplo de la Costa", "external_ref": null, "missing_since": null},
{"id": "d9fcafad-55cf-4b9d-8924-57e522f83af5", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2023-11-04", "locality": "Sevilla", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-10-15", "school_name": "41990011 - I.E.S. Ejemplo del Río", "external_ref": "Q-jYuDkJLoU5r2Yga6WlP1", "missing_since": null},
{"id": "dabe735b-b903-4f68-8767-8a443df06b49", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-10-30", "locality": "Almonte", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-10-12", "school_name": "21990044 - I.E.S. Ejemplo de Doñana", "external_ref": "_F78RXC_7UZHWY_TcDuGVO", "missing_since": null},
{"id": "dcd7fd35-10d5-4402-86b7-28425607ed57", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2024-12-10", "locality": "Baena", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2024-11-13", "school_name": "14990055 - I.E.S. Ejemplo del Olivar", "external_ref": "sBxglPLrEUZ7D1YnVqGkfx", "missing_since": null},
{"id": "df381c1d-6c85-4c13-8079-0c20148c810d", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-09-30", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-09-19", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "05P7MhoIHqrA5IdkHD7lX9", "missing_since": null},
{"id": "e3974e9a-0424-4f4a-bfa1-4776426868b4", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2022-01-28", "locality": "El Ejido", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2022-01-09", "school_name": "04990077 - I.E.S. Ejemplo del Poniente", "external_ref": "TA4hXOpvvVMaizYRgtgzzh", "missing_since": null},
{"id": "e4705888-efda-4ca9-903e-18ce4b677a18", "uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2011-01-16", "school_name": "I.E.S. Ejemplo del Aljarafe", "external_ref": null, "missing_since": null},
{"id": "e61c1c9a-6d56-4e44-9c99-b01c9f6d9dfa", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2025-06-22", "locality": "Tomares", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-27", "school_name": "41990099 - I.E.S. Ejemplo del Aljarafe", "external_ref": "cSf2L_w8_bzBsHfCnh7OsU", "missing_since": null},
{"id": "e8ee9f7b-0547-4232-b3b6-43b5a66d6f06", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "service_period", "source": "sync", "end_date": "2026-06-25", "locality": "Écija", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2026-04-28", "school_name": "41990022 - I.E.S. Ejemplo de la Campiña", "external_ref": "GpeLhg3TDcKJdp1vbZjnxr", "missing_since": null},
{"id": "fbf17631-6a56-4b52-ba59-073b1c3f6793", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-04-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-04-05", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "_FJZkLmY6B9zhGAQ-TMv2w", "missing_since": null},
{"id": "fc23a207-cae6-4e5d-b445-f51d90faad2a", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2023-01-25", "locality": "Granada", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2023-01-10", "school_name": "18990101 - I.E.S. Ejemplo de la Vega", "external_ref": "nTm_xZqpSP0bA1BRyhccR8", "missing_since": null},
{"id": "fe39e676-7caa-4b3d-bd13-17192ff256ff", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "note": null, "type": "assignment", "source": "sync", "end_date": "2025-12-17", "locality": "Úbeda", "specialty": "00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.", "adjustment": null, "start_date": "2025-11-14", "school_name": "23990088 - I.E.S. Ejemplo de la Loma", "external_ref": "IDSlqeoEzxvB3qltORUQLa", "missing_since": null},
{"id": "ff4d3a70-ced6-4b68-99fe-70c7b2102920", "uid": "0c7664f6-f5ed-4c00-98f7-c42d23b697ff", "note": null, "type": "service_period", "source": "manual", "end_date": null, "locality": null, "specialty": "", "adjustment": null, "start_date": "2007-01-17", "school_name": "I.E.S. Ejemplo de la Campiña", "external_ref": null, "missing_since": null}
]');
insert into public.swap_offers overriding system value select * from json_populate_recordset(null::public.swap_offers, '[
{"id": "032d5b20-0b13-4a00-9124-792e7448c2ed", "uid": "2cef2315-c40b-482c-a52c-357abc115feb", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 5, "status": "active", "province": "29", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-02T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Serranía", "is_bilingual": false, "municipality": "29084", "service_years": 21, "renewal_notice": null, "desired_provinces": ["18", "04"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-02T09:00:00+00:00"},
{"id": "11f7abed-8620-4ca3-b460-ca2dac74e4d4", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 9, "status": "active", "province": "41", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-12T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Río", "is_bilingual": false, "municipality": "41091", "service_years": 2, "renewal_notice": null, "desired_provinces": ["14"], "wanted_municipality": "14021", "service_years_fixed_until": "2027-04-12T09:00:00+00:00"},
{"id": "17abafe1-5f2b-478c-ac83-ab6a9817c73d", "uid": "220c1742-b0bb-465a-817f-38fdb109cb5d", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 7, "status": "active", "province": "21", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2026-12-27T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de Doñana", "is_bilingual": false, "municipality": "21005", "service_years": 25, "renewal_notice": null, "desired_provinces": ["18"], "wanted_municipality": null, "service_years_fixed_until": "2027-03-27T09:00:00+00:00"},
{"id": "31522da8-5e9e-4140-be66-f3d1cdc32ad9", "uid": "264a86b2-10e2-45e1-8b55-47c61ae8b5e3", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 8, "status": "active", "province": "21", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2026-12-24T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Odiel", "is_bilingual": false, "municipality": "21041", "service_years": 27, "renewal_notice": null, "desired_provinces": ["18", "23"], "wanted_municipality": null, "service_years_fixed_until": "2027-03-24T09:00:00+00:00"},
{"id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 1, "status": "active", "province": "18", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-12T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Vega", "is_bilingual": false, "municipality": "18087", "service_years": 12, "renewal_notice": null, "desired_provinces": ["41", "11"], "wanted_municipality": "41091", "service_years_fixed_until": "2027-04-12T09:00:00+00:00"},
{"id": "85a1b1d2-fe75-4d4e-b2ce-ee3c0377a3d6", "uid": "2c3ec250-1ef4-4be9-afbf-31ce1aa1d7ff", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 11, "status": "active", "province": "14", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-08T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de los Pedroches", "is_bilingual": false, "municipality": "14054", "service_years": 5, "renewal_notice": null, "desired_provinces": ["29", "23"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-08T09:00:00+00:00"},
{"id": "96790f56-3932-40c8-8919-ca85a89c3fb0", "uid": "0c7664f6-f5ed-4c00-98f7-c42d23b697ff", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 4, "status": "active", "province": "41", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-05T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Campiña", "is_bilingual": false, "municipality": "41039", "service_years": 19, "renewal_notice": null, "desired_provinces": ["29", "14"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-05T09:00:00+00:00"},
{"id": "a2bfb731-19c8-4840-a404-499b1e8d66ff", "uid": "35d831f0-ca0b-4985-84cd-9b45a5335914", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 13, "status": "active", "province": "23", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-02T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Loma", "is_bilingual": false, "municipality": "23092", "service_years": 9, "renewal_notice": null, "desired_provinces": ["29"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-02T09:00:00+00:00"},
{"id": "c2f299f9-b198-4620-9b9e-0702f20f7af4", "uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "body": "590", "note": "Centro tranquilo, con horario de mañana.", "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 2, "status": "active", "province": "41", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-11T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Aljarafe", "is_bilingual": false, "municipality": "41093", "service_years": 16, "renewal_notice": null, "desired_provinces": ["18", "29"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-11T09:00:00+00:00"},
{"id": "c74f528e-edae-41c3-a161-fa3ed0e52c60", "uid": "d8029f59-f0e2-4c53-ae7c-621ffcfcd2d9", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 6, "status": "active", "province": "14", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2026-12-30T09:00:00+00:00", "current_post": "I.E.S. Ejemplo del Olivar", "is_bilingual": false, "municipality": "14007", "service_years": 23, "renewal_notice": null, "desired_provinces": ["21"], "wanted_municipality": null, "service_years_fixed_until": "2027-03-30T09:00:00+00:00"},
{"id": "d0c18648-2dcb-4ad7-a172-4bba1dc6da4b", "uid": "6ff8a6e1-f032-401d-8adb-3eee95a5e041", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 12, "status": "active", "province": "29", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-05T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Axarquía", "is_bilingual": false, "municipality": "29094", "service_years": 7, "renewal_notice": null, "desired_provinces": ["41"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-05T09:00:00+00:00"},
{"id": "da5c8f7b-c98d-4e10-8efd-79a0e90c1d92", "uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "body": "590", "note": "Vacante de curso completo.", "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 10, "status": "active", "province": "14", "post_kind": "substitute", "specialty": "004", "removed_at": null, "updated_at": "2027-01-11T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Subbética", "is_bilingual": false, "municipality": "14038", "service_years": 4, "renewal_notice": null, "desired_provinces": ["41"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-11T09:00:00+00:00"},
{"id": "ead7810f-65be-4d6a-b34c-52625dc60703", "uid": "35252a11-04c6-4585-934a-4059dc43dac9", "body": "590", "note": null, "facts": {"twoYearsInPost": true, "noSwapInTenYears": true, "noSwapThisSchoolYear": true, "tenYearsToRetirement": true}, "serial": 3, "status": "active", "province": "11", "post_kind": "definitive", "specialty": "006", "removed_at": null, "updated_at": "2027-01-08T09:00:00+00:00", "current_post": "I.E.S. Ejemplo de la Bahía", "is_bilingual": false, "municipality": "11028", "service_years": 17, "renewal_notice": null, "desired_provinces": ["18"], "wanted_municipality": null, "service_years_fixed_until": "2027-04-08T09:00:00+00:00"}
]');
insert into public.swap_spells overriding system value select * from json_populate_recordset(null::public.swap_spells, '[
{"id": "1176bfa3-54a4-48fb-bf9a-810928de0e5e", "body": "590", "kind": "substitute", "target": "14", "offer_id": "11f7abed-8620-4ca3-b460-ca2dac74e4d4", "province": "41", "closed_at": null, "opened_at": "2027-01-06T11:16:47.717+00:00", "specialty": "004"},
{"id": "28d8c62c-ddc7-44dc-975e-fd67daa5436a", "body": "590", "kind": "definitive", "target": "14", "offer_id": "96790f56-3932-40c8-8919-ca85a89c3fb0", "province": "41", "closed_at": null, "opened_at": "2027-01-06T11:16:47.789+00:00", "specialty": "006"},
{"id": "37cca6f8-46b9-4cde-aaf7-fa5bd48433dd", "body": "590", "kind": "definitive", "target": "41", "offer_id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "province": "18", "closed_at": null, "opened_at": "2027-01-06T11:16:47.744+00:00", "specialty": "006"},
{"id": "3d8b3780-8be7-4bb2-9884-a6d9444b3aeb", "body": "590", "kind": "definitive", "target": "04", "offer_id": "032d5b20-0b13-4a00-9124-792e7448c2ed", "province": "29", "closed_at": null, "opened_at": "2027-01-06T11:16:47.654+00:00", "specialty": "006"},
{"id": "3e869fc1-9776-4c3b-8d49-6b74d8a99779", "body": "590", "kind": "definitive", "target": "11", "offer_id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "province": "18", "closed_at": null, "opened_at": "2027-01-06T11:16:47.744+00:00", "specialty": "006"},
{"id": "402bf3b0-bd10-42a0-b782-22a1c7d7b519", "body": "590", "kind": "substitute", "target": "41", "offer_id": "da5c8f7b-c98d-4e10-8efd-79a0e90c1d92", "province": "14", "closed_at": null, "opened_at": "2027-01-06T11:16:47.705+00:00", "specialty": "004"},
{"id": "413b9d7d-532a-4f03-9dd2-c0ac932502dc", "body": "590", "kind": "substitute", "target": "23", "offer_id": "85a1b1d2-fe75-4d4e-b2ce-ee3c0377a3d6", "province": "14", "closed_at": null, "opened_at": "2027-01-06T11:16:47.681+00:00", "specialty": "004"},
{"id": "43c79e60-664e-42f2-9ba0-9e1967248f08", "body": "590", "kind": "substitute", "target": "29", "offer_id": "a2bfb731-19c8-4840-a404-499b1e8d66ff", "province": "23", "closed_at": null, "opened_at": "2027-01-06T11:16:47.691+00:00", "specialty": "004"},
{"id": "4ef02c63-ee50-485f-ad71-429de3292004", "body": "590", "kind": "definitive", "target": "23", "offer_id": "31522da8-5e9e-4140-be66-f3d1cdc32ad9", "province": "21", "closed_at": null, "opened_at": "2027-01-06T11:16:47.733+00:00", "specialty": "006"},
{"id": "5c791307-3f06-4ecb-b95f-1e6ecff1f4d6", "body": "590", "kind": "definitive", "target": "18", "offer_id": "17abafe1-5f2b-478c-ac83-ab6a9817c73d", "province": "21", "closed_at": null, "opened_at": "2027-01-06T11:16:47.779+00:00", "specialty": "006"},
{"id": "64fac345-3940-4ce8-90dd-15d211b9f012", "body": "590", "kind": "definitive", "target": "21", "offer_id": "c74f528e-edae-41c3-a161-fa3ed0e52c60", "province": "14", "closed_at": null, "opened_at": "2027-01-06T11:16:47.672+00:00", "specialty": "006"},
{"id": "75ef0a74-0fea-4984-a63e-a746cc5915f5", "body": "590", "kind": "definitive", "target": "18", "offer_id": "ead7810f-65be-4d6a-b34c-52625dc60703", "province": "11", "closed_at": null, "opened_at": "2027-01-06T11:16:47.664+00:00", "specialty": "006"},
{"id": "7d77f533-180d-459d-9ceb-54dad880ca11", "body": "590", "kind": "substitute", "target": "29", "offer_id": "85a1b1d2-fe75-4d4e-b2ce-ee3c0377a3d6", "province": "14", "closed_at": null, "opened_at": "2027-01-06T11:16:47.681+00:00", "specialty": "004"},
{"id": "8eab38dc-a275-4e5e-9c1f-b232664a0454", "body": "590", "kind": "definitive", "target": "18", "offer_id": "032d5b20-0b13-4a00-9124-792e7448c2ed", "province": "29", "closed_at": null, "opened_at": "2027-01-06T11:16:47.654+00:00", "specialty": "006"},
{"id": "9e726873-7f2d-490a-93d0-67593097aa8e", "body": "590", "kind": "definitive", "target": "18", "offer_id": "31522da8-5e9e-4140-be66-f3d1cdc32ad9", "province": "21", "closed_at": null, "opened_at": "2027-01-06T11:16:47.733+00:00", "specialty": "006"},
{"id": "d75ade17-6160-4c0c-a456-69465843055d", "body": "590", "kind": "substitute", "target": "41", "offer_id": "d0c18648-2dcb-4ad7-a172-4bba1dc6da4b", "province": "29", "closed_at": null, "opened_at": "2027-01-06T11:16:47.757+00:00", "specialty": "004"},
{"id": "d947aa11-0ca3-445e-84b6-cc7bf89e9ff0", "body": "590", "kind": "definitive", "target": "29", "offer_id": "c2f299f9-b198-4620-9b9e-0702f20f7af4", "province": "41", "closed_at": null, "opened_at": "2027-01-06T11:16:47.767+00:00", "specialty": "006"},
{"id": "da8f8599-1238-4213-9355-8f3e1d98fa84", "body": "590", "kind": "definitive", "target": "18", "offer_id": "c2f299f9-b198-4620-9b9e-0702f20f7af4", "province": "41", "closed_at": null, "opened_at": "2027-01-06T11:16:47.767+00:00", "specialty": "006"},
{"id": "efdc5562-834d-40b0-816c-284bb187e40e", "body": "590", "kind": "definitive", "target": "29", "offer_id": "96790f56-3932-40c8-8919-ca85a89c3fb0", "province": "41", "closed_at": null, "opened_at": "2027-01-06T11:16:47.789+00:00", "specialty": "006"}
]');
insert into public.swap_tallies overriding system value select * from json_populate_recordset(null::public.swap_tallies, '[
{"day": "2027-01-12", "matches": 1, "offer_id": "11f7abed-8620-4ca3-b460-ca2dac74e4d4"},
{"day": "2027-01-12", "matches": 1, "offer_id": "c2f299f9-b198-4620-9b9e-0702f20f7af4"},
{"day": "2027-01-12", "matches": 1, "offer_id": "da5c8f7b-c98d-4e10-8efd-79a0e90c1d92"},
{"day": "2027-01-12", "matches": 1, "offer_id": "ead7810f-65be-4d6a-b34c-52625dc60703"},
{"day": "2027-01-12", "matches": 2, "offer_id": "4783da60-b51a-4464-9e81-7ab00085a1e6"}
]');
insert into public.swap_wishes overriding system value select * from json_populate_recordset(null::public.swap_wishes, '[
{"uid": "0c7664f6-f5ed-4c00-98f7-c42d23b697ff", "body": "590", "kind": "definitive", "place": "41039", "target": "14", "offer_id": "96790f56-3932-40c8-8919-ca85a89c3fb0", "province": "41", "specialty": "006", "updated_at": "2027-01-05T09:00:00+00:00"},
{"uid": "0c7664f6-f5ed-4c00-98f7-c42d23b697ff", "body": "590", "kind": "definitive", "place": "41039", "target": "29", "offer_id": "96790f56-3932-40c8-8919-ca85a89c3fb0", "province": "41", "specialty": "006", "updated_at": "2027-01-05T09:00:00+00:00"},
{"uid": "220c1742-b0bb-465a-817f-38fdb109cb5d", "body": "590", "kind": "definitive", "place": "21005", "target": "18", "offer_id": "17abafe1-5f2b-478c-ac83-ab6a9817c73d", "province": "21", "specialty": "006", "updated_at": "2026-12-27T09:00:00+00:00"},
{"uid": "264a86b2-10e2-45e1-8b55-47c61ae8b5e3", "body": "590", "kind": "definitive", "place": "21041", "target": "18", "offer_id": "31522da8-5e9e-4140-be66-f3d1cdc32ad9", "province": "21", "specialty": "006", "updated_at": "2026-12-24T09:00:00+00:00"},
{"uid": "264a86b2-10e2-45e1-8b55-47c61ae8b5e3", "body": "590", "kind": "definitive", "place": "21041", "target": "23", "offer_id": "31522da8-5e9e-4140-be66-f3d1cdc32ad9", "province": "21", "specialty": "006", "updated_at": "2026-12-24T09:00:00+00:00"},
{"uid": "2c3ec250-1ef4-4be9-afbf-31ce1aa1d7ff", "body": "590", "kind": "substitute", "place": "14054", "target": "23", "offer_id": "85a1b1d2-fe75-4d4e-b2ce-ee3c0377a3d6", "province": "14", "specialty": "004", "updated_at": "2027-01-08T09:00:00+00:00"},
{"uid": "2c3ec250-1ef4-4be9-afbf-31ce1aa1d7ff", "body": "590", "kind": "substitute", "place": "14054", "target": "29", "offer_id": "85a1b1d2-fe75-4d4e-b2ce-ee3c0377a3d6", "province": "14", "specialty": "004", "updated_at": "2027-01-08T09:00:00+00:00"},
{"uid": "2cef2315-c40b-482c-a52c-357abc115feb", "body": "590", "kind": "definitive", "place": "29084", "target": "04", "offer_id": "032d5b20-0b13-4a00-9124-792e7448c2ed", "province": "29", "specialty": "006", "updated_at": "2027-01-02T09:00:00+00:00"},
{"uid": "2cef2315-c40b-482c-a52c-357abc115feb", "body": "590", "kind": "definitive", "place": "29084", "target": "18", "offer_id": "032d5b20-0b13-4a00-9124-792e7448c2ed", "province": "29", "specialty": "006", "updated_at": "2027-01-02T09:00:00+00:00"},
{"uid": "35252a11-04c6-4585-934a-4059dc43dac9", "body": "590", "kind": "definitive", "place": "11028", "target": "18", "offer_id": "ead7810f-65be-4d6a-b34c-52625dc60703", "province": "11", "specialty": "006", "updated_at": "2027-01-08T09:00:00+00:00"},
{"uid": "35d831f0-ca0b-4985-84cd-9b45a5335914", "body": "590", "kind": "substitute", "place": "23092", "target": "29", "offer_id": "a2bfb731-19c8-4840-a404-499b1e8d66ff", "province": "23", "specialty": "004", "updated_at": "2027-01-02T09:00:00+00:00"},
{"uid": "424a8dc0-ceab-4e13-8461-61d1816d4714", "body": "590", "kind": "substitute", "place": "14038", "target": "41", "offer_id": "da5c8f7b-c98d-4e10-8efd-79a0e90c1d92", "province": "14", "specialty": "004", "updated_at": "2027-01-11T09:00:00+00:00"},
{"uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "body": "590", "kind": "definitive", "place": "41093", "target": "18", "offer_id": "c2f299f9-b198-4620-9b9e-0702f20f7af4", "province": "41", "specialty": "006", "updated_at": "2027-01-11T09:00:00+00:00"},
{"uid": "43c5d1a3-bcc1-4246-af58-388ee4e02ff7", "body": "590", "kind": "definitive", "place": "41093", "target": "29", "offer_id": "c2f299f9-b198-4620-9b9e-0702f20f7af4", "province": "41", "specialty": "006", "updated_at": "2027-01-11T09:00:00+00:00"},
{"uid": "6ff8a6e1-f032-401d-8adb-3eee95a5e041", "body": "590", "kind": "substitute", "place": "29094", "target": "41", "offer_id": "d0c18648-2dcb-4ad7-a172-4bba1dc6da4b", "province": "29", "specialty": "004", "updated_at": "2027-01-05T09:00:00+00:00"},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "body": "590", "kind": "definitive", "place": "18087", "target": "11", "offer_id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "province": "18", "specialty": "006", "updated_at": "2027-01-12T09:00:00+00:00"},
{"uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "body": "590", "kind": "definitive", "place": "18087", "target": "41", "offer_id": "4783da60-b51a-4464-9e81-7ab00085a1e6", "province": "18", "specialty": "006", "updated_at": "2027-01-12T09:00:00+00:00"},
{"uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "body": "590", "kind": "substitute", "place": "41091", "target": "14", "offer_id": "11f7abed-8620-4ca3-b460-ca2dac74e4d4", "province": "41", "specialty": "004", "updated_at": "2027-01-12T09:00:00+00:00"},
{"uid": "d8029f59-f0e2-4c53-ae7c-621ffcfcd2d9", "body": "590", "kind": "definitive", "place": "14007", "target": "21", "offer_id": "c74f528e-edae-41c3-a161-fa3ed0e52c60", "province": "14", "specialty": "006", "updated_at": "2026-12-30T09:00:00+00:00"}
]');
insert into public.sync_runs overriding system value select * from json_populate_recordset(null::public.sync_runs, '[
{"id": "0612dafe-bb06-45a1-99d5-345b85c8712f", "uid": "afdedc64-5b93-448a-8d2b-90bcdf13dcaf", "added": 78, "stage": "saving", "status": "ok", "changes": [{"kind": "added", "type": "assignment", "endDate": "2021-09-30", "recordId": "cdf7e455-e604-4fd4-8489-5e00511c7b88", "startDate": "2021-09-17", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "assignment", "endDate": "2021-11-06", "recordId": "07ab7dec-339d-44bb-bd1e-40d647f09da6", "startDate": "2021-10-13", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "assignment", "endDate": "2021-12-11", "recordId": "d1e2911e-3eef-4ec3-9d87-fe3f9b52db9e", "startDate": "2021-11-14", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2022-01-28", "recordId": "e3974e9a-0424-4f4a-bfa1-4776426868b4", "startDate": "2022-01-09", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2022-03-17", "recordId": "3ba91280-de87-4d71-b95c-9cabb1208f65", "startDate": "2022-02-06", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2022-04-18", "recordId": "95cd56f7-2c71-49e8-a022-3cd45e635c83", "startDate": "2022-04-06", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2022-06-17", "recordId": "beeb5855-ac7e-419d-98fb-01dfe659426c", "startDate": "2022-04-28", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2022-09-30", "recordId": "a211ce1d-2fa6-4ca0-ae29-83b5c526e37d", "startDate": "2022-09-18", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2022-11-05", "recordId": "3ec6218a-8fd1-49b8-81f6-39ff5f5faf89", "startDate": "2022-10-14", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2022-12-18", "recordId": "a806cc04-4de5-42b5-b973-d9bb0eda8ff9", "startDate": "2022-11-15", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2023-01-25", "recordId": "fc23a207-cae6-4e5d-b445-f51d90faad2a", "startDate": "2023-01-10", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2023-03-22", "recordId": "c6074413-1965-4a75-b3ac-57c384f8b728", "startDate": "2023-02-07", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "assignment", "endDate": "2023-04-22", "recordId": "b20a2798-e97c-4043-aa43-c8b6d2c3ded4", "startDate": "2023-04-07", "schoolName": "41990022 - I.E.S. Ejemplo de la Campiña"}, {"kind": "added", "type": "assignment", "endDate": "2023-06-20", "recordId": "14501d2e-9e19-4b2e-b83a-d462dea2cd69", "startDate": "2023-04-29", "schoolName": "11990033 - I.E.S. Ejemplo de la Bahía"}, {"kind": "added", "type": "assignment", "endDate": "2023-09-30", "recordId": "df381c1d-6c85-4c13-8079-0c20148c810d", "startDate": "2023-09-19", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2023-11-04", "recordId": "6b5532c2-590e-4cfa-b040-97b37c25131b", "startDate": "2023-10-15", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "assignment", "endDate": "2023-12-16", "recordId": "564a359c-23bb-4a9e-8013-cb8bff31f42d", "startDate": "2023-11-16", "schoolName": "41990022 - I.E.S. Ejemplo de la Campiña"}, {"kind": "added", "type": "assignment", "endDate": "2024-01-31", "recordId": "4d796d91-c720-4dae-b1b1-9784c2845256", "startDate": "2024-01-11", "schoolName": "11990033 - I.E.S. Ejemplo de la Bahía"}, {"kind": "added", "type": "assignment", "endDate": "2024-03-17", "recordId": "878e2d5a-5916-4694-9f56-ebd44e9a4d82", "startDate": "2024-02-08", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "assignment", "endDate": "2024-04-16", "recordId": "46ea081a-d45f-4e0e-871e-680cd4c5783d", "startDate": "2024-04-07", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "assignment", "endDate": "2024-06-22", "recordId": "c48da586-c90b-43ef-9e9a-3d131ccf0151", "startDate": "2024-04-29", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2024-09-26", "recordId": "bff24b34-ba2f-43ba-89d0-79a508f84444", "startDate": "2024-09-16", "schoolName": "11990033 - I.E.S. Ejemplo de la Bahía"}, {"kind": "added", "type": "assignment", "endDate": "2024-10-30", "recordId": "dabe735b-b903-4f68-8767-8a443df06b49", "startDate": "2024-10-12", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "assignment", "endDate": "2024-12-10", "recordId": "dcd7fd35-10d5-4402-86b7-28425607ed57", "startDate": "2024-11-13", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "assignment", "endDate": "2025-01-24", "recordId": "2a1ccbd9-965f-4155-af35-5580a73d2515", "startDate": "2025-01-08", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2025-03-19", "recordId": "82fc7635-e6a3-4f38-a7d8-f605e5c2f446", "startDate": "2025-02-05", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2025-04-17", "recordId": "fbf17631-6a56-4b52-ba59-073b1c3f6793", "startDate": "2025-04-05", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2025-06-22", "recordId": "8817172e-918a-4e27-89a7-45fda9ebe0c3", "startDate": "2025-04-27", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2025-10-05", "recordId": "0f1b169a-58c6-48f5-b208-50ce6e17319e", "startDate": "2025-09-17", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "assignment", "endDate": "2025-11-07", "recordId": "6b759cd9-4a15-4ab0-8117-505313c08a8b", "startDate": "2025-10-13", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "assignment", "endDate": "2025-12-17", "recordId": "fe39e676-7caa-4b3d-bd13-17192ff256ff", "startDate": "2025-11-14", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "assignment", "endDate": "2026-01-30", "recordId": "559a7a96-1f33-4d1a-a26b-064ec17a395d", "startDate": "2026-01-09", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2026-03-24", "recordId": "5f88325f-cfdc-448b-b738-13b506bd2bfd", "startDate": "2026-02-06", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2026-04-21", "recordId": "2fedfc80-ad93-4d73-a07f-6c8a378f3bd6", "startDate": "2026-04-06", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "assignment", "endDate": "2026-06-25", "recordId": "7c35186d-950d-44f8-989a-294495bb879c", "startDate": "2026-04-28", "schoolName": "41990022 - I.E.S. Ejemplo de la Campiña"}, {"kind": "added", "type": "assignment", "endDate": "2026-10-05", "recordId": "2467b300-40fb-4520-a7d0-012695a3e9bb", "startDate": "2026-09-18", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "assignment", "endDate": "2026-11-06", "recordId": "146561a6-ea2e-4d74-badb-ddf5d36abc25", "startDate": "2026-10-14", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "assignment", "endDate": "2026-12-15", "recordId": "2cb04cbe-2837-4760-913a-1b5e8aa1a2f6", "startDate": "2026-11-15", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}, {"kind": "added", "type": "service_period", "endDate": "2021-09-30", "recordId": "2118a507-c7a1-4c99-9117-cb69a33a3571", "startDate": "2021-09-17", "schoolName": "21990044 - I.E.S. Ejemplo de Doñana"}, {"kind": "added", "type": "service_period", "endDate": "2021-11-06", "recordId": "95777b8b-3e64-4934-9d40-87d9303d0e3d", "startDate": "2021-10-13", "schoolName": "14990055 - I.E.S. Ejemplo del Olivar"}, {"kind": "added", "type": "service_period", "endDate": "2021-12-11", "recordId": "270943ce-6545-4c20-9a85-c11464d10d4a", "startDate": "2021-11-14", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "service_period", "endDate": "2022-01-28", "recordId": "651133a2-839c-4a72-945b-1b4571d64c93", "startDate": "2022-01-09", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "service_period", "endDate": "2022-03-17", "recordId": "a5128321-9eba-4a0b-b882-17a8da1baeae", "startDate": "2022-02-06", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "service_period", "endDate": "2022-04-18", "recordId": "b8089673-eea6-4f6d-af56-a2decfaea482", "startDate": "2022-04-06", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "service_period", "endDate": "2022-06-17", "recordId": "9f9ac76f-7bd2-40c5-85e4-8f2926017ca5", "startDate": "2022-04-28", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "service_period", "endDate": "2022-09-30", "recordId": "b594cf2f-307e-4ccf-882c-6dd8fd7f5f31", "startDate": "2022-09-18", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "service_period", "endDate": "2022-11-05", "recordId": "3927a4c1-d86c-4628-986f-d9ab4bd4a194", "startDate": "2022-10-14", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "service_period", "endDate": "2022-12-18", "recordId": "2e662ae5-c03e-4776-be51-a3970075a5ec", "startDate": "2022-11-15", "schoolName": "41990099 - I.E.S. Ejemplo del Aljarafe"}, {"kind": "added", "type": "service_period", "endDate": "2023-01-25", "recordId": "82c20705-d8ea-46b1-8307-d1e6e1820a25", "startDate": "2023-01-10", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "service_period", "endDate": "2023-03-22", "recordId": "c25c3364-e382-4c25-b5e8-50134ef26c79", "startDate": "2023-02-07", "schoolName": "41990011 - I.E.S. Ejemplo del Río"}], "missing": 0, "updated": 0, "error_code": null, "started_at": "2027-01-12T09:00:00+00:00", "finished_at": "2027-01-12T09:00:00+00:00", "lease_until": "2027-01-12T09:00:06+00:00"},
{"id": "a5f707f6-cc09-4833-a87d-b79512421530", "uid": "7c3d12c7-394d-4c93-a3cd-259b676f2a5e", "added": 11, "stage": "saving", "status": "ok", "changes": [{"kind": "added", "type": "service_period", "endDate": "2015-08-31", "recordId": "304d7adc-877a-4674-9e4e-85f8c87a9e6e", "startDate": "2014-09-01", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "post", "endDate": "2015-08-31", "recordId": "118419f4-bae8-4b28-92ad-09891882aa8e", "startDate": "2014-09-01", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "termination", "endDate": "2015-08-31", "recordId": "58872308-7a31-411b-9ed7-9ccfe388ddf5", "startDate": "2015-08-31", "schoolName": "04990077 - I.E.S. Ejemplo del Poniente"}, {"kind": "added", "type": "service_period", "endDate": "2017-08-31", "recordId": "ae4ab519-58e7-4239-a196-c98885bd0c4f", "startDate": "2015-09-01", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "post", "endDate": "2017-08-31", "recordId": "5107a61e-60ff-43c2-9971-06e2656983fb", "startDate": "2015-09-01", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "termination", "endDate": "2017-08-31", "recordId": "b2ecd10f-b583-4fe2-bb4d-9384ace19de0", "startDate": "2017-08-31", "schoolName": "23990088 - I.E.S. Ejemplo de la Loma"}, {"kind": "added", "type": "service_period", "endDate": "2021-08-31", "recordId": "4c3ab2dc-c132-440a-89bc-9d165334841b", "startDate": "2017-09-01", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "post", "endDate": "2021-08-31", "recordId": "20fa8063-f5af-4e0d-bcdf-d6b5bce23176", "startDate": "2017-09-01", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "termination", "endDate": "2021-08-31", "recordId": "a85d130f-3221-46cc-81ca-4f70da382ef0", "startDate": "2021-08-31", "schoolName": "29990066 - I.E.S. Ejemplo de la Serranía"}, {"kind": "added", "type": "service_period", "endDate": null, "recordId": "3fd9c7ae-ee6f-48b0-a10d-ece5f7fc872a", "startDate": "2021-09-01", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}, {"kind": "added", "type": "post", "endDate": null, "recordId": "bcc4e9a6-0954-4477-bccc-c20e5bce6a07", "startDate": "2021-09-01", "schoolName": "18990101 - I.E.S. Ejemplo de la Vega"}], "missing": 0, "updated": 0, "error_code": null, "started_at": "2027-01-12T09:00:00+00:00", "finished_at": "2027-01-12T09:00:00+00:00", "lease_until": "2027-01-12T09:00:06+00:00"}
]');
select setval('drizzle.__drizzle_migrations_id_seq', max(id)) from drizzle.__drizzle_migrations;
