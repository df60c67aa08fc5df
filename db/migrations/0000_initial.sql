CREATE TABLE "consents" (
	"user_id" uuid NOT NULL,
	"version" text NOT NULL,
	"given_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "consents_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "one_time_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_hash" text,
	"device" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"refreshed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp(3) with time zone,
	"phone" text,
	"password_hash" text NOT NULL,
	"recovery_hash" text NOT NULL,
	"nickname" text,
	"nickname_key" text,
	"role" text DEFAULT 'member' NOT NULL,
	"disease_ids" uuid[] DEFAULT '{}' NOT NULL,
	"consent_at" timestamp(3) with time zone,
	"locale" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_one_email" UNIQUE("email"),
	CONSTRAINT "users_one_nickname" UNIQUE("nickname_key")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"disease_ids" uuid[] NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"reviewer_credential" text,
	"gene_symbols" text[] NOT NULL,
	"status" text NOT NULL,
	"published_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "articles_reviewed" CHECK (status = 'draft' or (reviewer_credential is not null and published_at is not null))
);
--> statement-breakpoint
CREATE TABLE "association_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"disease_ids" uuid[] NOT NULL,
	"description" text NOT NULL,
	"contact" text,
	"website" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"note" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "associations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"disease_ids" uuid[] NOT NULL,
	"description" text NOT NULL,
	"contact" text,
	"website" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"name_key" text NOT NULL,
	"member_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "associations_one_name" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "membership_months" (
	"association_id" uuid NOT NULL,
	"month" text NOT NULL,
	"change" integer NOT NULL,
	CONSTRAINT "membership_months_association_id_month_pk" PRIMARY KEY("association_id","month")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"association_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "memberships_one_each" UNIQUE("association_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notice_supports" (
	"notice_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "notice_supports_notice_id_user_id_pk" PRIMARY KEY("notice_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"association_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"members_only" boolean NOT NULL,
	"pinned" boolean NOT NULL,
	"campaign" boolean NOT NULL,
	"support_count" integer DEFAULT 0 NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "catalogue_sources" (
	"catalogue" text NOT NULL,
	"publisher" text NOT NULL,
	"loaded_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "catalogue_sources_catalogue_publisher_pk" PRIMARY KEY("catalogue","publisher")
);
--> statement-breakpoint
CREATE TABLE "catalogues" (
	"kind" text PRIMARY KEY NOT NULL,
	"edition" uuid DEFAULT gen_random_uuid() NOT NULL,
	"starter_hash" text
);
--> statement-breakpoint
CREATE TABLE "diseases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name_ko" text NOT NULL,
	"name_en" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"synonyms" text[] DEFAULT '{}' NOT NULL,
	"search_terms" text[] DEFAULT '{}' NOT NULL,
	"list_ids" text[] DEFAULT '{}' NOT NULL,
	"orpha_code" text,
	"efo_id" text,
	"codes" text[] DEFAULT '{}' NOT NULL,
	"genes" text[] DEFAULT '{}' NOT NULL,
	"parent_id" uuid,
	"news_enabled" boolean DEFAULT false NOT NULL,
	"rank" integer,
	"edited" boolean DEFAULT false NOT NULL,
	CONSTRAINT "diseases_orpha_code" UNIQUE("orpha_code")
);
--> statement-breakpoint
CREATE TABLE "erasures" (
	"kind" text NOT NULL,
	"digest" text NOT NULL,
	CONSTRAINT "erasures_kind_digest_pk" PRIMARY KEY("kind","digest")
);
--> statement-breakpoint
CREATE TABLE "gene_scores" (
	"efo_id" text NOT NULL,
	"symbol" text NOT NULL,
	"name" text,
	"score" double precision,
	"fetched_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "gene_scores_efo_id_symbol_pk" PRIMARY KEY("efo_id","symbol")
);
--> statement-breakpoint
CREATE TABLE "hospitals" (
	"id" text PRIMARY KEY NOT NULL,
	"name_ko" text NOT NULL,
	"name_en" text DEFAULT '' NOT NULL,
	"licensed_name" text DEFAULT '' NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	"rank" integer
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"post_id" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"file_names" text[] NOT NULL,
	"dry_run" boolean NOT NULL,
	"status" text NOT NULL,
	"total" integer NOT NULL,
	"counts" jsonb NOT NULL,
	"refusals" jsonb NOT NULL,
	"failure" jsonb,
	"started_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medicines" (
	"id" text PRIMARY KEY NOT NULL,
	"name_ko" text NOT NULL,
	"name_en" text NOT NULL,
	"ingredient_ko" text NOT NULL,
	"ingredient_en" text NOT NULL,
	"pack" text DEFAULT '' NOT NULL,
	"maker" text DEFAULT '' NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"rank" integer
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_another" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_log_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"editor_id" uuid,
	"member_id" uuid,
	"target_type" text,
	"post_id" uuid,
	"days" integer,
	"note" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_cases" (
	"target_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"opened_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "report_cases_target_id_target_type_pk" PRIMARY KEY("target_id","target_type")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"resolved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "reports_one_each" UNIQUE("target_id","target_type","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"until" timestamp(3) with time zone NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_lead_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"lead_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_leads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"title" text NOT NULL,
	"source_name" text,
	"source_date" text,
	"link" text,
	"doi" text,
	"pmid" text,
	"abstract" text,
	"disease_ids" uuid[] NOT NULL,
	"news_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"content" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"published_at" timestamp(3) with time zone,
	"corrections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"retraction" jsonb,
	"editor_id" uuid,
	"saved_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_bookmarks" (
	"user_id" uuid NOT NULL,
	"news_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "news_bookmarks_user_id_news_id_pk" PRIMARY KEY("user_id","news_id")
);
--> statement-breakpoint
CREATE TABLE "news_feed" (
	"news_id" uuid NOT NULL,
	"disease_id" uuid NOT NULL,
	"source_region" text NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "news_feed_news_id_disease_id_pk" PRIMARY KEY("news_id","disease_id")
);
--> statement-breakpoint
CREATE TABLE "news_reads" (
	"user_id" uuid NOT NULL,
	"news_id" uuid NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "news_reads_user_id_news_id_pk" PRIMARY KEY("user_id","news_id")
);
--> statement-breakpoint
CREATE TABLE "news_requests" (
	"user_id" uuid NOT NULL,
	"disease_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "news_requests_user_id_disease_id_pk" PRIMARY KEY("user_id","disease_id")
);
--> statement-breakpoint
CREATE TABLE "news_revisions" (
	"news_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"action" text NOT NULL,
	"content" jsonb NOT NULL,
	"editor_id" uuid,
	"saved_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "news_revisions_news_id_version_pk" PRIMARY KEY("news_id","version")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_mutes" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "notification_mutes_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"event" text NOT NULL,
	"target_id" text NOT NULL,
	"link" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"details" jsonb,
	"created_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"user_id" uuid NOT NULL,
	"post_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "bookmarks_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "cheers" (
	"user_id" uuid NOT NULL,
	"post_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "cheers_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "comments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid,
	"badge" text,
	"body" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"post_id" uuid NOT NULL,
	"parent_id" uuid,
	"thread" bigint NOT NULL,
	"by_author" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_terms" (
	"key" bigint NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "post_terms_key_seq_pk" PRIMARY KEY("key","seq")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "posts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid,
	"badge" text,
	"body" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"disease_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"topic" text,
	"title" text,
	"images" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"share_id" uuid,
	"news_id" uuid,
	"cheer_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"answer_count" integer DEFAULT 0 NOT NULL,
	"accepted_comment_id" uuid,
	"pinned_at" timestamp(3) with time zone,
	CONSTRAINT "posts_counts" CHECK (cheer_count >= 0 and comment_count >= 0 and answer_count >= 0)
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"programme_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"form_text" text NOT NULL,
	"contact" text,
	"status" text DEFAULT 'submitted' NOT NULL,
	"message" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	CONSTRAINT "applications_one_each" UNIQUE("programme_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "programmes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"association_id" uuid NOT NULL,
	"title" text NOT NULL,
	"eligibility" text NOT NULL,
	"benefit" text NOT NULL,
	"prompt" text,
	"deadline" timestamp(3) with time zone NOT NULL,
	"places" integer,
	"application_count" integer DEFAULT 0 NOT NULL,
	"accepted_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "programmes_within_places" CHECK (accepted_count <= places)
);
--> statement-breakpoint
CREATE TABLE "record_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"record_count" integer NOT NULL,
	CONSTRAINT "record_counters_within_limit" CHECK (record_count <= 1000000)
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"body" jsonb,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"write_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"day" date,
	CONSTRAINT "records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"includes" text[] NOT NULL,
	"snapshot" jsonb,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "shares_revoked_are_empty" CHECK ((revoked_at is null) = (snapshot is not null))
);
--> statement-breakpoint
CREATE TABLE "survey_answers" (
	"survey_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"position" integer NOT NULL,
	"keys" text[] NOT NULL,
	CONSTRAINT "survey_answers_survey_id_question_id_position_pk" PRIMARY KEY("survey_id","question_id","position")
);
--> statement-breakpoint
CREATE TABLE "survey_releases" (
	"survey_id" uuid PRIMARY KEY NOT NULL,
	"response_count" integer DEFAULT 0 NOT NULL,
	"final" boolean DEFAULT false NOT NULL,
	"tallies" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "survey_responses" (
	"survey_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"user_id" uuid,
	"answers" jsonb NOT NULL,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "survey_responses_survey_id_position_pk" PRIMARY KEY("survey_id","position"),
	CONSTRAINT "survey_responses_one_each" UNIQUE("user_id","survey_id")
);
--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"association_id" uuid NOT NULL,
	"title" text NOT NULL,
	"purpose" text NOT NULL,
	"questions" jsonb NOT NULL,
	"opens_at" timestamp(3) with time zone NOT NULL,
	"closes_at" timestamp(3) with time zone NOT NULL,
	"published_at" timestamp(3) with time zone,
	"announced" boolean DEFAULT false NOT NULL,
	"reminded_at" timestamp(3) with time zone,
	"results_published" boolean DEFAULT false NOT NULL,
	"series_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"response_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "surveys_one_round" UNIQUE("series_id","round")
);
--> statement-breakpoint
CREATE TABLE "condition_links" (
	"key" text PRIMARY KEY NOT NULL,
	"disease_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trial_countries" (
	"code" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trial_follows" (
	"trial_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "trial_follows_trial_id_user_id_pk" PRIMARY KEY("trial_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "trials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"registry_id" text NOT NULL,
	"title" text NOT NULL,
	"summary" text,
	"intervention" text,
	"sponsor" text,
	"phase" text,
	"status" text NOT NULL,
	"countries" text[] NOT NULL,
	"locations" jsonb NOT NULL,
	"enrolment" integer,
	"conditions" text[] NOT NULL,
	"link" text,
	"field_dates" jsonb NOT NULL,
	"updated_at" text NOT NULL,
	"disease_ids" uuid[] NOT NULL,
	"diseases_fixed" boolean NOT NULL,
	"words" text[] NOT NULL,
	"imported_at" timestamp(3) with time zone,
	"edited" boolean NOT NULL,
	"announced_status" text,
	CONSTRAINT "trials_one_registry_id" UNIQUE("registry_id")
);
--> statement-breakpoint
CREATE TABLE "unlinked_conditions" (
	"key" text NOT NULL,
	"name" text NOT NULL,
	"trial_id" uuid NOT NULL,
	CONSTRAINT "unlinked_conditions_key_trial_id_pk" PRIMARY KEY("key","trial_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"key" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"payload" jsonb NOT NULL,
	"run_at" timestamp(3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_time_links" ADD CONSTRAINT "one_time_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "association_requests" ADD CONSTRAINT "association_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_months" ADD CONSTRAINT "membership_months_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_supports" ADD CONSTRAINT "notice_supports_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_supports" ADD CONSTRAINT "notice_supports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diseases" ADD CONSTRAINT "diseases_parent_id_diseases_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."diseases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_a_member" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_a_member" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_lead_keys" ADD CONSTRAINT "news_lead_keys_lead_id_news_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."news_leads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_leads" ADD CONSTRAINT "news_leads_news_id_news_id_fk" FOREIGN KEY ("news_id") REFERENCES "public"."news"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news" ADD CONSTRAINT "news_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_bookmarks" ADD CONSTRAINT "news_bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_bookmarks" ADD CONSTRAINT "news_bookmarks_news_id_news_id_fk" FOREIGN KEY ("news_id") REFERENCES "public"."news"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_feed" ADD CONSTRAINT "news_feed_news_id_news_id_fk" FOREIGN KEY ("news_id") REFERENCES "public"."news"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_feed" ADD CONSTRAINT "news_feed_disease_id_diseases_id_fk" FOREIGN KEY ("disease_id") REFERENCES "public"."diseases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_reads" ADD CONSTRAINT "news_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_reads" ADD CONSTRAINT "news_reads_news_id_news_id_fk" FOREIGN KEY ("news_id") REFERENCES "public"."news"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_requests" ADD CONSTRAINT "news_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_requests" ADD CONSTRAINT "news_requests_disease_id_diseases_id_fk" FOREIGN KEY ("disease_id") REFERENCES "public"."diseases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_revisions" ADD CONSTRAINT "news_revisions_news_id_news_id_fk" FOREIGN KEY ("news_id") REFERENCES "public"."news"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_revisions" ADD CONSTRAINT "news_revisions_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_mutes" ADD CONSTRAINT "notification_mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_disease_id_diseases_id_fk" FOREIGN KEY ("disease_id") REFERENCES "public"."diseases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_programme_id_programmes_id_fk" FOREIGN KEY ("programme_id") REFERENCES "public"."programmes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programmes" ADD CONSTRAINT "programmes_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_counters" ADD CONSTRAINT "record_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_answers" ADD CONSTRAINT "survey_answers_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_releases" ADD CONSTRAINT "survey_releases_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "surveys_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "condition_links" ADD CONSTRAINT "condition_links_disease_id_diseases_id_fk" FOREIGN KEY ("disease_id") REFERENCES "public"."diseases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trial_follows" ADD CONSTRAINT "trial_follows_trial_id_trials_id_fk" FOREIGN KEY ("trial_id") REFERENCES "public"."trials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trial_follows" ADD CONSTRAINT "trial_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlinked_conditions" ADD CONSTRAINT "unlinked_conditions_trial_id_trials_id_fk" FOREIGN KEY ("trial_id") REFERENCES "public"."trials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "one_time_links_by_user" ON "one_time_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_disease" ON "users" USING gin ("disease_ids");--> statement-breakpoint
CREATE INDEX "articles_newest" ON "articles" USING btree ("status","published_at","id");--> statement-breakpoint
CREATE INDEX "articles_last_changed" ON "articles" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "articles_by_disease" ON "articles" USING gin ("disease_ids");--> statement-breakpoint
CREATE INDEX "association_requests_by_status" ON "association_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "association_requests_by_user" ON "association_requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "associations_by_disease" ON "associations" USING gin ("disease_ids");--> statement-breakpoint
CREATE INDEX "memberships_by_role" ON "memberships" USING btree ("association_id","role","joined_at","id");--> statement-breakpoint
CREATE INDEX "memberships_by_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notice_supports_by_user" ON "notice_supports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_in_order" ON "notices" USING btree ("association_id","pinned","published_at","id");--> statement-breakpoint
CREATE INDEX "diseases_subtypes" ON "diseases" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "diseases_with_news" ON "diseases" USING btree ("id") WHERE news_enabled;--> statement-breakpoint
CREATE INDEX "images_by_owner" ON "images" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "images_by_post" ON "images" USING btree ("post_id","created_at");--> statement-breakpoint
CREATE INDEX "imports_by_kind" ON "imports" USING btree ("kind","started_at","id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "moderation_log_by_editor" ON "moderation_log" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "moderation_log_by_member" ON "moderation_log" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "report_cases_by_age" ON "report_cases" USING btree ("opened_at","target_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "suspensions_by_end" ON "suspensions" USING btree ("until","user_id");--> statement-breakpoint
CREATE INDEX "news_leads_by_status" ON "news_leads" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "news_leads_by_summary" ON "news_leads" USING btree ("news_id");--> statement-breakpoint
CREATE INDEX "news_by_status" ON "news" USING btree ("status","saved_at","id");--> statement-breakpoint
CREATE INDEX "news_by_publication" ON "news" USING btree ("status","published_at","id");--> statement-breakpoint
CREATE INDEX "news_by_term" ON "news" USING gin (array_to_tsvector(string_to_array(search_text, ' '))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "news_by_editor" ON "news" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "news_bookmarks_by_user" ON "news_bookmarks" USING btree ("user_id","created_at","news_id");--> statement-breakpoint
CREATE INDEX "news_feed_by_disease" ON "news_feed" USING btree ("disease_id","published_at","news_id");--> statement-breakpoint
CREATE INDEX "news_feed_by_region" ON "news_feed" USING btree ("disease_id","source_region","published_at","news_id");--> statement-breakpoint
CREATE INDEX "news_revisions_by_editor" ON "news_revisions" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "device_tokens_by_user" ON "device_tokens" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_by_type" ON "notifications" USING btree ("user_id","type","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id","created_at","id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "notifications_by_target" ON "notifications" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "bookmarks_by_time" ON "bookmarks" USING btree ("user_id","created_at","post_id");--> statement-breakpoint
CREATE INDEX "comments_by_thread" ON "comments" USING btree ("post_id","thread","seq");--> statement-breakpoint
CREATE INDEX "comments_by_author" ON "comments" USING btree ("author_id","seq");--> statement-breakpoint
CREATE INDEX "posts_newest" ON "posts" USING btree ("disease_id","kind","seq") WHERE status = 'visible';--> statement-breakpoint
CREATE INDEX "posts_newest_by_topic" ON "posts" USING btree ("disease_id","kind","topic","seq") WHERE status = 'visible';--> statement-breakpoint
CREATE INDEX "posts_cheered" ON "posts" USING btree ("disease_id","kind","cheer_count","seq") WHERE status = 'visible';--> statement-breakpoint
CREATE INDEX "posts_cheered_by_topic" ON "posts" USING btree ("disease_id","kind","topic","cheer_count","seq") WHERE status = 'visible';--> statement-breakpoint
CREATE INDEX "posts_unanswered" ON "posts" USING btree ("disease_id","seq") WHERE status = 'visible' and kind = 'question' and answer_count = 0;--> statement-breakpoint
CREATE INDEX "posts_unanswered_by_topic" ON "posts" USING btree ("disease_id","topic","seq") WHERE status = 'visible' and kind = 'question' and answer_count = 0;--> statement-breakpoint
CREATE INDEX "posts_pinned" ON "posts" USING btree ("disease_id") WHERE pinned_at is not null;--> statement-breakpoint
CREATE INDEX "posts_by_author" ON "posts" USING btree ("author_id","seq");--> statement-breakpoint
CREATE INDEX "posts_by_seq" ON "posts" USING hash ("seq");--> statement-breakpoint
CREATE INDEX "applications_in_order" ON "applications" USING btree ("programme_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_by_status" ON "applications" USING btree ("programme_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_by_user" ON "applications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "programmes_in_order" ON "programmes" USING btree ("association_id","deadline","id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_by_version" ON "records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "records_by_day" ON "records" USING btree ("user_id","day","version");--> statement-breakpoint
CREATE INDEX "shares_by_owner" ON "shares" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "surveys_in_order" ON "surveys" USING btree ("association_id","closes_at","id");--> statement-breakpoint
CREATE INDEX "trial_follows_by_user" ON "trial_follows" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trials_by_update" ON "trials" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "trials_by_status" ON "trials" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "trials_by_disease" ON "trials" USING gin ("disease_ids");--> statement-breakpoint
CREATE INDEX "trials_by_country" ON "trials" USING gin ("countries");--> statement-breakpoint
CREATE INDEX "trials_by_word" ON "trials" USING gin (array_to_tsvector("words"));--> statement-breakpoint
CREATE INDEX "trials_unannounced" ON "trials" USING btree ("id") WHERE "trials"."announced_status" is distinct from "trials"."status";--> statement-breakpoint
CREATE INDEX "unlinked_conditions_by_trial" ON "unlinked_conditions" USING btree ("trial_id");--> statement-breakpoint
CREATE INDEX "tasks_due" ON "tasks" USING btree ("run_at");