CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_memberships" (
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	CONSTRAINT "former_memberships_user_id_company_id_pk" PRIMARY KEY("user_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	CONSTRAINT "memberships_user_id_unique" UNIQUE("user_id"),
	CONSTRAINT "memberships_company_id_email_unique" UNIQUE("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"email" text NOT NULL,
	"invitation_id" uuid,
	"code_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"ended" boolean NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"email_proven" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"epoch" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	"purchase_id" text NOT NULL,
	"company_id" uuid NOT NULL,
	"product" text NOT NULL,
	"paid_at" timestamp with time zone NOT NULL,
	"until" timestamp with time zone,
	"job_id" uuid,
	"refunded_at" timestamp with time zone,
	CONSTRAINT "ledger_store_transaction_id_pk" PRIMARY KEY("store","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "purchase_intents" (
	"account_token" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"job_id" uuid,
	"reserved_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "refund_marks" (
	"store" text PRIMARY KEY NOT NULL,
	"read_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_purchases" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"subscription" text,
	"check_at" timestamp with time zone,
	CONSTRAINT "store_purchases_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "file_removals" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"failed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"company_id" uuid NOT NULL,
	"number" bigint NOT NULL,
	"tag" text NOT NULL,
	CONSTRAINT "commits_company_id_number_pk" PRIMARY KEY("company_id","number")
);
--> statement-breakpoint
CREATE TABLE "company_counters" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"last_number" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entity" text NOT NULL,
	"job_id" uuid,
	"number" bigint NOT NULL,
	"data" json NOT NULL,
	"history" json,
	CONSTRAINT "records_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "seal_keys" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_store_notifications" (
	"number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "test_store_notifications_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_store_panels" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"next_outcome" text DEFAULT 'paid' NOT NULL,
	"notifications" text DEFAULT 'once' NOT NULL,
	"clock_shifts" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_store_purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" bigserial NOT NULL,
	"account" text NOT NULL,
	"company_id" uuid NOT NULL,
	"data" jsonb NOT NULL,
	"refund_listed_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "former_memberships" ADD CONSTRAINT "former_memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_intents" ADD CONSTRAINT "purchase_intents_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_purchases" ADD CONSTRAINT "store_purchases_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seal_keys" ADD CONSTRAINT "seal_keys_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_by_email" ON "memberships" USING btree ("email");--> statement-breakpoint
CREATE INDEX "proofs_by_email" ON "proofs" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ledger_by_company" ON "ledger" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "purchase_intents_by_company" ON "purchase_intents" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "store_purchases_by_company" ON "store_purchases" USING btree ("company_id","check_at");--> statement-breakpoint
CREATE INDEX "store_purchases_by_check" ON "store_purchases" USING btree ("check_at");--> statement-breakpoint
CREATE UNIQUE INDEX "records_in_order" ON "records" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "records_by_job" ON "records" USING btree ("company_id","job_id","entity");--> statement-breakpoint
CREATE INDEX "test_store_purchases_by_account" ON "test_store_purchases" USING btree ("account");--> statement-breakpoint
CREATE INDEX "test_store_purchases_by_company" ON "test_store_purchases" USING btree ("company_id");