CREATE TABLE "change_queue" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"table_name" text NOT NULL,
	"anchor" text NOT NULL,
	"change" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sealed_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint NOT NULL,
	"table_name" text NOT NULL,
	"digest" text NOT NULL,
	"sealed" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "record_counters" ADD COLUMN "bytes_pushed" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "bytes" integer GENERATED ALWAYS AS (coalesce(octet_length(body::text), 0) + coalesce(octet_length(trace::text), 0)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "sealed_changes_by_digest" ON "sealed_changes" USING btree ("digest");--> statement-breakpoint
ALTER TABLE "record_counters" ADD CONSTRAINT "record_counters_within_bytes" CHECK (bytes_pushed <= 209715200);--> statement-breakpoint
UPDATE record_counters SET bytes_pushed = least(209715200,
  (SELECT coalesce(sum(bytes), 0) FROM records WHERE user_id = record_counters.user_id));