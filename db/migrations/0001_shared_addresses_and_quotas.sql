ALTER TABLE "users" DROP CONSTRAINT "users_one_email";--> statement-breakpoint
ALTER TABLE "images" ADD COLUMN "bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "set_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_one_sign_in" UNIQUE("email","password_hash");--> statement-breakpoint
-- Images from before sizes were kept count as a typical photo of their size.
UPDATE images SET bytes = width * height / 4;