CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"holder" text,
	"holder_id" uuid,
	"position" integer DEFAULT 0 NOT NULL,
	"description" text,
	"pdf_name" text,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"bytes" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "uploads_holder_is_whole" CHECK ((holder is null) = (holder_id is null))
);
--> statement-breakpoint
ALTER TABLE "images" DROP CONSTRAINT "images_owner_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "images" DROP CONSTRAINT "images_post_id_posts_id_fk";
--> statement-breakpoint
DROP INDEX "images_by_owner";--> statement-breakpoint
DROP INDEX "images_by_post";--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "uploads_by_owner" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_by_holder" ON "uploads" USING btree ("holder_id","created_at");--> statement-breakpoint
INSERT INTO "uploads" ("id", "owner_id", "holder", "holder_id", "width", "height", "bytes", "created_at")
SELECT "id", "owner_id", CASE WHEN "owner_id" IS NOT NULL AND "post_id" IS NOT NULL THEN 'post' END,
  CASE WHEN "owner_id" IS NOT NULL THEN "post_id" END, "width", "height", "bytes", "created_at"
FROM "images";
