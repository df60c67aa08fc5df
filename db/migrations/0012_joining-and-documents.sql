CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"association_id" uuid NOT NULL,
	"name" text,
	"code" text NOT NULL,
	"days" integer,
	"expires_at" timestamp(3) with time zone,
	"joined_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "join_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"association_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"question" text,
	"answer" text,
	"handovers" integer NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"reason" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "join_requests_one_each" UNIQUE("user_id","association_id")
);
--> statement-breakpoint
ALTER TABLE "associations" ADD COLUMN "approves_joins" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "associations" ADD COLUMN "join_question" text;--> statement-breakpoint
ALTER TABLE "associations" ADD COLUMN "handovers" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "attachments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "attachments_erased_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "handovers" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "decided_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "programmes" ADD COLUMN "documents" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_in_order" ON "invitations" USING btree ("association_id","created_at","id");--> statement-breakpoint
CREATE INDEX "join_requests_in_order" ON "join_requests" USING btree ("association_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_with_files" ON "applications" USING btree ("decided_at") WHERE attachments <> '[]';