CREATE TABLE "last_backup" (
	"slot" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"file" text NOT NULL,
	"accounts" integer NOT NULL,
	"files" integer NOT NULL
);
