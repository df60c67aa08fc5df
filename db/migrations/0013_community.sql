CREATE TABLE "introductions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"shown" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	CONSTRAINT "introductions_one_each" UNIQUE("author_id")
);
--> statement-breakpoint
CREATE TABLE "post_follows" (
	"user_id" uuid NOT NULL,
	"post_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "post_follows_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "comments" DROP CONSTRAINT "comments_post_id_posts_id_fk";
--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "post_id" uuid;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "wordings" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "judged_edit" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "host" text DEFAULT 'post' NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "shared_board" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "digest_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_follows" ADD CONSTRAINT "post_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_follows" ADD CONSTRAINT "post_follows_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "post_follows_by_time" ON "post_follows" USING btree ("user_id","created_at","post_id");--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "report_cases_by_post" ON "report_cases" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "comments_by_seq" ON "comments" USING hash ("seq");--> statement-breakpoint
CREATE INDEX "posts_unanswered_by_age" ON "posts" USING btree ("created_at","id") WHERE status = 'visible' and kind = 'question' and answer_count = 0;--> statement-breakpoint
CREATE INDEX "posts_shared_newest" ON "posts" USING btree ("kind","topic","seq") WHERE status = 'visible' and shared_board;--> statement-breakpoint
CREATE INDEX "posts_shared_cheered" ON "posts" USING btree ("kind","topic","cheer_count","seq") WHERE status = 'visible' and shared_board;--> statement-breakpoint
CREATE INDEX "posts_shared_unanswered" ON "posts" USING btree ("topic","seq") WHERE status = 'visible' and kind = 'question' and answer_count = 0 and shared_board;--> statement-breakpoint
CREATE INDEX "posts_by_digest" ON "posts" USING btree ("digest_at","disease_id") WHERE digest_at is not null;