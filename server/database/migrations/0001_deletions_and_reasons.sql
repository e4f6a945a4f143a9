CREATE TABLE "deleted_users" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "former_memberships" ADD COLUMN "company_deleted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "proofs" ADD COLUMN "reason" text DEFAULT 'signIn' NOT NULL;