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
ALTER TABLE "records" ADD CONSTRAINT "records_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "records_in_order" ON "records" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "records_by_job" ON "records" USING btree ("company_id","job_id","entity");