ALTER TABLE "survey_releases" ADD COLUMN "views" jsonb;--> statement-breakpoint
ALTER TABLE "survey_releases" ADD COLUMN "member_count" integer;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD COLUMN "agreed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "surveys" ADD COLUMN "recipients" jsonb DEFAULT '[]'::jsonb NOT NULL;