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
--> statement-breakpoint
ALTER TABLE "swap_spells" ADD CONSTRAINT "swap_spells_offer_id_swap_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."swap_offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "swap_spells_by_offer" ON "swap_spells" USING btree ("offer_id","target");--> statement-breakpoint
INSERT INTO "swap_spells" ("offer_id", "target", "body", "specialty", "province", "kind", "opened_at")
SELECT "offer_id", "target", "body", "specialty", "province", "kind", now() FROM "swap_wishes";
