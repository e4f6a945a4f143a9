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
	"acknowledged" boolean NOT NULL,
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
	"data" jsonb NOT NULL,
	CONSTRAINT "records_company_id_id_pk" PRIMARY KEY("company_id","id")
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
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_intents" ADD CONSTRAINT "purchase_intents_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_purchases" ADD CONSTRAINT "store_purchases_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_by_company" ON "ledger" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "purchase_intents_by_company" ON "purchase_intents" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "store_purchases_by_company" ON "store_purchases" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "store_purchases_by_check" ON "store_purchases" USING btree ("check_at");--> statement-breakpoint
CREATE UNIQUE INDEX "records_in_order" ON "records" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "records_by_job" ON "records" USING btree ("company_id","job_id","entity");--> statement-breakpoint
CREATE INDEX "test_store_purchases_by_account" ON "test_store_purchases" USING btree ("account");--> statement-breakpoint
CREATE INDEX "test_store_purchases_by_company" ON "test_store_purchases" USING btree ("company_id");