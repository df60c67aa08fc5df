CREATE TABLE "disease_introductions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"text_ko" text NOT NULL,
	"text_en" text NOT NULL,
	"status" text NOT NULL,
	"reviewer_credential" text,
	"checked_at" timestamp(3) with time zone,
	CONSTRAINT "disease_introductions_credential" CHECK (status = 'draft' or reviewer_credential is not null)
);
--> statement-breakpoint
ALTER TABLE "disease_introductions" ADD CONSTRAINT "disease_introductions_id_diseases_id_fk" FOREIGN KEY ("id") REFERENCES "public"."diseases"("id") ON DELETE cascade ON UPDATE no action;