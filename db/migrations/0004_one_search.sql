CREATE TABLE "merged_diseases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"into_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_indexes" (
	"name" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "trials_by_word";--> statement-breakpoint
ALTER TABLE "news" ALTER COLUMN "search_text" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "associations" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "merged_diseases" ADD CONSTRAINT "merged_diseases_into_id_diseases_id_fk" FOREIGN KEY ("into_id") REFERENCES "public"."diseases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "associations_by_term" ON "associations" USING gin (array_to_tsvector(string_to_array(search_text, ' '))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "trials_by_term" ON "trials" USING gin (array_to_tsvector(string_to_array(search_text, ' '))) WITH (fastupdate=off);--> statement-breakpoint
ALTER TABLE "trials" DROP COLUMN "words";