CREATE TABLE "new_trials" (
	"trial_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "new_trials" ADD CONSTRAINT "new_trials_trial_id_trials_id_fk" FOREIGN KEY ("trial_id") REFERENCES "public"."trials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "new_trials" SELECT "id" FROM "trials" WHERE "announced_status" IS NULL;--> statement-breakpoint
UPDATE "trials" SET "announced_status" = "status" WHERE "announced_status" IS NULL;
