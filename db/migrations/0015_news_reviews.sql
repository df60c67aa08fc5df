CREATE TABLE "news_credentials" (
	"editor_id" uuid PRIMARY KEY NOT NULL,
	"credential" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_review_steps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"news_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"action" text NOT NULL,
	"editor_id" uuid,
	"asked_editor_id" uuid,
	"note" text NOT NULL,
	"content" jsonb,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "news_review_steps_in_order" UNIQUE("news_id","position")
);
--> statement-breakpoint
ALTER TABLE "gene_scores" ADD COLUMN "known" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "condition_links" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "trials" ADD COLUMN "added_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "news_credentials" ADD CONSTRAINT "news_credentials_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_review_steps" ADD CONSTRAINT "news_review_steps_news_id_news_id_fk" FOREIGN KEY ("news_id") REFERENCES "public"."news"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_review_steps" ADD CONSTRAINT "news_review_steps_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_review_steps" ADD CONSTRAINT "news_review_steps_asked_editor_id_users_id_fk" FOREIGN KEY ("asked_editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "news_review_steps_by_editor" ON "news_review_steps" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "news_review_steps_by_asked" ON "news_review_steps" USING btree ("asked_editor_id");--> statement-breakpoint
CREATE INDEX "news_for_all" ON "news" USING btree ("published_at","id") WHERE status = 'published' and content ->> 'allDiseases' = 'true';--> statement-breakpoint
CREATE INDEX "news_bookmarks_by_summary" ON "news_bookmarks" USING btree ("news_id");--> statement-breakpoint
CREATE INDEX "news_reads_by_summary" ON "news_reads" USING btree ("news_id");--> statement-breakpoint
CREATE INDEX "trials_by_addition" ON "trials" USING btree ("added_at");--> statement-breakpoint
INSERT INTO "news_credentials" ("editor_id", "credential")
SELECT DISTINCT ON ("editor_id") "editor_id", "content" ->> 'reviewerCredential' FROM "news_revisions"
WHERE "editor_id" IS NOT NULL AND "action" = 'published' ORDER BY "editor_id", "saved_at" DESC;--> statement-breakpoint
UPDATE "trials" SET "updated_at" = coalesce(
  (SELECT max("value") FROM jsonb_each_text("field_dates") WHERE length("value") = 10), '')
WHERE "edited" AND "imported_at" IS NOT NULL;--> statement-breakpoint
DELETE FROM "gene_scores" WHERE "score" IS NULL;
